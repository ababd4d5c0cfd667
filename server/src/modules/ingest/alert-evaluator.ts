import type { AlertType } from '../alerts/schemas.ts';
import { ALERT_RULES, type AlertRule, type Condition, type ModelLimits } from './alert-rules.ts';
import { type Measurement, NO_FAULT } from './measurements.ts';

const MAX_TIMER_GAP_MS = 2 * 60 * 1000;
const MIN_RUNNING_CURRENT_A = 1;

/** The first and the latest sample of an uninterrupted run that meets a condition. */
type Timer = { startTime: number; lastTime: number };

/** The timer runs on the clear condition if `isActive`, and on the raise condition otherwise. */
type RuleState = { isActive: boolean; timer?: Timer };

/** Stored as JSON in `device_state`. A rule without an alert or a timer has no entry. */
export type AlertState = Partial<Record<AlertType, RuleState>> & { activeFaultCode?: string };

export type AlertTransition = {
  action: 'raise' | 'clear';
  type: AlertType;
  time: number;
  faultCode?: string;
  measuredValue?: number;
  limitValue?: number;
};

type RuleInput = {
  measurement: Measurement;
  /** The live motor current, which may come from an earlier sample. */
  liveCurrentA: number | null;
  limits: ModelLimits;
};

/** Removes the floating-point error that puts 110% of 100 above 110. */
function computeThreshold(condition: Condition, limit: number): number {
  return Math.round(condition.getThreshold(limit) * 1e6) / 1e6;
}

function compareValue(value: number, condition: Condition, limit: number): boolean {
  const threshold = computeThreshold(condition, limit);
  switch (condition.operator) {
    case '>=':
      return value >= threshold;
    case '<=':
      return value <= threshold;
    case '<':
      return value < threshold;
  }
}

/** Returns null if the sample lacks the inputs that decide the condition. */
function testCondition(
  rule: AlertRule,
  condition: Condition,
  limit: number,
  { measurement, liveCurrentA }: RuleInput,
): boolean | null {
  const value = measurement[rule.input];
  if (value === null && measurement.currentA === null) return null;

  const { resultWhenStopped } = condition;
  const isStopped = liveCurrentA !== null && liveCurrentA < MIN_RUNNING_CURRENT_A;
  if (isStopped && resultWhenStopped !== undefined) return resultWhenStopped;

  const requiresRunning = resultWhenStopped === false;
  if (value === null || (requiresRunning && liveCurrentA === null)) return null;
  return compareValue(Number(value), condition, limit);
}

function advanceTimer(timer: Timer | undefined, time: number): Timer {
  const isContinuous = timer && time >= timer.lastTime && time - timer.lastTime <= MAX_TIMER_GAP_MS;
  return { startTime: isContinuous ? timer.startTime : time, lastTime: time };
}

function evaluateRule(
  rule: AlertRule,
  state: RuleState | undefined,
  input: RuleInput,
): { state: RuleState | undefined; transition?: AlertTransition } {
  const limit = rule.getLimit(input.limits);
  if (limit === null) return { state };

  const isActive = state?.isActive ?? false;
  const condition = isActive ? rule.clear : rule.raise;
  const isMet = testCondition(rule, condition, limit, input);
  if (isMet === null) return { state };
  if (!isMet) return { state: isActive ? { isActive } : undefined };

  const { type } = rule;
  const { time, [rule.input]: value } = input.measurement;
  const timer = advanceTimer(state?.timer, time);
  if (time - timer.startTime < condition.durationSeconds * 1000) {
    return { state: { isActive, timer } };
  }
  if (isActive) return { state: undefined, transition: { action: 'clear', type, time } };

  const cause = typeof value === 'number' && {
    measuredValue: value,
    limitValue: computeThreshold(condition, limit),
  };
  return { state: { isActive: true }, transition: { action: 'raise', type, time, ...cause } };
}

/** Applies one sample to all rules. Samples of a device must be passed in timestamp order. */
export function evaluateAlertRules(
  previousState: AlertState,
  input: RuleInput,
): { state: AlertState; transitions: AlertTransition[] } {
  let state = previousState;
  const transitions: AlertTransition[] = [];

  for (const rule of ALERT_RULES) {
    const result = evaluateRule(rule, state[rule.type], input);
    if (result.state !== state[rule.type]) state = { ...state, [rule.type]: result.state };
    if (result.transition) transitions.push(result.transition);
  }

  const { time, faultCode } = input.measurement;
  const { activeFaultCode = NO_FAULT } = state;
  if (faultCode !== null && faultCode !== activeFaultCode) {
    if (activeFaultCode !== NO_FAULT) {
      transitions.push({ action: 'clear', type: 'fault', time, faultCode: activeFaultCode });
    }
    if (faultCode !== NO_FAULT)
      transitions.push({ action: 'raise', type: 'fault', time, faultCode });
    state = { ...state, activeFaultCode: faultCode === NO_FAULT ? undefined : faultCode };
  }
  return { state, transitions };
}
