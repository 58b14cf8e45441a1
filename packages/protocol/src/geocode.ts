import { LOCATION_PRECISIONS } from '@drying/domain/vocabulary';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema, nameSchema } from './fields';

export const geocodeQuerySchema = z.object({ address: nameSchema });

export const geocodeResponseSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  precision: z.enum(LOCATION_PRECISIONS).exclude(['gps']),
});
export type GeocodeResult = z.infer<typeof geocodeResponseSchema>;
