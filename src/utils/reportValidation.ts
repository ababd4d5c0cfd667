import * as Yup from 'yup';
import type { ReportItem, ReportNumberItem, ReportSection, ReportTemplate } from '../types/api';
import { buildNumberInputSchema, formatNumber, parseNumberInput } from './numbers';
import { isPhoneNumber } from './phone';
import {
  type Answer,
  type AnswerRecord,
  formatAnswer,
  listItems,
  type ReportField,
  type ReportFields,
} from './reportFields';

type Validation = { answer: Answer; error?: undefined } | { answer?: undefined; error: string };

type WarningContext = {
  template: ReportTemplate;
  fields: ReportFields;
  previousAnswers: AnswerRecord;
};

function isOptional(item: ReportItem): boolean {
  return 'minLength' in item && item.minLength === 0;
}

function getRequiredMessage(item: ReportItem): string {
  const action = item.kind === 'choice' ? 'Choose one' : 'Fill this in';
  return item.isNullable ? `${action}, or tick Not measured` : action;
}

function buildItemSchema(item: ReportItem): Yup.Schema<string | number> {
  switch (item.kind) {
    case 'number': {
      const schema = buildNumberInputSchema()
        .defined()
        .min(item.min, `Enter ${formatNumber(item.min)} or more`)
        .max(item.max, `Enter ${formatNumber(item.max)} or less`);
      return item.isInteger ? schema.integer('Enter a whole number') : schema;
    }
    case 'choice':
      return Yup.string()
        .defined()
        .oneOf(
          item.options.map(({ value }) => value),
          getRequiredMessage(item),
        );
    default: {
      const schema = Yup.string()
        .defined()
        .trim()
        .max(item.maxLength, `Keep this to ${formatNumber(item.maxLength)} characters`);
      return item.kind === 'phone'
        ? schema.test('phone', 'Enter 7 to 15 digits', isPhoneNumber)
        : schema;
    }
  }
}

function validateInput(item: ReportItem, input: string): Validation {
  try {
    return { answer: buildItemSchema(item).validateSync(input) };
  } catch (error) {
    if (Yup.ValidationError.isError(error)) return { error: error.message };
    throw error;
  }
}

// Fields are immutable, so a keystroke runs one schema although the progress depends on all 46.
const validationsByField = new WeakMap<ReportField, Validation>();

export function validateField(item: ReportItem, field: ReportField | undefined): Validation {
  if (field?.isRejected) return { error: "The server didn't accept this answer" };
  if (field?.input === null && item.isNullable) return { answer: null };
  if (!field?.input?.trim())
    return isOptional(item) ? { answer: '' } : { error: getRequiredMessage(item) };

  const validation = validationsByField.get(field) ?? validateInput(item, field.input);
  validationsByField.set(field, validation);
  return validation;
}

export function listInvalidItems(template: ReportTemplate, fields: ReportFields): ReportItem[] {
  return listItems(template).filter((item) => validateField(item, fields[item.key]).error);
}

/** Returns the valid answers in the order of `template`. */
export function collectAnswers(template: ReportTemplate, fields: ReportFields): AnswerRecord {
  const answers: AnswerRecord = {};
  for (const item of listItems(template)) {
    const { answer } = validateField(item, fields[item.key]);
    if (answer !== undefined) answers[item.key] = answer;
  }
  return answers;
}

/** Counts the valid answers. An empty optional item counts once the rest of its section is valid. */
export function countSectionAnswers({ items }: ReportSection, fields: ReportFields): number {
  const answers = items
    .map((item) => validateField(item, fields[item.key]).answer)
    .filter((answer) => answer !== undefined);
  return answers.length === items.length
    ? items.length
    : answers.filter((answer) => answer !== '').length;
}

export function countAnswers(template: ReportTemplate, fields: ReportFields): number {
  return template.sections.reduce((sum, section) => sum + countSectionAnswers(section, fields), 0);
}

/** "31 of 46 answered" */
export function describeProgress(template: ReportTemplate, fields: ReportFields): string {
  return `${countAnswers(template, fields)} of ${listItems(template).length} answered`;
}

function describeRangeDeviation({ typical }: ReportNumberItem, value: number): string | undefined {
  if (typical && value < typical.min) return 'Below the usual range';
  if (typical && value > typical.max) return 'Above the usual range';
  return undefined;
}

function describeRelationDeviation(
  { typicalRelation }: ReportNumberItem,
  value: number,
  { template, fields }: WarningContext,
): string | undefined {
  if (!typicalRelation) return undefined;

  const { key, operator } = typicalRelation;
  const other = parseNumberInput(fields[key]?.input ?? '');
  const otherLabel = listItems(template)
    .find((item) => item.key === key)
    ?.label.toLowerCase();
  if (other.kind !== 'number') return undefined;
  if (operator === 'at_most' && value > other.value) return `More than the ${otherLabel}`;
  if (operator === 'above' && value <= other.value) return `Not above the ${otherLabel}`;
  return undefined;
}

/** Describes a valid value that is unusual: "Above the usual range. Last visit: 84 °C". */
export function getWarning(item: ReportItem, context: WarningContext): string | undefined {
  const { answer } = validateField(item, context.fields[item.key]);
  if (item.kind !== 'number' || typeof answer !== 'number') return undefined;

  const deviation =
    describeRangeDeviation(item, answer) ?? describeRelationDeviation(item, answer, context);
  const previousAnswer = context.previousAnswers[item.key];
  if (deviation === undefined || typeof previousAnswer !== 'number') return deviation;
  return `${deviation}. Last visit: ${formatAnswer(item, previousAnswer)}`;
}
