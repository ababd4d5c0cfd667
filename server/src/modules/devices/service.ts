import type { Context } from '../../context.ts';
import { mapPage, type Page } from '../../database/pagination.ts';
import { NotFoundError, ValidationError } from '../../http/problems.ts';
import { addDays, getToday } from '../../utils/dates.ts';
import { refreshScheduleAlerts } from '../alerts/schedule-alerts.ts';
import { hasCustomer } from '../customers/repository.ts';
import { ensureModel } from '../models/repository.ts';
import type { User } from '../users/schemas.ts';
import { assertAssignableUser } from '../users/service.ts';
import {
  type DeviceRow,
  findDeviceId,
  findDeviceRow,
  insertDevice,
  listDeviceRows,
  updateDeviceRow,
} from './repository.ts';
import type {
  Device,
  DeviceChanges,
  DeviceListQuery,
  DeviceLookupQuery,
  NewDevice,
} from './schemas.ts';
import { getDueStatus, getOnlineThreshold } from './status.ts';

export function buildDevice(row: DeviceRow, today: string): Device {
  const { pressureBar, tempC, currentA, freqHz, runHours, foldedSerialNo, ...columns } = row;
  return {
    ...columns,
    readings: { pressureBar, tempC, currentA, freqHz, runHours },
    online: row.lastSeenAt !== null && row.lastSeenAt > getOnlineThreshold(),
    dueStatus: getDueStatus(row.nextMaintenanceAt, today),
  };
}

export async function listDevices(
  { config, database }: Context,
  user: User,
  query: DeviceListQuery,
): Promise<Page<Device>> {
  const today = getToday(config.timeZone);
  const page = await listDeviceRows(database, user, query, today);
  return mapPage(page, (row) => buildDevice(row, today));
}

/** @throws NotFoundError if the device does not exist or is outside the scope of `user`. */
export async function getDevice(
  { config, database }: Context,
  user: User,
  id: string,
): Promise<Device> {
  const row = await findDeviceRow(database, user, id);
  if (!row) throw new NotFoundError('Device', id);
  return buildDevice(row, getToday(config.timeZone));
}

export async function lookUpDevice(
  { config, database }: Context,
  user: User,
  query: DeviceLookupQuery,
): Promise<Device> {
  const identifier = query.qrCode ?? query.serialNo ?? '';
  const id = await findDeviceId(database, query);
  if (id === undefined) throw new NotFoundError('Device', identifier, 'device_not_registered');

  const row = await findDeviceRow(database, user, id);
  if (!row) throw new NotFoundError('Device', identifier, 'device_out_of_scope');
  return buildDevice(row, getToday(config.timeZone));
}

async function validateDeviceValues(
  { config, database }: Context,
  values: DeviceChanges,
): Promise<void> {
  const { customerId, responsibleEngineerId, lastMaintenanceAt } = values;

  if (typeof values.lat !== typeof values.lng) {
    throw new ValidationError([{ path: 'lng', message: 'lat and lng must be set together' }]);
  }
  const latestDate = addDays(getToday(config.timeZone), 1);
  if (lastMaintenanceAt && lastMaintenanceAt > latestDate) {
    const message = `Expected a date on or before ${latestDate}`;
    throw new ValidationError([{ path: 'lastMaintenanceAt', message }]);
  }
  if (customerId && !(await hasCustomer(database, customerId))) {
    throw new ValidationError([{ path: 'customerId', message: 'Expected an existing customer' }]);
  }
  if (responsibleEngineerId) {
    await assertAssignableUser(
      database,
      responsibleEngineerId,
      'engineer',
      'responsibleEngineerId',
    );
  }
}

/** Returns the id of the new device. */
export async function createDevice(context: Context, input: NewDevice): Promise<string> {
  await validateDeviceValues(context, input);
  return context.database.transaction().execute(async (transaction) => {
    await ensureModel(transaction, input.model);
    const id = await insertDevice(transaction, input);
    await refreshScheduleAlerts(transaction, getToday(context.config.timeZone), [id]);
    return id;
  });
}

/** Applies explicit corrections, so `lastMaintenanceAt` may move backwards here. */
export async function updateDevice(
  context: Context,
  id: string,
  changes: DeviceChanges,
): Promise<void> {
  await validateDeviceValues(context, changes);
  await context.database.transaction().execute(async (transaction) => {
    if (changes.model) await ensureModel(transaction, changes.model);
    if (!(await updateDeviceRow(transaction, id, changes))) throw new NotFoundError('Device', id);
    await refreshScheduleAlerts(transaction, getToday(context.config.timeZone), [id]);
  });
}
