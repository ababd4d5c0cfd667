import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { fetchPage, mapPage, type Page } from '../../database/pagination.ts';
import { getScope } from '../auth/permissions.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { User } from '../users/schemas.ts';
import type { NearbyQuery } from './schemas.ts';

const EARTH_RADIUS_KM = 6371.0088;
// About 6 mm, so that rounding cannot put a device at the limit outside the bounding box.
const BOUNDING_BOX_MARGIN = 1e-9;

type DeviceDistance = { id: string; distanceKm: number };

function convertToChordLength(distanceKm: number): number {
  return 2 * Math.sin(distanceKm / EARTH_RADIUS_KM / 2);
}

function convertToDistanceKm(chordLength: number): number {
  return 2 * EARTH_RADIUS_KM * Math.asin(chordLength / 2);
}

/** Lists the devices that `user` may see within the radius, by distance and then serial number. */
export async function listDeviceDistances(
  database: Database,
  user: User,
  query: NearbyQuery,
): Promise<Page<DeviceDistance>> {
  const origin = sql`build_unit_vector(${query.lat}, ${query.lng})`;
  const chordLength = sql<number>`devices.unit_vector <-> ${origin}`;
  const positionedDevices = database
    .selectFrom('devices')
    .select(['devices.id', 'devices.foldedSerialNo', chordLength.as('chordLength')])
    .where(sql<SqlBool>`devices.unit_vector IS NOT NULL`)
    .where(buildScopeFilter(user, 'nearby.read', 'devices.customerId'));

  // The GiST index orders by distance alone, and a tie-breaker would sort the whole radius.
  // So the index first shrinks the radius to the device that follows the first page.
  // With scope `own` that scan would be slower, as it skips most of the devices that it reads.
  let maxChordLength = convertToChordLength(query.radiusKm);
  if (query.cursor === undefined && getScope(user.roles, 'nearby.read') === 'all') {
    const nextDevice = await positionedDevices
      .orderBy('chordLength')
      .offset(query.limit)
      .limit(1)
      .executeTakeFirst();
    if (nextDevice) maxChordLength = Math.min(maxChordLength, nextDevice.chordLength);
  }

  const boundingBox = sql`cube_enlarge(${origin}, ${maxChordLength + BOUNDING_BOX_MARGIN}, 3)`;
  const candidates = positionedDevices
    .where(sql<SqlBool>`devices.unit_vector <@ ${boundingBox}`)
    .where(chordLength, '<=', maxChordLength);
  const page = await fetchPage(
    database.selectFrom(candidates.as('candidates')).selectAll(),
    {
      direction: 'asc',
      columns: ['chordLength', 'foldedSerialNo'],
      getValues: (row) => [row.chordLength, row.foldedSerialNo],
    },
    query,
  );
  return mapPage(page, (row) => ({ id: row.id, distanceKm: convertToDistanceKm(row.chordLength) }));
}
