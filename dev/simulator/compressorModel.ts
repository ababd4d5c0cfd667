// Readings are a pure function of device and time, so the history and the live samples of any
// number of restarts form one continuous curve.
import type { Sample } from '../../src/types/api';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';
import { findIncident, type Incident, type SimulatedDevice } from './scenario';

const INCIDENT_RAMP_MS = 2 * MINUTE_MS;
const VENTING_TIME_CONSTANT_MS = 3 * MINUTE_MS;
const COOLING_TIME_CONSTANT_MS = 25 * MINUTE_MS;
const ROOM_TEMP_C = 28;
const PEAK_DEMAND_HOUR = 14;

type AnalogReadings = Record<
  'pressureBar' | 'tempC' | 'currentFraction' | 'freqHz' | 'inverterTempC',
  number
>;

/** The reading that an incident drives, and the value at which it settles. */
const INCIDENT_TARGETS: Partial<Record<Incident['type'], [keyof AnalogReadings, number]>> = {
  high_temp: ['tempC', 104],
  low_air: ['pressureBar', 5.4],
  overcurrent: ['currentFraction', 1.3],
  overload: ['currentFraction', 1.14],
  low_freq: ['freqHz', 19],
  inverter_overheat: ['inverterTempC', 85],
};

function computeWave(time: number, periodMs: number, phase = 0): number {
  return Math.cos((2 * Math.PI * time) / periodMs + phase);
}

/** Returns a pseudorandom value from -1 to 1. */
function computeNoise(time: number, seed: number): number {
  return (Math.sin(time / SECOND_MS + seed * 101) * 10_000) % 1;
}

/** Returns the plant's air demand as a fraction of the machine's capacity. */
function computeDemand({ index }: SimulatedDevice, time: number): number {
  const localTime = time - new Date(time).getTimezoneOffset() * MINUTE_MS;
  return (
    0.54 +
    0.03 * (index % 5) +
    0.17 * computeWave(localTime - PEAK_DEMAND_HOUR * HOUR_MS, DAY_MS) +
    0.05 * computeWave(time, 7 * DAY_MS, index) +
    0.02 * computeWave(time, 5.3 * HOUR_MS, index)
  );
}

function computeNormalReadings(device: SimulatedDevice, time: number): AnalogReadings {
  const demand = computeDemand(device, time);
  const cycleMs = (151 + 10 * (device.index % 7)) * SECOND_MS;
  const cycle = computeWave(time, cycleMs);
  const noise = computeNoise(time, device.index);
  const tempC = 70 + 22 * demand + 0.5 * cycle + 0.15 * noise;
  const inverterTempC = 38 + 26 * demand + 0.2 * noise;

  // A variable-speed machine follows the demand and holds the pressure nearly constant.
  if (device.model.isNewSeries) {
    const load = demand + 0.02 * cycle + 0.004 * noise;
    return {
      pressureBar: 7.6 - 0.7 * demand - 0.05 * cycle + 0.01 * noise,
      currentFraction: 0.25 + 0.72 * load,
      freqHz: 24 + 28 * load,
      tempC,
      inverterTempC,
    };
  }

  // A fixed-speed machine loads at 6.9 bar and unloads at 7.7 bar.
  const cycleFraction = (time % cycleMs) / cycleMs;
  const isLoaded = cycleFraction < demand;
  const pressureFraction = isLoaded ? cycleFraction / demand : (1 - cycleFraction) / (1 - demand);
  return {
    pressureBar: 6.9 + 0.8 * pressureFraction + 0.01 * noise,
    currentFraction: (isLoaded ? 0.88 + 0.07 * pressureFraction : 0.36) + 0.005 * noise,
    freqHz: 50,
    tempC,
    inverterTempC,
  };
}

/** A fault stops the motor, after which the machine vents and cools down. */
function computeStoppedReadings(readings: AnalogReadings, elapsedMs: number): AnalogReadings {
  const heatFraction = Math.exp(-elapsedMs / COOLING_TIME_CONSTANT_MS);
  return {
    pressureBar: readings.pressureBar * Math.exp(-elapsedMs / VENTING_TIME_CONSTANT_MS),
    currentFraction: 0,
    freqHz: 0,
    tempC: ROOM_TEMP_C + (readings.tempC - ROOM_TEMP_C) * heatFraction,
    inverterTempC: ROOM_TEMP_C + (readings.inverterTempC - ROOM_TEMP_C) * heatFraction,
  };
}

export function computeReadings(
  device: SimulatedDevice,
  time: number,
  originTime: number,
): AnalogReadings {
  const readings = computeNormalReadings(device, time);
  const incident = findIncident(device, time - originTime);
  if (!incident) return readings;

  const elapsedMs = time - originTime - incident.startOffset;
  if (incident.type === 'fault') return computeStoppedReadings(readings, elapsedMs);

  const target = INCIDENT_TARGETS[incident.type];
  if (!target) return readings;

  const [key, targetValue] = target;
  const rampMs = Math.min(elapsedMs, incident.durationMs - elapsedMs, INCIDENT_RAMP_MS);
  const severity = (1 - computeWave(rampMs, 2 * INCIDENT_RAMP_MS)) / 2;
  const ripple = 0.005 * computeWave(time, 97 * SECOND_MS) + 0.002 * computeNoise(time, 0);
  return {
    ...readings,
    [key]: readings[key] * (1 - severity) + targetValue * (1 + ripple) * severity,
  };
}

export function computeRunHours(
  { index }: SimulatedDevice,
  time: number,
  originTime: number,
): number {
  // Lower serial numbers are older machines.
  return 12_480 - 97 * index + (time - originTime) / HOUR_MS;
}

function roundTo(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

export function computeSample(device: SimulatedDevice, time: number, originTime: number): Sample {
  const readings = computeReadings(device, time, originTime);
  const incident = findIncident(device, time - originTime);
  return {
    serialNo: device.serialNo,
    ts: new Date(time).toISOString(),
    pressureBar: roundTo(readings.pressureBar, 2),
    tempC: roundTo(readings.tempC, 1),
    currentA: roundTo(readings.currentFraction * device.model.ratedCurrentA, 1),
    freqHz: roundTo(readings.freqHz, 1),
    runHours: roundTo(computeRunHours(device, time, originTime), 1),
    inverterTempC: device.model.isNewSeries ? roundTo(readings.inverterTempC, 1) : undefined,
    isAirFilterBlocked: incident?.type === 'filter_block',
    faultCode: incident?.type === 'fault' ? incident.faultCode : null,
  };
}
