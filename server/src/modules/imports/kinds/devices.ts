import { z } from 'zod';
import { addDays, getToday } from '../../../utils/dates.ts';
import { refreshScheduleAlerts } from '../../alerts/schedule-alerts.ts';
import { newCustomerSchema } from '../../customers/schemas.ts';
import { newDeviceSchema } from '../../devices/schemas.ts';
import type { User } from '../../users/schemas.ts';
import { createDateParser } from '../cells/dates.ts';
import { createDegreesParser, createIntegerParser } from '../cells/numbers.ts';
import {
  createBooleanParser,
  createCodeParser,
  createLineParser,
  createPayloadParser,
} from '../cells/text.ts';
import type { ImportContext, ImportDefinition, Write } from '../definition.ts';
import { requireForInsert, RowError } from '../errors.ts';
import { createCustomerIdResolver, createUserResolver, findDevices } from '../lookups.ts';
import { ensureModels, findSerialNosByQrCode, findZeroPaddedSerialNos } from './device-lookups.ts';
import { companyNameColumn, extendColumn, modelColumn, serialNoColumn } from './shared-columns.ts';

const rowSchema = newDeviceSchema
  .omit({ customerId: true, responsibleEngineerId: true })
  .partial({ qrCode: true, model: true })
  .extend({
    companyName: newCustomerSchema.shape.companyName.optional(),
    responsibleEngineer: z.string().optional(),
  });
type DeviceRow = z.infer<typeof rowSchema>;

function validateRow({ lat, lng, lastMaintenanceAt }: DeviceRow, latestDate: string): void {
  if (typeof lat !== typeof lng) {
    throw new RowError(lat === undefined ? 'lat' : 'lng', 'lat and lng must be set together');
  }
  if (lastMaintenanceAt && lastMaintenanceAt > latestDate) {
    throw new RowError('lastMaintenanceAt', `Expected a date on or before ${latestDate}`);
  }
}

function validateEngineer({ isActive, roles }: User): void {
  if (isActive && (roles.includes('engineer') || roles.includes('admin'))) return;
  throw new RowError('responsibleEngineer', 'Expected an active user with the role engineer');
}

async function prepareBatch(
  context: ImportContext,
  rows: DeviceRow[],
): Promise<(row: DeviceRow) => Write<'devices'>> {
  const { transaction, timeZone } = context;
  const serialNos = rows.map((row) => row.serialNo);
  const qrCodes = rows.map((row) => row.qrCode ?? row.serialNo);
  const modelNames = rows.map((row) => row.model);
  const companyNames = rows.map((row) => row.companyName);

  const devices = await findDevices(transaction, serialNos);
  const paddedSerialNos = await findZeroPaddedSerialNos(transaction, serialNos);
  const serialNosByQrCode = await findSerialNosByQrCode(transaction, qrCodes);
  const models = await ensureModels(transaction, modelNames);
  const resolveCustomerId = await createCustomerIdResolver(context, companyNames);
  const resolveEngineer = await createUserResolver(transaction, 'responsibleEngineer');
  const latestDate = addDays(getToday(timeZone), 1);

  function validateQrCode(qrCode: string, serialNo: string): void {
    const ownerSerialNo = serialNosByQrCode.get(qrCode) ?? serialNo;
    if (ownerSerialNo === serialNo) return;
    throw new RowError('qrCode', `The QR code belongs to device ${ownerSerialNo}`);
  }

  function validateNewSerialNo(serialNo: string, qrCode: string): void {
    if (!paddedSerialNos.has(serialNo) || qrCode !== serialNo) return;
    throw new RowError(
      'serialNo',
      `Device ${paddedSerialNos.get(serialNo)} exists. Restore the leading zeros, ` +
        'or give the row its own qrCode if it is another device',
    );
  }

  return (row) => {
    validateRow(row, latestDate);
    const { serialNo, companyName, responsibleEngineer, ...details } = row;
    const engineer = resolveEngineer(responsibleEngineer);
    if (engineer) validateEngineer(engineer);

    const values = {
      ...details,
      model: row.model && models.get(row.model),
      customerId: resolveCustomerId(companyName),
      responsibleEngineerId: engineer?.id,
    };
    const device = devices.get(serialNo);
    if (device) {
      if (row.qrCode) validateQrCode(row.qrCode, device.serialNo);
      return { update: { ...values, id: device.id } };
    }

    const qrCode = row.qrCode ?? serialNo;
    validateNewSerialNo(serialNo, qrCode);
    validateQrCode(qrCode, serialNo);
    return {
      insert: { ...values, serialNo, qrCode, model: requireForInsert('model', values.model) },
    };
  };
}

export const deviceImport: ImportDefinition<DeviceRow, 'devices'> = {
  rowSchema,
  columns: {
    serialNo: serialNoColumn,
    qrCode: { aliases: ['QR', 'QR payload', '二维码'], createParser: createPayloadParser },
    model: modelColumn,
    series: { aliases: ['系列'], createParser: createLineParser },
    isNewSeries: { aliases: ['New series'], createParser: createBooleanParser },
    companyName: extendColumn(companyNameColumn, ['customerId']),
    responsibleEngineer: {
      aliases: ['Engineer e-mail', 'Engineer', 'responsibleEngineerId', '工程师'],
      createParser: createCodeParser,
    },
    lat: { aliases: ['Latitude', '纬度'], createParser: createDegreesParser },
    lng: { aliases: ['Longitude', 'Lon', 'Long', '经度'], createParser: createDegreesParser },
    lastMaintenanceAt: {
      aliases: [
        'Last maintenance date',
        'Last maintenance',
        'Last service date',
        'Last service',
        '上次保养日期',
      ],
      createParser: createDateParser,
    },
    maintenanceIntervalDays: {
      aliases: ['Service interval (days)', 'Interval (days)'],
      createParser: createIntegerParser,
    },
    inspectionDueAt: {
      aliases: ['Inspection due date', 'Inspection due', 'Next inspection'],
      createParser: createDateParser,
    },
  },
  uniqueKeys: [
    { field: 'serialNo', getValue: (row) => row.serialNo, foldFunction: 'fold_text' },
    { field: 'qrCode', getValue: (row) => row.qrCode ?? row.serialNo },
  ],
  target: { table: 'devices', keyColumn: 'id', monotonicColumns: ['lastMaintenanceAt'] },
  prepareBatch,
  finish: ({ transaction, timeZone }) => refreshScheduleAlerts(transaction, getToday(timeZone)),
};
