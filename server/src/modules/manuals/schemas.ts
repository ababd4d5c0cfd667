import { z } from 'zod';
import { buildTextSchema } from '../../http/schemas.ts';
import { modelNameSchema } from '../models/schemas.ts';

export const MAX_MANUAL_MEGABYTES = 100;
export const MAX_MANUAL_BYTES = MAX_MANUAL_MEGABYTES * 1024 * 1024;

export const newManualSchema = z.object({ model: modelNameSchema, title: buildTextSchema(1, 120) });
export type NewManual = z.infer<typeof newManualSchema>;

export const manualSchema = z
  .object({
    id: z.uuid(),
    model: z.string(),
    title: z.string(),
    path: z.string(),
    sizeBytes: z.int(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Manual' });
export type Manual = z.infer<typeof manualSchema>;
