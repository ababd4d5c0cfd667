import type { AlertType } from '../alerts/schemas.ts';
import type { DeviceModel } from '../models/schemas.ts';

export type ModelLimits = Pick<
  DeviceModel,
  'ratedCurrentA' | 'minPressureBar' | 'minFreqHz' | 'highTempC'
>;

export type Condition = {
  operator: '>=' | '<=' | '<';
  getThreshold: (limit: number) => number;
  durationSeconds: number;
  /** Overrides the comparison while the motor is stopped. */
  resultWhenStopped?: boolean;
};

export type AlertRule = {
  type: AlertType;
  /** A boolean input compares as 0 or 1. */
  input: 'pressureBar' | 'tempC' | 'currentA' | 'freqHz' | 'inverterTempC' | 'isAirFilterBlocked';
  /** The rule does not run if this returns null. */
  getLimit: (limits: ModelLimits) => number | null;
  raise: Condition;
  clear: Condition;
};

/** The timed rules. The `fault` rule has no threshold or timer; see `alert-evaluator.ts`. */
export const ALERT_RULES: AlertRule[] = [
  {
    type: 'high_temp',
    input: 'tempC',
    getLimit: (limits) => limits.highTempC,
    raise: { operator: '>=', getThreshold: (limit) => limit, durationSeconds: 10 },
    clear: { operator: '<=', getThreshold: (limit) => limit - 5, durationSeconds: 60 },
  },
  {
    type: 'low_air',
    input: 'pressureBar',
    getLimit: (limits) => limits.minPressureBar,
    raise: {
      operator: '<',
      getThreshold: (limit) => limit,
      durationSeconds: 300,
      resultWhenStopped: false,
    },
    clear: { operator: '>=', getThreshold: (limit) => limit + 0.3, durationSeconds: 60 },
  },
  {
    type: 'overcurrent',
    input: 'currentA',
    getLimit: (limits) => limits.ratedCurrentA,
    raise: { operator: '>=', getThreshold: (limit) => limit * 1.2, durationSeconds: 10 },
    clear: { operator: '<=', getThreshold: (limit) => limit * 1.05, durationSeconds: 60 },
  },
  {
    type: 'overload',
    input: 'currentA',
    getLimit: (limits) => limits.ratedCurrentA,
    raise: { operator: '>=', getThreshold: (limit) => limit * 1.1, durationSeconds: 300 },
    clear: { operator: '<=', getThreshold: (limit) => limit, durationSeconds: 300 },
  },
  {
    type: 'low_freq',
    input: 'freqHz',
    getLimit: (limits) => limits.minFreqHz,
    raise: {
      operator: '<',
      getThreshold: (limit) => limit * 0.9,
      durationSeconds: 60,
      resultWhenStopped: false,
    },
    clear: {
      operator: '>=',
      getThreshold: (limit) => limit,
      durationSeconds: 60,
      resultWhenStopped: true,
    },
  },
  {
    type: 'inverter_overheat',
    input: 'inverterTempC',
    getLimit: () => 80,
    raise: { operator: '>=', getThreshold: (limit) => limit, durationSeconds: 30 },
    clear: { operator: '<=', getThreshold: (limit) => limit - 5, durationSeconds: 60 },
  },
  {
    type: 'filter_block',
    input: 'isAirFilterBlocked',
    getLimit: () => 1,
    raise: { operator: '>=', getThreshold: (limit) => limit, durationSeconds: 60 },
    clear: { operator: '<', getThreshold: (limit) => limit, durationSeconds: 60 },
  },
];
