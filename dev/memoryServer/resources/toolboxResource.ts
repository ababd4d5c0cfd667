import type { CommonFault, FaultCode, Manual } from '../../../src/types/api';
import { buildPage } from '../responses';
import type { MemoryResource } from '../types';

export type ToolboxRecords = {
  faultCodes: FaultCode[];
  commonFaults: CommonFault[];
  manuals: Manual[];
};

export const toolboxResource: MemoryResource<ToolboxRecords> = {
  createRecords: () => ({ faultCodes: [], commonFaults: [], manuals: [] }),
  handlers: {
    listFaultCodes: ({ records, query }) => buildPage(records.faultCodes, query),
    listCommonFaults: ({ records, query }) => buildPage(records.commonFaults, query),
    listManuals: ({ records, query }) => buildPage(records.manuals, query),
  },
};
