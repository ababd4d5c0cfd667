import { type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { fetchPage, mapPage, type Page } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { User } from '../users/schemas.ts';
import type { NearbyQuery } from './schemas.ts';

const EARTH_RADIUS_KM = 6371.0088;
// About 6 mm, so that rounding cannot put a device at the limit outside the bounding box.
const BOUNDING_BOX_MARGIN = 1e-9;

type Candidate = { id: string; foldedSerialNo: string; chordLength: number };
type DeviceDistance = { id: string; distanceKm: number };

function convertToChordLength(distanceKm: number): number {
  return 2 * Math.sin(distanceKm / EARTH_RADIUS_KM / 2);
}

function convertToDistanceKm(chordLength: number): number {
  return 2 * EARTH_RADIUS_KM * Math.asin(chordLength / 2);
}

function selectCandidates(
  database: Database,
  user: User,
  origin: RawBuilder<unknown>,
  maxChordLength: number,
): SelectQueryBuilder<Tables, 'devices', Candidate> {
  const chordLength = sql<number>`devices.unit_vector <-> ${origin}`;
  const boundingBox = sql`cube_enlarge(${origin}, ${maxChordLength + BOUNDING_BOX_MARGIN}, 3)`;
  return database
    .selectFrom('devices')
    .select(['devices.id', 'devices.foldedSerialNo', chordLength.as('chordLength')])
    .where(sql<SqlBool>`devices.unit_vector <@ ${boundingBox}`)
    .where(chordLength, '<=', maxChordLength)
    .where(buildScopeFilter(user, 'nearby.read', 'devices.customerId'));
}

/** Lists the devices that `user` may see within the radius, by distance and then serial number. */
export async function listDeviceDistances(
  database: Database,
  user: User,
  query: NearbyQuery,
): Promise<Page<DeviceDistance>> {
  const origin = sql`build_unit_vector(${query.lat}, ${query.lng})`;
  let candidates = selectCandidates(database, user, origin, convertToChordLength(query.radiusKm));

  // The GiST index orders by distance alone, and a tie-breaker would sort the whole radius.
  // So the index first shrinks the radius to the device that follows the first page.
  if (query.cursor === undefined) {
    const nextDevice = await candidates
      .orderBy('chordLength')
      .offset(query.limit)
      .limit(1)
      .executeTakeFirst();
    if (nextDevice) candidates = selectCandidates(database, user, origin, nextDevice.chordLength);
  }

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
