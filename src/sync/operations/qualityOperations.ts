import type { OperationDefinitions } from '../queue/types';

export type QualityPayloads = Record<never, never>;

export const qualityOperations: OperationDefinitions<QualityPayloads> = {};
