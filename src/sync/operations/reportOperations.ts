import type { OperationDefinitions } from '../queue/types';

export type ReportPayloads = Record<never, never>;

export const reportOperations: OperationDefinitions<ReportPayloads> = {};
