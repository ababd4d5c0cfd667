import { type AlertState, type AlertTransition, evaluateAlertRules } from './alert-evaluator.ts';
import type { DeviceAddress, DeviceSnapshot } from './device-lookup.ts';
import { type LiveReadings, updateLiveReadings } from './live-readings.ts';
import { type Measurement, mergeMeasurements, subtractMeasurement } from './measurements.ts';

export type ReceivedSample = DeviceAddress & { measurement: Measurement; arrivalTime: number };

/** The fields to add at one timestamp. `isNew` is false if they extend a stored sample. */
export type SampleRow = { deviceKey: number; measurement: Measurement; isNew: boolean };

/** Everything that a batch changes for one device. Valid only at `device.version`. */
export type DeviceUpdate = {
  device: DeviceSnapshot;
  rowsByTime: Map<number, SampleRow>;
  duplicates: ReceivedSample[];
  readings: LiveReadings;
  maxSampleTime: number;
  lastKnownRunHours: number | null;
  alertState: AlertState;
  transitions: AlertTransition[];
};

/** Adds the fields that are neither stored nor already in `update`, and returns them. */
function addRow(
  update: DeviceUpdate,
  measurement: Measurement,
  stored: Measurement | undefined,
): Measurement | null {
  const pending = update.rowsByTime.get(measurement.time)?.measurement;
  const unstored = stored ? subtractMeasurement(measurement, stored) : measurement;
  const addition = unstored && pending ? subtractMeasurement(unstored, pending) : unstored;
  if (addition === null) return null;

  update.rowsByTime.set(measurement.time, {
    deviceKey: update.device.deviceKey,
    measurement: pending ? mergeMeasurements(pending, addition) : addition,
    isNew: stored === undefined,
  });
  update.maxSampleTime = Math.max(update.maxSampleTime, measurement.time);
  return addition;
}

function applyLiveSample(
  update: DeviceUpdate,
  measurement: Measurement,
  arrivalTime: number,
): void {
  update.readings = updateLiveReadings(update.readings, measurement, arrivalTime);
  update.lastKnownRunHours = measurement.runHours ?? update.lastKnownRunHours;

  const { state, transitions } = evaluateAlertRules(update.alertState, {
    measurement,
    liveCurrentA: update.readings.currentA,
    limits: update.device,
  });
  update.alertState = state;
  update.transitions.push(...transitions);
}

/** @param storedMeasurements The device's stored samples at the timestamps of `samples`. */
export function computeDeviceUpdate(
  device: DeviceSnapshot,
  samples: ReceivedSample[],
  storedMeasurements: Measurement[],
): DeviceUpdate {
  const storedByTime = new Map(storedMeasurements.map((stored) => [stored.time, stored]));
  const update: DeviceUpdate = {
    device,
    rowsByTime: new Map(),
    duplicates: [],
    readings: device,
    maxSampleTime: device.maxSampleTime,
    lastKnownRunHours: device.lastKnownRunHours,
    alertState: device.alertState,
    transitions: [],
  };

  for (const sample of samples.toSorted((a, b) => a.measurement.time - b.measurement.time)) {
    const { measurement, arrivalTime } = sample;
    const addition = addRow(update, measurement, storedByTime.get(measurement.time));
    if (addition === null) {
      update.duplicates.push(sample);
    } else if (addition.time >= update.readings.lastSeenTime) {
      applyLiveSample(update, addition, arrivalTime);
    }
  }
  return update;
}
