import type { QueryKey } from '@tanstack/react-query';
import type { RootNavigation } from '../../navigation/types';
import { ApiError } from '../../services/apiError';
import type { Presentation } from '../../types/presentation';
import { describeError } from '../../utils/errorMessages';
import type { Operation, OperationDefinitions, OperationType, Rejection } from '../queue/types';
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
): Promise<{ id: string }> {
  return DEFINITIONS[operation.type].send(operation.payload);
}

export function getRecordQueryKey<Type extends OperationType>(
  operation: Operation<Type>,
): QueryKey | undefined {
  return DEFINITIONS[operation.type].getRecordQueryKey?.(operation.payload);
}

export function describeOperation<Type extends OperationType>(
  operation: Operation<Type>,
): Presentation & { details: string } {
  return DEFINITIONS[operation.type].describe(operation.payload);
}

export function describeRejection(type: OperationType, rejection: Rejection): string {
  return (
    DEFINITIONS[type].describeRejection?.(rejection) ??
    describeError(new ApiError('http', rejection.status, rejection.problem))
  );
}

export function openOperationEditor<Type extends OperationType>(
  navigation: RootNavigation,
  operation: Operation<Type>,
): void {
  DEFINITIONS[operation.type].openEditor(navigation, operation.payload);
}
