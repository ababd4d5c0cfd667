import type { Stock } from '../../../src/types/api';
import type { MemoryResource } from '../types';

export type StockRecords = { machineStock: Stock; postTreatmentStock: Stock };

function buildEmptyStock(): Stock {
  return {
    items: [],
    nextCursor: null,
    totals: { direct: 0, distributor: 0, public: 0 },
    loadedAt: null,
  };
}

export const stockResource: MemoryResource<StockRecords> = {
  createRecords: () => ({ machineStock: buildEmptyStock(), postTreatmentStock: buildEmptyStock() }),
  handlers: {
    getMachineStock: ({ records }) => records.machineStock,
    getPostTreatmentStock: ({ records }) => records.postTreatmentStock,
  },
};
