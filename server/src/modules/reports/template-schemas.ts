import { z } from 'zod';

export const prefillSourceSchema = z
  .enum(['previous', 'model', 'customer', 'telemetry', 'derived'])
  .meta({ id: 'PrefillSource' });
export type PrefillSource = z.infer<typeof prefillSourceSchema>;

const prefillRuleSchema = z.object({
  source: prefillSourceSchema,
  key: z.string().optional().describe("The key in the source. Defaults to the item's key."),
  offset: z.number().optional().describe('Added to the value of the source.'),
});

const baseItemSchema = z.object({
  key: z.string(),
  label: z.string(),
  unit: z.string().optional(),
  isNullable: z.boolean().optional().describe('Allows null, which means "Not measured".'),
  prefill: z.array(prefillRuleSchema).optional().describe('The first rule with a value applies.'),
});

const textItemSchema = baseItemSchema
  .extend({
    kind: z.enum(['text', 'paragraph', 'phone']),
    minLength: z.int(),
    maxLength: z.int(),
  })
  .meta({ id: 'ReportTextItem' });

const numberItemSchema = baseItemSchema
  .extend({
    kind: z.literal('number'),
    min: z.number(),
    max: z.number(),
    isInteger: z.boolean().optional(),
    typical: z
      .object({ min: z.number(), max: z.number() })
      .optional()
      .describe('A value outside this range is valid, and gets a warning.'),
    typicalRelation: z
      .object({ operator: z.enum(['above', 'at_most']), key: z.string() })
      .optional()
      .describe('A value without this relation to another answer is valid, and gets a warning.'),
  })
  .meta({ id: 'ReportNumberItem' });
export type NumberItem = z.infer<typeof numberItemSchema>;

const choiceItemSchema = baseItemSchema
  .extend({
    kind: z.literal('choice'),
    options: z.array(z.object({ value: z.string(), label: z.string() })),
  })
  .meta({ id: 'ReportChoiceItem' });
export type ChoiceItem = z.infer<typeof choiceItemSchema>;

const itemSchema = z
  .union([textItemSchema, numberItemSchema, choiceItemSchema])
  .meta({ id: 'ReportItem' });
export type ReportItem = z.infer<typeof itemSchema>;

const sectionSchema = z
  .object({ title: z.string(), shortTitle: z.string(), items: z.array(itemSchema) })
  .meta({ id: 'ReportSection' });
export type ReportSection = z.infer<typeof sectionSchema>;

export const templateSchema = z
  .object({ version: z.int(), sections: z.array(sectionSchema) })
  .meta({ id: 'ReportTemplate' });
export type ReportTemplate = z.infer<typeof templateSchema>;
