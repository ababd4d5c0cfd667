import type { Generated, GeneratedAlways } from 'kysely';

export type CustomerTables = {
  customers: {
    id: Generated<string>;
    companyName: string;
    foldedName: GeneratedAlways<string>;
    contactPhone: string | null;
    region: string | null;
    ownerUserId: string | null;
  };
};
