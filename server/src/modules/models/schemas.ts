import { z } from 'zod';
import { buildTextSchema } from '../../http/schemas.ts';

export const modelNameSchema = buildTextSchema(1, 80);

const ratingsShape = {
  ratedPowerKw: z.number().positive().max(2000).nullable(),
  ratedPressureBar: z.number().positive().max(45).nullable(),
  ratedFlowM3PerMin: z.number().positive().max(400).nullable(),
  ratedCurrentA: z.number().positive().max(3000).nullable(),
  minPressureBar: z.number().positive().max(45).nullable(),
  minFreqHz: z.number().positive().max(600).nullable(),
  highTempC: z.number().positive().max(300).nullable(),
};

export const RATING_KEYS = z.object(ratingsShape).keyof().options;

export const modelRatingsSchema = z.object(ratingsShape).partial().meta({ id: 'ModelRatings' });
export type ModelRatings = z.infer<typeof modelRatingsSchema>;

export const deviceModelSchema = z
  .object({ model: z.string(), ...ratingsShape })
  .meta({ id: 'DeviceModel' });
export type DeviceModel = z.infer<typeof deviceModelSchema>;
