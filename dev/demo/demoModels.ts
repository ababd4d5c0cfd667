import type { DeviceModel } from '../../src/types/api';

export type DemoModel = DeviceModel & {
  ratedPowerKw: number;
  ratedCurrentA: number;
  isNewSeries: boolean;
};

// A three-phase 400 V motor draws about 1.85 A per kW; a screw delivers about 0.165 m³/min per kW.
const CURRENT_A_PER_KW = 1.85;
const FLOW_M3_PER_MIN_PER_KW = 0.165;

/** PM is the new, inverter-driven permanent-magnet series; FS is the fixed-speed series. */
function buildModel(series: 'PM' | 'FS', ratedPowerKw: number): DemoModel {
  return {
    model: `${series}-${ratedPowerKw}`,
    isNewSeries: series === 'PM',
    ratedPowerKw,
    ratedPressureBar: 8,
    ratedFlowM3PerMin: Number((ratedPowerKw * FLOW_M3_PER_MIN_PER_KW).toFixed(1)),
    ratedCurrentA: Math.round(ratedPowerKw * CURRENT_A_PER_KW),
    minPressureBar: 6,
    minFreqHz: series === 'PM' ? 25 : null,
    highTempC: 100,
  };
}

export const DEMO_MODELS: DemoModel[] = [
  ...[75, 37, 55, 110, 22].map((ratedPowerKw) => buildModel('PM', ratedPowerKw)),
  ...[55, 37, 75].map((ratedPowerKw) => buildModel('FS', ratedPowerKw)),
];
