import type { InverterParamBatch } from '../../src/types/api';
import { computeReadings, computeRunHours } from './compressorModel';
import type { SimulatedDevice } from './scenario';

const RATED_VOLTAGE_V = 400;
const RATED_FREQUENCY_HZ = 50;
const RATED_SPEED_RPM = 3000;

/** The F codes are settings, and the U codes are monitored values. */
export function computeInverterParams(
  device: SimulatedDevice,
  time: number,
  originTime: number,
): InverterParamBatch {
  const { ratedPowerKw, ratedCurrentA } = device.model;
  const readings = computeReadings(device, time, originTime);
  const speedFraction = readings.freqHz / RATED_FREQUENCY_HZ;

  const rows: [code: string, name: string, value: string, unit: string][] = [
    ['F0-01', 'Control mode', 'Sensorless vector', ''],
    ['F0-10', 'Maximum frequency', RATED_FREQUENCY_HZ.toFixed(2), 'Hz'],
    ['F0-14', 'Minimum frequency', '25.00', 'Hz'],
    ['F0-15', 'Carrier frequency', '4.0', 'kHz'],
    ['F0-17', 'Acceleration time', '20.0', 's'],
    ['F0-18', 'Deceleration time', '25.0', 's'],
    ['F1-01', 'Motor rated power', ratedPowerKw.toFixed(1), 'kW'],
    ['F1-02', 'Motor rated voltage', String(RATED_VOLTAGE_V), 'V'],
    ['F1-03', 'Motor rated current', ratedCurrentA.toFixed(1), 'A'],
    ['F1-05', 'Motor rated speed', String(RATED_SPEED_RPM), 'rpm'],
    ['FA-01', 'Pressure setpoint', '7.20', 'bar'],
    ['U0-00', 'Output frequency', readings.freqHz.toFixed(2), 'Hz'],
    ['U0-02', 'DC bus voltage', (562 - 22 * readings.currentFraction).toFixed(0), 'V'],
    ['U0-03', 'Output voltage', (RATED_VOLTAGE_V * speedFraction).toFixed(0), 'V'],
    ['U0-04', 'Output current', (ratedCurrentA * readings.currentFraction).toFixed(1), 'A'],
    ['U0-05', 'Output power', (ratedPowerKw * readings.currentFraction).toFixed(1), 'kW'],
    ['U0-14', 'Motor speed', (RATED_SPEED_RPM * speedFraction).toFixed(0), 'rpm'],
    ['U0-16', 'Pressure feedback', readings.pressureBar.toFixed(2), 'bar'],
    ['U0-26', 'Total running time', computeRunHours(device, time, originTime).toFixed(0), 'h'],
    ['U0-34', 'Heat sink temperature', readings.inverterTempC.toFixed(1), '°C'],
  ];
  return {
    serialNo: device.serialNo,
    params: rows.map(([code, name, value, unit]) => ({ code, name, value, unit })),
  };
}
