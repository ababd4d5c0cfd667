import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildOptionalFilter } from '../../database/filters.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import { buildSearchFilter } from '../../database/search.ts';
import type { Tables } from '../../database/tables.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { User } from '../users/schemas.ts';
import type { Defect, DefectCountQuery, DefectCounts, DefectListQuery } from './schemas.ts';

/** Selects the defects that `user` may read. */
function selectDefects(
  database: Database,
  user: User,
): SelectQueryBuilder<Tables, 'defects', Defect> {
  return database
    .selectFrom('defects')
    .innerJoin('devices', 'devices.id', 'defects.deviceId')
    .innerJoin('users', 'users.id', 'defects.authorId')
    .leftJoin('customers', 'customers.id', 'devices.customerId')
    .select([
      'defects.id',
      'defects.deviceId',
      'devices.serialNo',
      'devices.model',
      'customers.companyName',
      'defects.authorId',
      'users.name as authorName',
      'defects.description',
      'defects.media',
      sql.lit<Defect['status']>('uploaded').as('status'),
      'defects.createdAt',
    ])
    .where(buildScopeFilter(user, 'defects.read', 'devices.customerId'));
}

export function listDefects(
  database: Database,
  user: User,
  query: DefectListQuery,
): Promise<Page<Defect>> {
  return fetchPage(
    selectDefects(database, user)
      .where(buildOptionalFilter('defects.deviceId', query.deviceId))
      .where(buildSearchFilter('defects.searchText', query.q)),
    {
      direction: 'desc',
      columns: ['defects.createdAt', 'defects.id'],
      getValues: (defect) => [defect.createdAt, defect.id],
    },
    query,
  );
}

export function findDefect(
  database: Database,
  user: User,
  id: string,
): Promise<Defect | undefined> {
  return selectDefects(database, user).where('defects.id', '=', id).executeTakeFirst();
}

export function countDefects(
  database: Database,
  user: User,
  { deviceId }: DefectCountQuery,
): Promise<DefectCounts> {
  // A left join, because the planner removes it when the scope filter does not read `devices`.
  return database
    .selectFrom('defects')
    .leftJoin('devices', 'devices.id', 'defects.deviceId')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where(buildScopeFilter(user, 'defects.read', 'devices.customerId'))
    .where(buildOptionalFilter('defects.deviceId', deviceId))
    .executeTakeFirstOrThrow();
}

export async function insertDefect(
  database: Database,
  values: Insertable<Tables['defects']>,
): Promise<void> {
  await database.insertInto('defects').values(values).execute();
}
