import * as Yup from 'yup';
import { buildNumberInputSchema, formatNumber } from './numbers';

const MAX_POWER_KW = 100_000;
const MAX_ANNUAL_HOURS = 366 * 24;
const MAX_TARIFF = 10_000;

function buildPositiveSchema(missingMessage: string, maxValue: number): Yup.NumberSchema<number> {
  return buildNumberInputSchema()
    .required(missingMessage)
    .moreThan(0, 'Must be more than 0')
    .max(maxValue, `Must be ${maxValue} or less`);
}

export const savingsSchema = Yup.object({
  oldPowerKw: buildPositiveSchema('Enter the old power', MAX_POWER_KW),
  newPowerKw: buildPositiveSchema('Enter the new power', MAX_POWER_KW).when('oldPowerKw', {
    is: (oldPowerKw: number) => oldPowerKw > 0,
    then: (schema) => schema.lessThan(Yup.ref('oldPowerKw'), 'Must be below the old power'),
  }),
  annualHours: buildPositiveSchema('Enter the hours', MAX_ANNUAL_HOURS),
  tariffPerKwh: buildPositiveSchema('Enter the price', MAX_TARIFF),
});

type SavingsInputs = Yup.InferType<typeof savingsSchema>;
export type SavingsFormValues = Record<keyof SavingsInputs, string>;

type Savings = SavingsInputs & {
  oldEnergyKwh: number;
  newEnergyKwh: number;
  savedEnergyKwh: number;
  savedPercent: number;
  annualSaving: number;
};

/** Returns null unless every value is valid. */
export function calculateSavings(values: SavingsFormValues): Savings | null {
  if (!savingsSchema.isValidSync(values)) return null;

  const inputs = savingsSchema.cast(values);
  const savedPowerKw = inputs.oldPowerKw - inputs.newPowerKw;
  const savedEnergyKwh = savedPowerKw * inputs.annualHours;
  return {
    ...inputs,
    oldEnergyKwh: inputs.oldPowerKw * inputs.annualHours,
    newEnergyKwh: inputs.newPowerKw * inputs.annualHours,
    savedEnergyKwh,
    savedPercent: (100 * savedPowerKw) / inputs.oldPowerKw,
    annualSaving: savedEnergyKwh * inputs.tariffPerKwh,
  };
}

/** "64,000" or "1,234.50" */
export function formatSaving(amount: number): string {
  return formatNumber(amount, 2).replace(/\.00$/, '');
}

/** The result with its inputs, as a message for the customer. */
export function describeSavings(savings: Savings): string {
  return [
    `Estimated annual saving: ${formatSaving(savings.annualSaving)}`,
    `Energy saved: ${formatNumber(savings.savedEnergyKwh)} kWh a year (${formatNumber(savings.savedPercent, 1)}%)`,
    `Power: from ${savings.oldPowerKw} kW to ${savings.newPowerKw} kW`,
    `Based on ${savings.annualHours} running hours a year at ${savings.tariffPerKwh} per kWh.`,
  ].join('\n');
}
