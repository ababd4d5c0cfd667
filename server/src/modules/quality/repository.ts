import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { NotFoundError } from '../../http/problems.ts';
import { parseMediaId } from '../media/paths.ts';
import { CHECKLIST } from './checklist.ts';
import type { StageName } from './schemas.ts';
import type { QualityTables } from './tables.ts';

export type StageRow = Selectable<QualityTables['qualityStages']>;

async function insertStages(
  database: Database,
  fileId: string,
  isNewSeries: boolean,
): Promise<void> {
  const stages = CHECKLIST.stages.map(({ stage, components }) => ({
    fileId,
    stage,
    components: components
      .filter(({ isNewSeriesOnly }) => isNewSeries || !isNewSeriesOnly)
      .map(({ name }) => name),
  }));
  await database.insertInto('qualityStages').values(stages).execute();
}

/** Creates the device's file if it has none, locks it until `transaction` ends, and returns its id. */
export async function ensureLockedFile(
  transaction: Database,
  qrCode: string,
  userId: string,
): Promise<string> {
  const device = await transaction
    .selectFrom('devices')
    .select(['id', 'isNewSeries'])
    .where('qrCode', '=', qrCode)
    .executeTakeFirst();
  if (!device) throw new NotFoundError('Device', qrCode, 'device_not_registered');

  const newFile = await transaction
    .insertInto('qualityFiles')
    .values({ deviceId: device.id, createdBy: userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (newFile) await insertStages(transaction, newFile.id, device.isNewSeries);

  const file = await transaction
    .selectFrom('qualityFiles')
    .select('id')
    .where('deviceId', '=', device.id)
    .forUpdate()
    .executeTakeFirstOrThrow();
  return file.id;
}

export async function recordFileChange(database: Database, fileId: string): Promise<void> {
  const openStage = await database
    .selectFrom('qualityStages')
    .select('stage')
    .where('fileId', '=', fileId)
    .where('status', '=', 'open')
    .executeTakeFirst();
  await database
    .updateTable('qualityFiles')
    .set({ status: openStage ? 'in_progress' : 'complete', updatedAt: sql`now()` })
    .where('id', '=', fileId)
    .execute();
}

export function getStageRow(
  database: Database,
  fileId: string,
  stage: StageName,
): Promise<StageRow> {
  return database
    .selectFrom('qualityStages')
    .selectAll()
    .where((builder) => builder.and({ fileId, stage }))
    .executeTakeFirstOrThrow();
}

export async function updateStageRow(
  database: Database,
  { fileId, stage }: StageRow,
  changes: Updateable<QualityTables['qualityStages']>,
): Promise<void> {
  await database
    .updateTable('qualityStages')
    .set(changes)
    .where((builder) => builder.and({ fileId, stage }))
    .execute();
}

export async function listMissingComponents(
  database: Database,
  { fileId, stage, components }: StageRow,
): Promise<string[]> {
  const photos = await database
    .selectFrom('qualityPhotos')
    .select('component')
    .where((builder) => builder.and({ fileId, stage }))
    .execute();
  return components.filter((component) => !photos.some((photo) => photo.component === component));
}

export async function insertPhoto(
  database: Database,
  photo: Insertable<QualityTables['qualityPhotos']>,
): Promise<void> {
  await database.insertInto('qualityPhotos').values(photo).execute();
}

/** Also marks the photo's upload as unattached, so that only its uploader can still read it. */
export async function deletePhoto(
  database: Database,
  { fileId, stage }: StageRow,
  id: string,
): Promise<void> {
  const photo = await database
    .deleteFrom('qualityPhotos')
    .where((builder) => builder.and({ fileId, stage, id }))
    .returning('path')
    .executeTakeFirst();
  const mediaId = photo && parseMediaId(photo.path);
  if (!mediaId) return;

  await database
    .updateTable('media')
    .set({ readPermission: null })
    .where('id', '=', mediaId)
    .execute();
}
