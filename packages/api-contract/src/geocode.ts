import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './location-query';

export const MAX_GEOCODE_QUERY_LENGTH = 200;

export const geocodeQuerySchema = z.strictObject({
  q: z
    .string()
    .trim()
    .min(1)
    .max(MAX_GEOCODE_QUERY_LENGTH)
    .refine((queryText) => !queryText.includes('\0'), 'must not contain a null character'),
});

const geocodeResultSchema = z.object({
  name: z.string(),
  /** What tells results of one name apart: "Sintra, Lisbon, Portugal". It can be empty. */
  region: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export const geocodeResponseSchema = z.object({
  results: z.array(geocodeResultSchema),
  attribution: z.string(),
});
export type GeocodeResponse = z.infer<typeof geocodeResponseSchema>;
