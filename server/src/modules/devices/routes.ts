import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import {
  deviceChangesSchema,
  deviceListQuerySchema,
  deviceLookupQuerySchema,
  deviceSchema,
  newDeviceSchema,
} from './schemas.ts';
import { createDevice, getDevice, listDevices, lookUpDevice, updateDevice } from './service.ts';

export const deviceRoutes: Route[] = [
  defineRoute({
    operationId: 'listDevices',
    method: 'get',
    path: '/devices',
    summary: 'List and search devices, ordered by serial number',
    guard: requirePermission('devices.read'),
    query: deviceListQuerySchema,
    response: sendJson(buildPageSchema(deviceSchema)),
    handle: ({ context, principal, query }) => listDevices(context, principal, query),
  }),
  defineRoute({
    operationId: 'lookUpDevice',
    method: 'get',
    path: '/devices/lookup',
    summary: 'Find a device by QR code or serial number',
    guard: requirePermission('devices.read'),
    query: deviceLookupQuerySchema,
    response: sendJson(deviceSchema),
    handle: ({ context, principal, query }) => lookUpDevice(context, principal, query),
  }),
  defineRoute({
    operationId: 'getDevice',
    method: 'get',
    path: '/devices/:id',
    summary: 'Get a device',
    guard: requirePermission('devices.read'),
    params: idParamsSchema,
    response: sendJson(deviceSchema),
    handle: ({ context, principal, params }) => getDevice(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'createDevice',
    method: 'post',
    path: '/admin/devices',
    summary: 'Register a device. An unknown model is created with default limits',
    guard: requirePermission('admin'),
    body: readJson(newDeviceSchema),
    response: sendJson(deviceSchema, 201),
    handle: async ({ context, principal, body }) =>
      getDevice(context, principal, await createDevice(context, body)),
  }),
  defineRoute({
    operationId: 'updateDevice',
    method: 'patch',
    path: '/admin/devices/:id',
    summary: 'Correct a device. null unsets a value',
    guard: requirePermission('admin'),
    params: idParamsSchema,
    body: readJson(deviceChangesSchema),
    response: sendJson(deviceSchema),
    handle: async ({ context, principal, params, body }) => {
      await updateDevice(context, params.id, body);
      return getDevice(context, principal, params.id);
    },
  }),
];
