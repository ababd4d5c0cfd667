import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import { buildOptionalFilter } from '../../database/filters.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import { buildSearchFilter } from '../../database/search.ts';
import type { Tables } from '../../database/tables.ts';
import { NotFoundError } from '../../http/problems.ts';
import { type FileListQuery, type QualityFile, STAGE_NAMES } from './schemas.ts';

function selectFiles(
  database: Database,
): SelectQueryBuilder<Tables, 'qualityFiles' | 'devices', QualityFile> {
  return database
    .selectFrom('qualityFiles')
    .innerJoin('devices', 'devices.id', 'qualityFiles.deviceId')
    .select([
      'qualityFiles.id',
      'qualityFiles.deviceId',
      'qualityFiles.status',
      'qualityFiles.createdBy',
      'qualityFiles.createdAt',
      'qualityFiles.updatedAt',
      'devices.qrCode',
      'devices.serialNo',
      'devices.model',
    ])
    .select((fileBuilder) =>
      jsonArrayFrom(
        fileBuilder
          .selectFrom('qualityStages as stages')
          .leftJoin('users as completers', 'completers.id', 'stages.completedBy')
          .leftJoin('users as reopeners', 'reopeners.id', 'stages.reopenedBy')
          .select((stageBuilder) => [
            'stages.stage',
            'stages.status',
            'stages.components',
            'stages.note',
            'stages.completedAt',
            'completers.name as completedByName',
            'stages.reopenedAt',
            'reopeners.name as reopenedByName',
            jsonArrayFrom(
              stageBuilder
                .selectFrom('qualityPhotos as photos')
                .select(['photos.id', 'photos.component', 'photos.path', 'photos.uploadedAt'])
                .whereRef('photos.fileId', '=', 'stages.fileId')
                .whereRef('photos.stage', '=', 'stages.stage')
                .orderBy('photos.uploadedAt'),
            ).as('photos'),
          ])
          .whereRef('stages.fileId', '=', 'qualityFiles.id')
          .orderBy(sql`array_position(${STAGE_NAMES}::text[], stages.stage)`),
      ).as('stages'),
    );
}

export function listFiles(database: Database, query: FileListQuery): Promise<Page<QualityFile>> {
  return fetchPage(
    selectFiles(database)
      .where(buildOptionalFilter('qualityFiles.status', query.status))
      .where(buildSearchFilter('qualityFiles.searchText', query.q)),
    {
      direction: 'desc',
      columns: ['qualityFiles.updatedAt', 'qualityFiles.id'],
      getValues: (file) => [file.updatedAt, file.id],
    },
    query,
  );
}

export async function getFile(database: Database, qrCode: string): Promise<QualityFile> {
  const file = await selectFiles(database).where('devices.qrCode', '=', qrCode).executeTakeFirst();
  if (!file) throw new NotFoundError('Quality file', qrCode);
  return file;
}
