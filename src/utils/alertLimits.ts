import type { AlertType, DeviceModel } from '../types/api';
import { ALERT_TYPES } from './alertTypes';
import type { Metric } from './metrics';

const OVERLOAD_FACTOR = 1.1;
const OVERCURRENT_FACTOR = 1.2;
const LOW_FREQUENCY_FACTOR = 0.9;

/** `value` is null if the model lacks the rating, in which case the server skips the rule. */
type AlertLimit = { type: AlertType; direction: 'from' | 'below'; value: number | null };

function scaleRating(rating: number | null, factor: number): number | null {
  return rating === null ? null : rating * factor;
}

/** Lists the readings at which the server's model-dependent rules raise an alert. */
export function listAlertLimits(model: DeviceModel): AlertLimit[] {
  const { highTempC, minPressureBar, ratedCurrentA, minFreqHz } = model;
  return [
    { type: 'high_temp', direction: 'from', value: highTempC },
    { type: 'low_air', direction: 'below', value: minPressureBar },
    { type: 'overload', direction: 'from', value: scaleRating(ratedCurrentA, OVERLOAD_FACTOR) },
    {
      type: 'overcurrent',
      direction: 'from',
      value: scaleRating(ratedCurrentA, OVERCURRENT_FACTOR),
    },
    { type: 'low_freq', direction: 'below', value: scaleRating(minFreqHz, LOW_FREQUENCY_FACTOR) },
  ];
}

/** Returns the limit to draw for `metric`. For current this is overload, the lower of its two. */
export function getMetricLimit(model: DeviceModel | undefined, metric: Metric): number | null {
  if (!model) return null;
  return (
    listAlertLimits(model).find(({ type }) => ALERT_TYPES[type].metric === metric)?.value ?? null
  );
}
