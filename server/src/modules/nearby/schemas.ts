import { z } from 'zod';
import { pageQuerySchema } from '../../http/schemas.ts';
import { deviceSchema } from '../devices/schemas.ts';

const MAX_RADIUS_KM = 20_000;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Unlike `z.coerce`, rejects an empty parameter instead of reading it as the coordinate 0. */
function parseNumberParameter(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const nearbyQuerySchema = pageQuerySchema.extend({
  lat: z.preprocess(parseNumberParameter, latitudeSchema),
  lng: z.preprocess(parseNumberParameter, longitudeSchema),
  radiusKm: z.preprocess(parseNumberParameter, z.number().positive().max(MAX_RADIUS_KM)),
});
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

export const nearbyDeviceSchema = deviceSchema
  .extend({ distanceKm: z.number().describe('Great-circle distance from lat and lng') })
  .meta({ id: 'NearbyDevice' });
export type NearbyDevice = z.infer<typeof nearbyDeviceSchema>;
