import { z } from 'zod';
import { decimalParameterSchema, locationQuerySchema } from './location-query';

/** Terrain tiles end at latitude 85.05°, and a horizon reaches 0.9° from its observer. */
export const MAX_TERRAIN_LATITUDE_DEG = 84;

export const horizonQuerySchema = locationQuerySchema.extend({
  lat: decimalParameterSchema.pipe(
    z.number().min(-MAX_TERRAIN_LATITUDE_DEG).max(MAX_TERRAIN_LATITUDE_DEG),
  ),
  /** For land below sea level, which terrain data cannot tell from the sea floor. */
  elevationM: decimalParameterSchema.pipe(z.number().min(-500).max(0)).optional(),
});

export const terrainHorizonSchema = z.object({
  /** The ground at the requested location. */
  elevationM: z.number(),
  /** The apparent altitude of the skyline at each degree of azimuth. */
  points: z
    .array(
      z.object({
        azimuthDeg: z.number().min(0).max(360),
        altitudeDeg: z.number().min(-90).max(90),
      }),
    )
    .length(360),
  /** A short summary, followed by one line for each credit that the data requires. */
  attribution: z.string(),
});
export type TerrainHorizon = z.infer<typeof terrainHorizonSchema>;
