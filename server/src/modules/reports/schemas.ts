import { z } from 'zod';
import {
  buildTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { answersSchema } from './answers.ts';
import { prefillSourceSchema } from './template-schemas.ts';

export const SIGNATURE_CANVAS = { width: 600, height: 300 };
const MAX_SIGNATURE_POINT_COUNT = 4000;

const signaturePointSchema = z.object({
  x: z.number().min(0).max(SIGNATURE_CANVAS.width),
  y: z.number().min(0).max(SIGNATURE_CANVAS.height),
});

const signatureSchema = z
  .object({
    signerName: buildTextSchema(1, 80),
    strokes: z
      .array(z.array(signaturePointSchema).min(1))
      .min(1)
      .refine(
        (strokes) => strokes.flat().length <= MAX_SIGNATURE_POINT_COUNT,
        `Expected at most ${MAX_SIGNATURE_POINT_COUNT} points`,
      )
      .describe(`Pen strokes from the top left corner; up to ${MAX_SIGNATURE_POINT_COUNT} points.`),
  })
  .meta({ id: 'Signature' });
export type Signature = z.infer<typeof signatureSchema>;

export const submissionSchema = z
  .object({
    deviceId: idSchema,
    answers: answersSchema,
    submittedAt: timestampSchema.describe("With the phone's UTC offset, which sets the date."),
    signature: z.union([signatureSchema, z.null()]).optional(),
  })
  .meta({ id: 'ReportSubmission' });
export type ReportSubmission = z.infer<typeof submissionSchema>;

const valueEstimateSchema = z
  .object({
    annualEnergyKwh: z.number(),
    annualSavingKwh: z.number(),
    annualSaving: z.number(),
    paybackMonths: z.number().optional().describe('Omitted unless annualSaving is positive.'),
  })
  .meta({ id: 'ValueEstimate' });
export type ValueEstimate = z.infer<typeof valueEstimateSchema>;

export const reportSummarySchema = z
  .object({
    id: idSchema,
    deviceId: idSchema,
    serialNo: z.string(),
    customerId: idSchema.nullable(),
    companyName: z.string().nullable(),
    authorId: idSchema,
    authorName: z.string(),
    status: z.literal('submitted'),
    overallCondition: z.string(),
    submittedAt: timestampSchema,
    submitDate: dateSchema.describe("The phone's local date at submittedAt."),
    pdfPath: z.string(),
  })
  .meta({ id: 'ReportSummary' });
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportSchema = z
  .object({
    ...reportSummarySchema.shape,
    templateVersion: z.int(),
    answers: answersSchema,
    signerName: z.string().nullable(),
    estimate: valueEstimateSchema,
  })
  .meta({ id: 'MaintenanceReport' });
export type MaintenanceReport = z.infer<typeof reportSchema>;

export const reportListQuerySchema = pageQuerySchema.extend({ deviceId: idSchema.optional() });
export type ReportListQuery = z.infer<typeof reportListQuerySchema>;

export const prefillSchema = z
  .object({
    companyName: z.string().nullable().describe('The customer to which the values belong.'),
    values: z.array(
      z.object({
        key: z.string(),
        value: z.union([z.string(), z.number()]),
        source: prefillSourceSchema,
      }),
    ),
    telemetryAt: timestampSchema.nullable().describe('The time of the telemetry values, if any.'),
    previousAnswers: answersSchema.optional(),
  })
  .meta({ id: 'ReportPrefill' });
export type ReportPrefill = z.infer<typeof prefillSchema>;
