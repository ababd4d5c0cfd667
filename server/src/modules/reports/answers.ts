import { z } from 'zod';
import { buildTextSchema, phoneSchema } from '../../http/schemas.ts';
import type { ReportItem } from './template-schemas.ts';
import { REPORT_ITEMS } from './template.ts';

export type Answer = string | number | null;
export type ReportAnswers = Record<string, Answer>;

/** Accepts the values of `item` other than null. */
export function buildValueSchema(item: ReportItem): z.ZodType<string | number> {
  switch (item.kind) {
    case 'text':
    case 'paragraph':
      return buildTextSchema(item.minLength, item.maxLength);
    case 'phone':
      return phoneSchema;
    case 'number':
      return (item.isInteger ? z.int() : z.number()).min(item.min).max(item.max);
    case 'choice':
      return z.enum(item.options.map((option) => option.value));
  }
}

function buildAnswerSchema(item: ReportItem): z.ZodType<Answer> {
  const schema = buildValueSchema(item);
  return item.isNullable ? schema.nullable() : schema;
}

export const answersSchema = z
  .strictObject(Object.fromEntries(REPORT_ITEMS.map((item) => [item.key, buildAnswerSchema(item)])))
  .meta({ id: 'ReportAnswers' });

/** Returns the answer to a required number item. */
export function getNumberAnswer(answers: ReportAnswers, key: string): number {
  const answer = answers[key];
  if (typeof answer !== 'number') throw new TypeError(`answers.${key} is not a number`);
  return answer;
}
