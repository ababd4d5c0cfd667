import type { QueryKey } from '@tanstack/react-query';
import type { RootNavigation } from '../../navigation/types';
import type { FileStore } from '../../platform/fileStore';
import { ApiError } from '../../services/apiError';
import type { UploadedAttachment } from '../../types/media';
import type { Presentation } from '../../types/presentation';
import { describeError } from '../../utils/errorMessages';
import { describeAttachmentRejection } from '../queue/rejections';
import type {
  Operation,
  OperationDefinitions,
  OperationType,
  QueueEntry,
  Rejection,
} from '../queue/types';
import { alertOperations, type AlertPayloads } from './alertOperations';
import { defectOperations, type DefectPayloads } from './defectOperations';
import { followUpOperations, type FollowUpPayloads } from './followUpOperations';
import { qualityOperations, type QualityPayloads } from './qualityOperations';
import { reportOperations, type ReportPayloads } from './reportOperations';

/** The payload of each operation type that the offline queue can hold. */
export type OperationPayloads = AlertPayloads &
  DefectPayloads &
  FollowUpPayloads &
  QualityPayloads &
  ReportPayloads;

const DEFINITIONS: OperationDefinitions<OperationPayloads> = {
  ...alertOperations,
  ...defectOperations,
  ...followUpOperations,
  ...qualityOperations,
  ...reportOperations,
};

export function getOrderingKey<Type extends OperationType>(operation: Operation<Type>): string {
  return DEFINITIONS[operation.type].getOrderingKey(operation.payload);
}

export function sendOperation<Type extends OperationType>(
  operation: Operation<Type>,
  attachments: UploadedAttachment[],
): Promise<{ id: string }> {
  return DEFINITIONS[operation.type].send(operation.payload, attachments);
}

export async function deleteOperationDraft<Type extends OperationType>(
  operation: Operation<Type>,
  files: FileStore,
): Promise<void> {
  await DEFINITIONS[operation.type].deleteDraft?.(operation.payload, files);
}

export function getRecordQueryKey<Type extends OperationType>(
  operation: Operation<Type>,
): QueryKey | undefined {
  return DEFINITIONS[operation.type].getRecordQueryKey?.(operation.payload);
}

export function getReferenceQueryKey({ type }: Operation): QueryKey | undefined {
  return DEFINITIONS[type].referenceQueryKey;
}

export function describeOperation<Type extends OperationType>(
  operation: Operation<Type>,
): Presentation & { details: string } {
  return DEFINITIONS[operation.type].describe(operation.payload);
}

function describeRejection(type: OperationType, rejection: Rejection): string {
  return (
    DEFINITIONS[type].describeRejection?.(rejection) ??
    describeError(new ApiError('http', rejection.status, rejection.problem))
  );
}

/** Returns why `entry` failed, in the user's words, or null if it has not failed. */
export function describeEntryFailure(entry: QueueEntry): string | null {
  if (entry.rejection === null) return null;
  return describeAttachmentRejection(entry) ?? describeRejection(entry.type, entry.rejection);
}

export function openOperationEditor<Type extends OperationType>(
  navigation: RootNavigation,
  operation: Operation<Type>,
): void {
  DEFINITIONS[operation.type].openEditor(navigation, operation.payload);
}
