import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { nearbyDeviceSchema, nearbyQuerySchema } from './schemas.ts';
import { listNearbyDevices } from './service.ts';

export const nearbyRoutes: Route[] = [
  defineRoute({
    operationId: 'listNearbyDevices',
    method: 'get',
    path: '/devices/nearby',
    summary: 'List the devices within radiusKm of a position, nearest first',
    guard: requirePermission('nearby.read'),
    query: nearbyQuerySchema,
    response: sendJson(buildPageSchema(nearbyDeviceSchema)),
    handle: ({ context, principal, query }) => listNearbyDevices(context, principal, query),
  }),
];
