import type { Generated, GeneratedAlways } from 'kysely';

export type CustomerTables = {
  customers: {
    id: Generated<string>;
    companyName: string;
    foldedName: GeneratedAlways<string>;
    contactPhone: string | null;
    foldedPhone: GeneratedAlways<string | null>;
    region: string | null;
    ownerUserId: string | null;
  };
  favourites: { userId: string; customerId: string; createdAt: Generated<string> };
};
