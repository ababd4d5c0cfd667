import type { Generated } from 'kysely';

export type FollowUpTables = {
  followUps: {
    id: string;
    customerId: string;
    userId: string;
    note: string;
    date: string;
    nextDate: string | null;
    createdAt: Generated<string>;
  };
};
