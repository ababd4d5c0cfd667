import type { Database } from '../../database/connection.ts';
import { writeOnce } from '../../database/idempotency.ts';
import type { User } from '../users/schemas.ts';
import { getFile } from './file-queries.ts';
import { registerDevice } from './registration.ts';
import { ensureLockedFile, getStageRow, recordFileChange } from './repository.ts';
import type { NewFile, QualityFile, StageOperation } from './schemas.ts';
import type { StageChange } from './stage-changes.ts';

type StageRequest<Body> = { operationId: string; body: Body; applyChange: StageChange<Body> };

export async function createFile(
  database: Database,
  user: User,
  newFile: NewFile,
): Promise<QualityFile> {
  const { id, qrCode, registration } = newFile;
  await writeOnce(database, { id, userId: user.id, content: newFile }, async (transaction) => {
    if (registration) await registerDevice(transaction, qrCode, registration);
    await ensureLockedFile(transaction, qrCode, user.id);
  });
  return getFile(database, qrCode);
}

/** Applies a change once per `body.id`, so that its replay cannot undo a later change. */
export async function changeStage<Body extends StageOperation>(
  database: Database,
  user: User,
  { operationId, body, applyChange }: StageRequest<Body>,
): Promise<QualityFile> {
  // A completion and a reopening have the same body, so operationId is part of the content.
  const request = { id: body.id, userId: user.id, content: { operationId, body } };
  await writeOnce(database, request, async (transaction) => {
    const fileId = await ensureLockedFile(transaction, body.qrCode, user.id);
    const stageRow = await getStageRow(transaction, fileId, body.stage);
    await applyChange({ transaction, user, stageRow }, body);
    await recordFileChange(transaction, fileId);
  });
  return getFile(database, body.qrCode);
}
