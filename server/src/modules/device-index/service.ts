import { hash } from 'node:crypto';
import type { Context } from '../../context.ts';
import { getScope } from '../auth/permissions.ts';
import type { User } from '../users/schemas.ts';
import { listDeviceSummaries } from './repository.ts';
import type { DeviceIndex } from './schemas.ts';

const MAX_DEVICE_COUNT = 20_000;

export async function getDeviceIndex({ database }: Context, user: User): Promise<DeviceIndex> {
  const rows = await listDeviceSummaries(database, user, MAX_DEVICE_COUNT + 1);
  const content = {
    isComplete: rows.length <= MAX_DEVICE_COUNT && getScope(user.roles, 'devices.read') === 'all',
    devices: rows.slice(0, MAX_DEVICE_COUNT),
  };
  return { version: hash('sha256', JSON.stringify(content), 'base64url'), ...content };
}
