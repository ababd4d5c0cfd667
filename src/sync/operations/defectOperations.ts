import type { OperationDefinitions } from '../queue/types';

export type DefectPayloads = Record<never, never>;

export const defectOperations: OperationDefinitions<DefectPayloads> = {};
