// Offsets in this file count milliseconds from the origin: the moment the demo data was loaded.
import type { AlertType } from '../../src/types/api';
import { DEMO_DEVICES, type DemoDevice } from '../demo/demoDevices';
import { pickCyclic } from '../demo/sequences';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

/** `index` is the position in DEMO_DEVICES. */
export type SimulatedDevice = DemoDevice & { index: number };

export type Incident = {
  deviceIndex: number;
  type: Exclude<AlertType, 'maintenance' | 'inspection'>;
  startOffset: number;
  /** Infinity for an incident whose alert stays active. */
  durationMs: number;
  faultCode?: string;
};

/** Machines that are still in the factory have never connected. */
export const SIMULATED_DEVICES: SimulatedDevice[] = DEMO_DEVICES.map((device, index) => ({
  ...device,
  index,
})).filter(({ customerIndex }) => customerIndex !== null);

/** The offset of the last sample of each offline device, by device index. */
export const DISCONNECT_OFFSETS = new Map([
  [3, -26 * MINUTE_MS],
  [23, -3 * HOUR_MS],
  [41, -2 * DAY_MS],
  [70, -9 * HOUR_MS],
  [95, -12 * DAY_MS],
  [108, -50 * MINUTE_MS],
]);

export const DATA_GAP = { deviceIndex: 0, startOffset: -4.4 * DAY_MS, endOffset: -4 * DAY_MS };
export const TEMPERATURE_SPIKE = { deviceIndex: 0, offset: -53 * HOUR_MS, tempC: 109.6 };

function buildIncident(
  deviceIndex: number,
  type: Incident['type'],
  hoursAgo: number,
  durationHours = Infinity,
): Incident {
  return {
    deviceIndex,
    type,
    startOffset: -hoursAgo * HOUR_MS,
    durationMs: durationHours * HOUR_MS,
  };
}

export const SCRIPTED_INCIDENTS: Incident[] = [
  buildIncident(0, 'high_temp', 0.1),
  { ...buildIncident(7, 'fault', 0.6), faultCode: 'E12' },
  buildIncident(14, 'low_air', 1.3),
  buildIncident(18, 'filter_block', 5),
  buildIncident(27, 'inverter_overheat', 2.4),
  buildIncident(31, 'overload', 3.5),
  buildIncident(0, 'filter_block', 290, 20),
  buildIncident(4, 'overcurrent', 19, 0.075),
  buildIncident(8, 'low_freq', 31, 0.5),
  buildIncident(12, 'high_temp', 76, 1.5),
  { ...buildIncident(16, 'fault', 122, 2), faultCode: 'E08' },
  buildIncident(21, 'low_air', 200, 3),
  buildIncident(35, 'overload', 410, 1),
];

const RECURRING_INCIDENT_PERIOD_MS = 10 * MINUTE_MS;
const RECURRING_INCIDENT_TYPES = ['fault', 'high_temp', 'filter_block', 'overcurrent'] as const;
const RECURRING_INCIDENT_DEVICES = SIMULATED_DEVICES.filter(
  ({ index }) =>
    !DISCONNECT_OFFSETS.has(index) &&
    !SCRIPTED_INCIDENTS.some(({ deviceIndex }) => deviceIndex === index),
);

/** After the origin, another device has a short incident in each period. */
function getRecurringIncident(offset: number): Incident {
  const periodIndex = Math.max(0, Math.floor(offset / RECURRING_INCIDENT_PERIOD_MS));
  return {
    deviceIndex: pickCyclic(RECURRING_INCIDENT_DEVICES, (periodIndex + 1) * 37).index,
    type: pickCyclic(RECURRING_INCIDENT_TYPES, periodIndex),
    startOffset: periodIndex * RECURRING_INCIDENT_PERIOD_MS + 5 * MINUTE_MS,
    durationMs: 4.5 * MINUTE_MS,
    faultCode: 'E12',
  };
}

export function findIncident(device: SimulatedDevice, offset: number): Incident | undefined {
  return [...SCRIPTED_INCIDENTS, getRecurringIncident(offset)].find(
    ({ deviceIndex, startOffset, durationMs }) =>
      deviceIndex === device.index && offset >= startOffset && offset < startOffset + durationMs,
  );
}
