import type { OperationDefinitions } from '../queue/types';

export type FollowUpPayloads = Record<never, never>;

export const followUpOperations: OperationDefinitions<FollowUpPayloads> = {};
