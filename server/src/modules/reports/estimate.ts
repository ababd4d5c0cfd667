import { getNumberAnswer, type ReportAnswers } from './answers.ts';
import type { ValueEstimate } from './schemas.ts';

/** The US Department of Energy's rule of thumb for the power that one bar of pressure costs. */
export const POWER_FRACTION_PER_BAR = 0.07;
export const MAX_PRESSURE_SAVING_FRACTION = 0.25;
/** Less than 1, because an unloaded compressor still draws power. */
export const LEAK_SAVING_FACTOR = 0.7;
export const MAX_SAVING_FRACTION = 0.5;

/** Returns before − after, or 0 if either was not measured. */
function getReduction(answers: ReportAnswers, beforeKey: string, afterKey: string): number {
  if (answers[beforeKey] === null || answers[afterKey] === null) return 0;
  return getNumberAnswer(answers, beforeKey) - getNumberAnswer(answers, afterKey);
}

function getPressureSavingFraction(answers: ReportAnswers): number {
  const reductionBar =
    getReduction(answers, 'separatorPressureDropBeforeBar', 'separatorPressureDropAfterBar') +
    getReduction(answers, 'pressureSetpointBeforeBar', 'pressureSetpointAfterBar');
  const fraction = POWER_FRACTION_PER_BAR * reductionBar;
  return Math.max(-MAX_PRESSURE_SAVING_FRACTION, Math.min(MAX_PRESSURE_SAVING_FRACTION, fraction));
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

export function estimateValue(answers: ReportAnswers): ValueEstimate {
  const fullLoadKwh =
    getNumberAnswer(answers, 'ratedPowerKw') * getNumberAnswer(answers, 'annualRunHours');
  const annualEnergyKwh = (fullLoadKwh * getNumberAnswer(answers, 'averagePowerPercent')) / 100;
  const pressureFraction = getPressureSavingFraction(answers);
  const leakFraction = getReduction(answers, 'leakRateBeforePercent', 'leakRateAfterPercent') / 100;
  const leakSavingKwh = fullLoadKwh * leakFraction * LEAK_SAVING_FACTOR * (1 - pressureFraction);
  const annualSavingKwh = Math.min(
    annualEnergyKwh * pressureFraction + leakSavingKwh,
    annualEnergyKwh * MAX_SAVING_FRACTION,
  );

  // Rounded first, so that floating-point residue does not count as a positive saving.
  const annualSaving = roundToHundredths(
    annualSavingKwh * getNumberAnswer(answers, 'tariffPerKwh'),
  );
  const paybackMonths = (12 * getNumberAnswer(answers, 'serviceCost')) / annualSaving;
  return {
    annualEnergyKwh: roundToHundredths(annualEnergyKwh),
    annualSavingKwh: roundToHundredths(annualSavingKwh),
    annualSaving,
    paybackMonths: annualSaving > 0 ? roundToHundredths(paybackMonths) : undefined,
  };
}
