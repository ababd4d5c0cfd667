import { z } from 'zod';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;

export const importKindSchema = z
  .enum([
    'customers',
    'devices',
    'models',
    'stock',
    'service-orders',
    'fault-codes',
    'common-faults',
  ])
  .meta({ id: 'ImportKind' });
export type ImportKind = z.infer<typeof importKindSchema>;

function isEncodingLabel(label: string): boolean {
  try {
    new TextDecoder(label);
    return true;
  } catch {
    return false;
  }
}

export const formatOptionsSchema = z.object({
  encoding: z
    .string()
    .refine(isEncodingLabel, 'Expected an encoding such as windows-1252, gb18030 or utf-16le')
    .default('utf-8')
    .describe('Text encoding of a CSV file'),
  dateOrder: z
    .enum(['dmy', 'mdy', 'ymd'])
    .optional()
    .describe('Order of day, month and year in a date such as 03/04/23'),
  decimalSeparator: z
    .enum(['point', 'comma'])
    .optional()
    .describe('Decimal separator in a number such as 1,500'),
  sheet: z.string().optional().describe('Name of the sheet to read from an xlsx file'),
});
export type FormatOptions = z.infer<typeof formatOptionsSchema>;

export const importOptionsSchema = z.strictObject({
  ...formatOptionsSchema.shape,
  dryRun: z.stringbool().default(false).describe('Validate and count, but store nothing'),
  createCustomers: z
    .stringbool()
    .default(false)
    .describe('Create the unknown customers that devices or service orders name'),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importResultSchema = z
  .object({
    createdCount: z.int(),
    updatedCount: z.int().describe('Rows that matched a stored record, changed or not'),
    ignoredColumns: z.array(z.string()),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof importResultSchema>;
