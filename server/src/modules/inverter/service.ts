import type { Context } from '../../context.ts';
import { fetchPage, type Page, type PageQuery } from '../../database/pagination.ts';
import { NotFoundError, ValidationError } from '../../http/problems.ts';
import { getDevice } from '../devices/service.ts';
import type { GatewayPrincipal } from '../gateways/schemas.ts';
import { lookUpDevices } from '../ingest/device-lookup.ts';
import type { User } from '../users/schemas.ts';
import type { InverterParam, InverterParamBatch } from './schemas.ts';

/** Inserts or updates each parameter by its code, and leaves the device's other codes unchanged. */
export async function ingestInverterParams(
  { database, pool }: Context,
  gateway: GatewayPrincipal,
  { serialNo, params }: InverterParamBatch,
): Promise<void> {
  const [device] = await lookUpDevices(pool, [{ gateway, serialNo }]);
  if (device?.status !== 'found') {
    const code =
      device?.status === 'out_of_scope' ? 'device_out_of_scope' : 'device_not_registered';
    throw new NotFoundError('Device', serialNo, code);
  }
  if (!device.isNewSeries) {
    const message = 'Expected a new-series device';
    throw new ValidationError([{ path: 'serialNo', message }], 'not_new_series');
  }
  if (params.length === 0) return;

  const updatedAt = new Date().toISOString();
  // Sorted so that concurrent requests lock the rows in the same order.
  const rows = params
    .toSorted((a, b) => (a.code < b.code ? -1 : 1))
    .map(({ code, name, value, unit }) => ({
      deviceId: device.id,
      code,
      name,
      value: String(value),
      unit: unit ?? '',
      updatedAt,
    }));
  await database
    .insertInto('inverterParams')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['deviceId', 'code']).doUpdateSet((builder) => ({
        name: builder.ref('excluded.name'),
        value: builder.ref('excluded.value'),
        unit: builder.ref('excluded.unit'),
        updatedAt,
      })),
    )
    .execute();
}

export async function listInverterParams(
  context: Context,
  user: User,
  deviceId: string,
  query: PageQuery,
): Promise<Page<InverterParam>> {
  const device = await getDevice(context, user, deviceId);
  if (!device.isNewSeries) throw new NotFoundError('New-series device', deviceId, 'not_new_series');

  return fetchPage(
    context.database
      .selectFrom('inverterParams')
      .select(['code', 'name', 'value', 'unit', 'updatedAt'])
      .where('deviceId', '=', deviceId),
    { direction: 'asc', columns: ['code'], getValues: (row) => [row.code] },
    query,
  );
}
