import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/problems.ts';
import { getOnlineThreshold } from '../devices/status.ts';
import type { User } from '../users/schemas.ts';
import { getTelemetryHistoryJson } from './history.ts';
import { findMonitoredDevice, listSamples, type MonitoredDevice } from './repository.ts';
import type { TelemetryQuery, TelemetrySamples } from './schemas.ts';

const LIVE_WINDOW_MS = 10 * 60 * 1000;

async function getSamples(
  { pool }: Context,
  device: MonitoredDevice,
  query: TelemetryQuery,
): Promise<TelemetrySamples> {
  const { lastSeenAt } = device;
  const serverTime = new Date().toISOString();
  if (lastSeenAt === null) return { samples: [], lastSeenAt, online: false, serverTime };

  const since = query.since ?? new Date(Date.parse(lastSeenAt) - LIVE_WINDOW_MS).toISOString();
  const samples = await listSamples(pool, device, since, query.until);
  return { samples, lastSeenAt, online: lastSeenAt > getOnlineThreshold(), serverTime };
}

export async function getTelemetryJson(
  context: Context,
  user: User,
  deviceId: string,
  query: TelemetryQuery,
): Promise<string> {
  const device = await findMonitoredDevice(context, user, deviceId);
  if (!device) throw new NotFoundError('Device', deviceId);

  return query.range
    ? getTelemetryHistoryJson(context.pool, deviceId, query.range)
    : JSON.stringify(await getSamples(context, device, query));
}
