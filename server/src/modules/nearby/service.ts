import type { Context } from '../../context.ts';
import type { Page } from '../../database/pagination.ts';
import { getToday } from '../../utils/dates.ts';
import { selectDevices } from '../devices/repository.ts';
import { buildDevice } from '../devices/service.ts';
import type { User } from '../users/schemas.ts';
import { listDeviceDistances } from './repository.ts';
import type { NearbyDevice, NearbyQuery } from './schemas.ts';

export async function listNearbyDevices(
  { config, database }: Context,
  user: User,
  query: NearbyQuery,
): Promise<Page<NearbyDevice>> {
  const { items: distances, nextCursor } = await listDeviceDistances(database, user, query);
  const ids = distances.map(({ id }) => id);
  if (ids.length === 0) return { items: [], nextCursor };

  const rows = await selectDevices(database, user).where('devices.id', 'in', ids).execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const today = getToday(config.timeZone);
  const items = distances.flatMap(({ id, distanceKm }) => {
    const row = rowsById.get(id);
    return row ? { ...buildDevice(row, today), distanceKm } : [];
  });
  return { items, nextCursor };
}
