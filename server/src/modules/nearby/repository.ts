import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import { getScope } from '../auth/permissions.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { User } from '../users/schemas.ts';
import { buildBoundingBox, buildDistanceKm } from './geometry.ts';
import type { NearbyQuery } from './schemas.ts';

const DEVICE_POINT = sql`point(devices.lng, devices.lat)`;
const INNER_RADIUS_FRACTION = 1 / 6;

type DeviceDistance = { id: string; distanceKm: number };

/** Lists the devices that `user` may see within the radius, by distance and then serial number. */
export async function listDeviceDistances(
  database: Database,
  user: User,
  query: NearbyQuery,
): Promise<Page<DeviceDistance>> {
  // With scope `own`, the position index would mostly yield other users' devices.
  const usesPositionIndex = getScope(user.roles, 'nearby.read') === 'all';
  const positionedDevices = database
    .selectFrom('devices')
    .select(['devices.id', 'devices.foldedSerialNo', buildDistanceKm(query).as('distanceKm')])
    .where('devices.lat', 'is not', null)
    .where(buildScopeFilter(user, 'nearby.read', 'devices.customerId'));

  function fetchPageWithin(radiusKm: number): Promise<Page<DeviceDistance>> {
    const isInBox = sql<SqlBool>`${DEVICE_POINT} <@ ${buildBoundingBox(query, radiusKm)}`;
    // IS TRUE hides the condition from the index. OFFSET keeps the planner from copying the distance
    // formula into each condition of the outer query.
    const candidates = positionedDevices
      .where(usesPositionIndex ? isInBox : sql<SqlBool>`(${isInBox}) IS TRUE`)
      .offset(0);
    return fetchPage(
      database
        .selectFrom(candidates.as('candidates'))
        .selectAll()
        .where('distanceKm', '<=', radiusKm),
      {
        direction: 'asc',
        columns: ['distanceKm', 'foldedSerialNo'],
        getValues: (row) => [row.distanceKm, row.foldedSerialNo],
      },
      query,
    );
  }

  // In a dense area, an inner circle holds the first pages and saves measuring the other devices.
  if (usesPositionIndex) {
    const page = await fetchPageWithin(query.radiusKm * INNER_RADIUS_FRACTION);
    if (page.nextCursor !== null) return page;
  }
  return fetchPageWithin(query.radiusKm);
}
