import type { Filing } from '../../../src/types/api';
import { insertOnce } from '../insertOnce';
import { buildPage } from '../responses';
import type { MemoryResource } from '../types';

export type FilingRecords = { filings: Filing[] };

export const filingResource: MemoryResource<FilingRecords> = {
  createRecords: () => ({ filings: [] }),
  handlers: {
    listFilings: ({ records, query }) => buildPage(records.filings, query),
    createFiling: ({ records, user, body }) =>
      insertOnce(records.filings, {
        ...body,
        region: body.region ?? '',
        note: body.note ?? '',
        userId: user.id,
        userName: user.name,
        status: 'submitted',
        rejectionReason: null,
        customerId: null,
        createdAt: new Date().toISOString(),
        reviewedAt: null,
      }),
  },
};
