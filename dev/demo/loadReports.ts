import { randomUUID } from 'node:crypto';
import moment from 'moment';
import type { Device, ReportSubmission } from '../../src/types/api';
import type { DemoContext } from './demoContext';
import { DEMO_DEVICES } from './demoDevices';
import { ROUTINE_ANSWERS, VISIT_VARIATIONS } from './demoReportAnswers';
import { getDateFromToday, pickCyclic } from './sequences';

// Each report renders a PDF, so only the first devices and the recently serviced ones get one.
const FIRST_DEVICE_COUNT = 3;
const RECENT_DAY_COUNT = 12;
const DAILY_RUN_HOURS = 16;
const SERVICE_INTERVAL_RUN_HOURS = 4000;
const SERVICE_COST_PER_KW = 80;

/** Describes the visit on the device's `lastMaintenanceAt`, so its status does not change. */
function buildSubmission(device: Device, index: number): ReportSubmission {
  const { model } = pickCyclic(DEMO_DEVICES, index);
  const visitTime = moment(device.lastMaintenanceAt).hour(11);
  const hoursSinceVisit = moment().diff(visitTime, 'days') * DAILY_RUN_HOURS;
  const runHours = Math.max(
    0,
    Math.round((device.readings.runHours ?? ROUTINE_ANSWERS.runHours) - hoursSinceVisit),
  );
  return {
    deviceId: device.id,
    submittedAt: visitTime.format(),
    answers: {
      ...ROUTINE_ANSWERS,
      ...pickCyclic(VISIT_VARIATIONS, index),
      ratedPowerKw: model.ratedPowerKw,
      ratedFlowM3PerMin: model.ratedFlowM3PerMin ?? ROUTINE_ANSWERS.ratedFlowM3PerMin,
      motorCurrentA: Math.round(model.ratedCurrentA * 0.85),
      outputFrequencyHz: model.isNewSeries ? ROUTINE_ANSWERS.outputFrequencyHz : null,
      serviceCost: model.ratedPowerKw * SERVICE_COST_PER_KW,
      runHours,
      loadedHours: Math.round(runHours * 0.8),
      nextServiceRunHours: runHours + SERVICE_INTERVAL_RUN_HOURS,
    },
  };
}

export async function loadReports({ sessions, devices }: DemoContext): Promise<void> {
  const recentDate = getDateFromToday(-RECENT_DAY_COUNT);
  for (const [index, { id, responsibleEngineerId, lastMaintenanceAt }] of devices.entries()) {
    const isRecent = lastMaintenanceAt !== null && lastMaintenanceAt >= recentDate;
    if (index >= FIRST_DEVICE_COUNT && !isRecent) continue;

    const { call } =
      responsibleEngineerId === sessions.engineer.user.id
        ? sessions.engineer
        : sessions.secondEngineer;
    // Fetched again for the run hours, which arrived with the telemetry.
    const device = await call<Device>('GET', `/devices/${id}`);
    await call('POST', `/reports/${randomUUID()}/submit`, buildSubmission(device, index));
  }
}
