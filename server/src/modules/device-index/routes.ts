import { sendVersionedJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { requirePermission } from '../auth/guards.ts';
import { deviceIndexSchema } from './schemas.ts';
import { getDeviceIndex } from './service.ts';

export const deviceIndexRoutes: Route[] = [
  defineRoute({
    operationId: 'getDeviceIndex',
    method: 'get',
    path: '/devices/index',
    summary: 'Download up to 20,000 devices for offline use. Supports If-None-Match',
    guard: requirePermission('devices.read'),
    response: sendVersionedJson(deviceIndexSchema),
    handle: ({ context, principal }) => getDeviceIndex(context, principal),
  }),
];
