import type { Generated, GeneratedAlways } from 'kysely';
import type { FilingStatus } from './schemas.ts';

export type FilingTables = {
  filings: {
    id: string;
    userId: string;
    company: string;
    foldedCompany: GeneratedAlways<string>;
    contact: string;
    phone: string;
    region: string;
    note: string;
    status: FilingStatus;
    rejectionReason: string | null;
    customerId: string | null;
    createdAt: Generated<string>;
    reviewedAt: string | null;
  };
};
