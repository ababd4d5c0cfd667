import { z } from 'zod';
import {
  buildTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  searchTextSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { alertTypeSchema } from '../alerts/schemas.ts';
import { modelNameSchema } from '../models/schemas.ts';

const MAX_QR_CODE_LENGTH = 500;

export const serialNoSchema = buildTextSchema(1, 64);

/** Scanners add whitespace and control characters around a payload. */
export const qrCodeSchema = z
  .string()
  .max(MAX_QR_CODE_LENGTH, { abort: true })
  .overwrite((payload) => payload.replaceAll(/^[\s\p{Cc}]+|[\s\p{Cc}]+$/gu, ''))
  .pipe(buildTextSchema(1, MAX_QR_CODE_LENGTH));

const dueStatusSchema = z
  .enum(['valid', 'due_soon', 'overdue', 'unknown'])
  .meta({ id: 'DueStatus' });
export type DueStatus = z.infer<typeof dueStatusSchema>;

export const readingsSchema = z
  .object({
    pressureBar: z.number().nullable(),
    tempC: z.number().nullable(),
    currentA: z.number().nullable(),
    freqHz: z.number().nullable(),
    runHours: z.number().nullable(),
  })
  .meta({ id: 'Readings' });
export type Readings = z.infer<typeof readingsSchema>;

const activeAlertSchema = z
  .object({
    id: idSchema,
    type: alertTypeSchema,
    faultCode: z.string().nullable(),
    raisedAt: timestampSchema,
  })
  .meta({ id: 'ActiveAlert' });

export const deviceSchema = z
  .object({
    id: idSchema,
    serialNo: z.string(),
    qrCode: z.string(),
    model: z.string(),
    series: z.string().nullable(),
    isNewSeries: z.boolean(),
    customerId: idSchema.nullable(),
    companyName: z.string().nullable(),
    responsibleEngineerId: idSchema.nullable(),
    responsibleEngineerName: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    online: z.boolean(),
    lastSeenAt: timestampSchema.nullable(),
    readings: readingsSchema,
    activeAlerts: z
      .array(activeAlertSchema)
      .describe('Alerts that have not cleared, newest first. Empty without access to alerts.'),
    lastMaintenanceAt: dateSchema.nullable(),
    maintenanceIntervalDays: z.int(),
    nextMaintenanceAt: dateSchema.nullable(),
    nextServiceRunHours: z.number().nullable(),
    dueStatus: dueStatusSchema,
    inspectionDueAt: dateSchema.nullable(),
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof deviceSchema>;

export const deviceSummarySchema = deviceSchema
  .pick({
    id: true,
    serialNo: true,
    qrCode: true,
    model: true,
    isNewSeries: true,
    companyName: true,
    lastMaintenanceAt: true,
    nextMaintenanceAt: true,
  })
  .meta({ id: 'DeviceSummary' });
export type DeviceSummary = z.infer<typeof deviceSummarySchema>;

export const newDeviceSchema = z
  .object({
    serialNo: serialNoSchema,
    qrCode: qrCodeSchema,
    model: modelNameSchema,
    series: buildTextSchema(0, 80).nullish(),
    isNewSeries: z.boolean().optional(),
    customerId: idSchema.nullish(),
    responsibleEngineerId: idSchema.nullish(),
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    lastMaintenanceAt: dateSchema.nullish(),
    maintenanceIntervalDays: z.int().min(1).max(3650).optional(),
    inspectionDueAt: dateSchema.nullish(),
  })
  .meta({ id: 'NewDevice' });
export type NewDevice = z.infer<typeof newDeviceSchema>;

export const deviceChangesSchema = z
  .strictObject(newDeviceSchema.shape)
  .partial()
  .meta({ id: 'DeviceChanges' });
export type DeviceChanges = z.infer<typeof deviceChangesSchema>;

const deviceFilterSchema = z
  .enum(['online', 'offline', 'service_due'])
  .meta({ id: 'DeviceFilter' });
export type DeviceFilter = z.infer<typeof deviceFilterSchema>;

export const deviceListQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.describe('Part of a serial number or company name'),
  filter: deviceFilterSchema.optional(),
  customerId: idSchema.optional(),
});
export type DeviceListQuery = z.infer<typeof deviceListQuerySchema>;

export const deviceLookupQuerySchema = z
  .object({ qrCode: qrCodeSchema.optional(), serialNo: serialNoSchema.optional() })
  .refine(
    (query) => (query.qrCode === undefined) !== (query.serialNo === undefined),
    'Expected exactly one of qrCode and serialNo',
  );
export type DeviceLookupQuery = z.infer<typeof deviceLookupQuerySchema>;

export const deviceCountsSchema = z
  .object({ total: z.int(), online: z.int(), offline: z.int(), serviceDue: z.int() })
  .meta({ id: 'DeviceCounts' });
export type DeviceCounts = z.infer<typeof deviceCountsSchema>;
