import { z } from 'zod';
import {
  buildTextSchema,
  idSchema,
  pageQuerySchema,
  searchTextSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { qrCodeSchema, serialNoSchema } from '../devices/schemas.ts';
import { mediaPathSchema } from '../media/schemas.ts';
import { modelNameSchema } from '../models/schemas.ts';

const MAX_NOTE_LENGTH = 4000;
// A note that holds concurrent edits can exceed MAX_NOTE_LENGTH.
const MAX_PREVIOUS_NOTE_LENGTH = 100_000;

export const STAGE_NAMES = ['process', 'test', 'final'] as const;

const stageNameSchema = z.enum(STAGE_NAMES).meta({ id: 'QualityStageName' });
export type StageName = z.infer<typeof stageNameSchema>;

const fileStatusSchema = z.enum(['in_progress', 'complete']).meta({ id: 'QualityFileStatus' });

export const checklistSchema = z
  .object({
    stages: z.array(
      z.object({
        stage: stageNameSchema,
        components: z.array(
          z.object({ name: z.string(), isNewSeriesOnly: z.boolean().optional() }),
        ),
      }),
    ),
  })
  .meta({ id: 'QualityChecklist' });
export type Checklist = z.infer<typeof checklistSchema>;

const photoSchema = z
  .object({ id: idSchema, component: z.string(), path: z.string(), uploadedAt: timestampSchema })
  .meta({ id: 'QualityPhoto' });

const stageSchema = z
  .object({
    stage: stageNameSchema,
    status: z.enum(['open', 'complete']),
    components: z.array(z.string()),
    photos: z.array(photoSchema).describe('Oldest first'),
    note: z.string(),
    completedByName: z.string().nullable(),
    completedAt: timestampSchema.nullable(),
    reopenedByName: z.string().nullable(),
    reopenedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'QualityStage' });
export type QualityStage = z.infer<typeof stageSchema>;

export const fileSchema = z
  .object({
    id: idSchema,
    deviceId: idSchema,
    qrCode: z.string(),
    serialNo: z.string(),
    model: z.string(),
    status: fileStatusSchema,
    createdBy: idSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    stages: z.array(stageSchema),
  })
  .meta({ id: 'QualityFile' });
export type QualityFile = z.infer<typeof fileSchema>;

export const fileListQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.describe('Part of a serial number or company name'),
  status: fileStatusSchema.optional(),
});
export type FileListQuery = z.infer<typeof fileListQuerySchema>;

export const fileLookupQuerySchema = z.object({ qrCode: qrCodeSchema });

const fileOperationSchema = z.object({
  id: idSchema.describe('Identifies the operation. A repeat changes nothing'),
  qrCode: qrCodeSchema,
});

const stageOperationSchema = fileOperationSchema.extend({ stage: stageNameSchema });
export type StageOperation = z.infer<typeof stageOperationSchema>;

const registrationSchema = z.object({
  serialNo: serialNoSchema,
  model: modelNameSchema,
  isNewSeries: z.boolean(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const newFileSchema = fileOperationSchema
  .extend({ registration: registrationSchema.optional().describe('Registers an unknown qrCode') })
  .meta({ id: 'NewQualityFile' });
export type NewFile = z.infer<typeof newFileSchema>;

export const newPhotoSchema = stageOperationSchema
  .extend({ component: buildTextSchema(1, 200), path: mediaPathSchema })
  .meta({ id: 'NewQualityPhoto' });
export type NewPhoto = z.infer<typeof newPhotoSchema>;

export const photoRemovalSchema = stageOperationSchema
  .extend({ photoId: idSchema })
  .meta({ id: 'QualityPhotoRemoval' });
export type PhotoRemoval = z.infer<typeof photoRemovalSchema>;

export const noteEditSchema = stageOperationSchema
  .extend({
    note: buildTextSchema(0, MAX_NOTE_LENGTH),
    previousNote: buildTextSchema(0, MAX_PREVIOUS_NOTE_LENGTH).describe(
      'The text that note replaces. Any other stored text is kept above note',
    ),
  })
  .meta({ id: 'QualityNoteEdit' });
export type NoteEdit = z.infer<typeof noteEditSchema>;

export const stageTransitionSchema = stageOperationSchema
  .extend({
    occurredAt: timestampSchema.describe('When the user acted; capped at the arrival time'),
  })
  .meta({ id: 'QualityStageTransition' });
export type StageTransition = z.infer<typeof stageTransitionSchema>;
