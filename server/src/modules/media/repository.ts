import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Permission } from '../auth/permissions.ts';
import type { MediaTables } from './tables.ts';

export type MediaRow = Selectable<MediaTables['media']>;

export async function insertMedia(
  database: Database,
  values: Insertable<MediaTables['media']>,
): Promise<void> {
  await database.insertInto('media').values(values).execute();
}

export function findMedia(database: Database, id: string): Promise<MediaRow | undefined> {
  return database.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Returns undefined unless `id` is an unattached upload of `uploaderId`. */
export function markMediaAttached(
  database: Database,
  id: string,
  uploaderId: string,
  readPermission: Permission,
): Promise<MediaRow | undefined> {
  return database
    .updateTable('media')
    .set({ readPermission })
    .where('id', '=', id)
    .where('uploaderId', '=', uploaderId)
    .where('readPermission', 'is', null)
    .returningAll()
    .executeTakeFirst();
}
