import { z } from 'zod';
import { uploadedFileSchema } from '../../http/request-bodies.ts';
import { idSchema } from '../../http/schemas.ts';
import { MEDIA_PATH_PATTERN } from './paths.ts';

export const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;

const mediaKindSchema = z.enum(['photo', 'video']).meta({ id: 'MediaKind' });
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaPathSchema = z
  .string()
  .regex(MEDIA_PATH_PATTERN, 'Expected a path returned by POST /media');

export const mediaSchema = z
  .object({
    path: mediaPathSchema,
    kind: mediaKindSchema,
    durationSeconds: z.number().nullable().describe('Null for a photo'),
  })
  .meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;

export const mediaUploadSchema = z.object({ id: idSchema, file: uploadedFileSchema });
export type MediaUpload = z.infer<typeof mediaUploadSchema>;
