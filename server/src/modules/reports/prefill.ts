import type { Context } from '../../context.ts';
import type { Readings } from '../devices/schemas.ts';
import { getDevice } from '../devices/service.ts';
import type { User } from '../users/schemas.ts';
import { buildValueSchema, type ReportAnswers } from './answers.ts';
import { findPreviousAnswers, getRatingsAndContactPhone } from './repository.ts';
import type { ReportPrefill } from './schemas.ts';
import type { PrefillSource, ReportItem } from './template-schemas.ts';
import { REPORT_ITEMS } from './template.ts';

type SourceValues = Record<PrefillSource, ReportAnswers>;
type PrefilledValue = ReportPrefill['values'][number];

function roundReading(reading: number | null, decimalCount: number): number | null {
  return reading === null ? null : Number(reading.toFixed(decimalCount));
}

function convertReadings(readings: Readings): ReportAnswers {
  return {
    runHours: roundReading(readings.runHours, 0),
    dischargePressureBar: roundReading(readings.pressureBar, 1),
    dischargeTemperatureC: roundReading(readings.tempC, 1),
    motorCurrentA: roundReading(readings.currentA, 1),
    outputFrequencyHz: roundReading(readings.freqHz, 1),
  };
}

/** Skips a value that `item` does not accept, such as a slightly negative pressure reading. */
function findPrefilledValue(item: ReportItem, sources: SourceValues): PrefilledValue | undefined {
  for (const { source, key = item.key, offset = 0 } of item.prefill ?? []) {
    const value = sources[source][key];
    const result = buildValueSchema(item).safeParse(
      typeof value === 'number' ? value + offset : value,
    );
    if (result.success) return { key: item.key, value: result.data, source };
  }
  return undefined;
}

export async function getPrefill(
  context: Context,
  user: User,
  deviceId: string,
): Promise<ReportPrefill> {
  const device = await getDevice(context, user, deviceId);
  const [previousAnswers, { contactPhone, ...ratings }] = await Promise.all([
    findPreviousAnswers(context.database, device),
    getRatingsAndContactPhone(context.database, deviceId),
  ]);

  const telemetry = device.online ? convertReadings(device.readings) : {};
  const sources: SourceValues = {
    previous: previousAnswers ?? {},
    model: ratings,
    customer: { contactPhone },
    telemetry,
    derived: telemetry,
  };
  return {
    companyName: device.companyName,
    values: REPORT_ITEMS.flatMap((item) => findPrefilledValue(item, sources) ?? []),
    telemetryAt: device.online ? device.lastSeenAt : null,
    previousAnswers,
  };
}
