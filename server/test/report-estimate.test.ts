import { expect, it } from 'vitest';
import { estimateValue } from '../src/modules/reports/estimate.ts';
import { buildAnswers } from './support/reports.ts';

const WITHOUT_LEAK_RATE = { leakRateAfterPercent: null };

it('gives the documented saving and payback', () => {
  expect(estimateValue(buildAnswers())).toMatchObject({
    annualSaving: 33_805.8,
    paybackMonths: 2.13,
  });
});

it('counts a pair with a null as 0', () => {
  expect(estimateValue(buildAnswers(WITHOUT_LEAK_RATE)).annualSavingKwh).toBe(27_720);
});

it.each([
  [16, 90_000],
  [1, -90_000],
])(
  'clamps the pressure saving from a setting of %d bar',
  (pressureSetpointBeforeBar, expectedKwh) => {
    const answers = buildAnswers({ ...WITHOUT_LEAK_RATE, pressureSetpointBeforeBar });

    expect(estimateValue(answers).annualSavingKwh).toBe(expectedKwh);
  },
);

it('limits the saving to half of the annual energy', () => {
  const answers = buildAnswers({ leakRateBeforePercent: 100, leakRateAfterPercent: 0 });

  expect(estimateValue(answers).annualSavingKwh).toBe(180_000);
});

it('omits the payback when the pressure changes cancel out', () => {
  const answers = buildAnswers({ ...WITHOUT_LEAK_RATE, pressureSetpointAfterBar: 8.1 });

  expect(estimateValue(answers).paybackMonths).toBeUndefined();
});
