import { z } from 'zod';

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
  attribution: z.string(),
});
export type TerrainHorizon = z.infer<typeof terrainHorizonSchema>;
