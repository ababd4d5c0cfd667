import type { Database } from '../../database/connection.ts';
import { ConflictError, ValidationError } from '../../http/problems.ts';
import { capAtCurrentTime } from '../../utils/dates.ts';
import { attachMedia } from '../media/service.ts';
import type { User } from '../users/schemas.ts';
import { mergeNote } from './notes.ts';
import {
  deletePhoto,
  insertPhoto,
  listMissingComponents,
  type StageRow,
  updateStageRow,
} from './repository.ts';
import type { NewPhoto, NoteEdit, PhotoRemoval, StageTransition } from './schemas.ts';

/** `transaction` holds the lock on the file of `stageRow`. */
type StageContext = { transaction: Database; user: User; stageRow: StageRow };

export type StageChange<Body> = (context: StageContext, body: Body) => Promise<void>;

function assertStageOpen({ stage, status }: StageRow): void {
  if (status === 'open') return;
  throw new ConflictError('stage_locked', `Stage ${stage} is complete and must be reopened first`);
}

export async function addPhoto(
  { transaction, user, stageRow }: StageContext,
  { id, component, path }: NewPhoto,
): Promise<void> {
  const { fileId, stage, components } = stageRow;
  assertStageOpen(stageRow);
  if (!components.includes(component)) {
    const message = `Expected a component of this file's ${stage} checklist`;
    throw new ValidationError([{ path: 'component', message }], 'unknown_component');
  }

  const [media] = await attachMedia(transaction, user, [path], 'quality.read');
  if (media?.kind !== 'photo') {
    throw new ValidationError([{ path: 'path', message: 'Expected the path of a photo' }]);
  }
  await insertPhoto(transaction, { id, fileId, stage, component, path });
}

export async function removePhoto(
  { transaction, stageRow }: StageContext,
  { photoId }: PhotoRemoval,
): Promise<void> {
  assertStageOpen(stageRow);
  await deletePhoto(transaction, stageRow, photoId);
}

export async function editNote(
  { transaction, stageRow }: StageContext,
  edit: NoteEdit,
): Promise<void> {
  assertStageOpen(stageRow);
  await updateStageRow(transaction, stageRow, { note: mergeNote(stageRow.note, edit) });
}

export async function completeStage(
  { transaction, user, stageRow }: StageContext,
  { occurredAt }: StageTransition,
): Promise<void> {
  if (stageRow.status === 'complete') return;

  const missingComponents = await listMissingComponents(transaction, stageRow);
  if (missingComponents.length > 0) {
    const errors = missingComponents.map((name) => ({ path: name, message: 'Expected a photo' }));
    throw new ValidationError(errors, 'photos_missing');
  }
  await updateStageRow(transaction, stageRow, {
    completedBy: user.id,
    completedAt: capAtCurrentTime(occurredAt),
  });
}

export async function reopenStage(
  { transaction, user, stageRow }: StageContext,
  { occurredAt }: StageTransition,
): Promise<void> {
  if (stageRow.status === 'open') return;

  await updateStageRow(transaction, stageRow, {
    completedBy: null,
    completedAt: null,
    reopenedBy: user.id,
    reopenedAt: capAtCurrentTime(occurredAt),
  });
}
