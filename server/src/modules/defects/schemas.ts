import { z } from 'zod';
import {
  buildTextSchema,
  idSchema,
  pageQuerySchema,
  searchTextSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { mediaPathSchema, mediaSchema } from '../media/schemas.ts';

export const MAX_MEDIA_COUNTS = { photo: 9, video: 1 };

export const defectSchema = z
  .object({
    id: idSchema,
    deviceId: idSchema,
    serialNo: z.string(),
    model: z.string(),
    companyName: z.string().nullable(),
    authorId: idSchema,
    authorName: z.string(),
    description: z.string(),
    media: z.array(mediaSchema),
    status: z
      .enum(['pending_upload', 'uploaded'])
      .describe('A defect is pending_upload only on the phone that has not sent it yet'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Defect' });
export type Defect = z.infer<typeof defectSchema>;

export const newDefectSchema = z
  .object({
    id: idSchema,
    deviceId: idSchema,
    description: buildTextSchema(1, 2000),
    media: z
      .array(z.object({ path: mediaPathSchema }))
      .max(MAX_MEDIA_COUNTS.photo + MAX_MEDIA_COUNTS.video)
      .default([]),
    createdAt: timestampSchema
      .optional()
      .describe('When the defect was logged. An absent or future time becomes the arrival time'),
  })
  .meta({ id: 'NewDefect' });
export type NewDefect = z.infer<typeof newDefectSchema>;

export const defectCountQuerySchema = z.object({ deviceId: idSchema.optional() });
export type DefectCountQuery = z.infer<typeof defectCountQuerySchema>;

export const defectListQuerySchema = pageQuerySchema.extend({
  ...defectCountQuerySchema.shape,
  q: searchTextSchema,
});
export type DefectListQuery = z.infer<typeof defectListQuerySchema>;

export const defectCountsSchema = z.object({ total: z.int() }).meta({ id: 'DefectCounts' });
export type DefectCounts = z.infer<typeof defectCountsSchema>;
