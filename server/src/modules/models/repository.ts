import type { Database } from '../../database/connection.ts';
import { fetchPage, type Page, type PageQuery } from '../../database/pagination.ts';
import { type DeviceModel, type ModelRatings, RATING_KEYS } from './schemas.ts';

/** Creates `model` with the default limits unless it exists. */
export async function ensureModel(database: Database, model: string): Promise<void> {
  await database
    .insertInto('deviceModels')
    .values({ model })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Creates or replaces `model`. An omitted rating takes its column default. */
export function replaceModel(
  database: Database,
  model: string,
  ratings: ModelRatings,
): Promise<DeviceModel> {
  return database
    .insertInto('deviceModels')
    .values({ model, ...ratings })
    .onConflict((conflict) =>
      conflict
        .column('model')
        .doUpdateSet((builder) =>
          Object.fromEntries(RATING_KEYS.map((key) => [key, builder.ref(`excluded.${key}`)])),
        ),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listModels(database: Database, query: PageQuery): Promise<Page<DeviceModel>> {
  return fetchPage(
    database.selectFrom('deviceModels').selectAll(),
    { direction: 'asc', columns: ['model'], getValues: (row) => [row.model] },
    query,
  );
}
