import type { Database } from '../../database/connection.ts';
import { ConflictError } from '../../http/problems.ts';
import { findDeviceId } from '../devices/repository.ts';
import { ensureModel } from '../models/repository.ts';
import type { Registration } from './schemas.ts';

/**
 * Creates the device unless it exists with the same `qrCode` and serial number.
 *
 * @throws ConflictError if either of the two belongs to a different device.
 */
export async function registerDevice(
  transaction: Database,
  qrCode: string,
  registration: Registration,
): Promise<void> {
  const { serialNo, model } = registration;
  await ensureModel(transaction, model);
  // Waits for a concurrent registration to commit, so that the lookups below see its device.
  await transaction
    .insertInto('devices')
    .values({ ...registration, qrCode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const deviceId = await findDeviceId(transaction, { qrCode });
  if (deviceId === undefined) {
    throw new ConflictError('serial_no_in_use', `serialNo "${serialNo}" has another qrCode`);
  }
  if (deviceId !== (await findDeviceId(transaction, { serialNo }))) {
    throw new ConflictError('qr_code_in_use', `qrCode "${qrCode}" has another serialNo`);
  }
}
