import { z } from 'zod';
import type { Page } from '../database/pagination.ts';
import { isPhoneNumber } from '../utils/phone.ts';
import { ValidationError } from './problems.ts';

// PostgreSQL's text and jsonb types cannot store these.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** Trimmed text of `minLength` to `maxLength` characters. */
export function buildTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'Must not contain NUL characters or unpaired surrogates',
    );
}

export function buildPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

const isInSupportedYears = (value: string): boolean => value >= '1970' && value < '2200';
const SUPPORTED_YEARS_MESSAGE = 'Expected a year from 1970 to 2199';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso.date().refine(isInSupportedYears, SUPPORTED_YEARS_MESSAGE);
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isInSupportedYears, SUPPORTED_YEARS_MESSAGE);
export const phoneSchema = buildTextSchema(1, 40).refine(
  isPhoneNumber,
  'Expected a phone number of 7 to 15 digits',
);
export const searchTextSchema = buildTextSchema(0, 200).optional();

export const pageQuerySchema = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Problem' });

const MAX_REPORTED_ERROR_COUNT = 100;

/** Parses `input`, or throws a ValidationError that lists the invalid paths. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ERROR_COUNT);
  throw new ValidationError(issues.map(({ path, message }) => ({ path: path.join('.'), message })));
}
