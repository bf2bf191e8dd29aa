import { z } from 'zod';

export const geoLocationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** WGS 84 degrees; north and east are positive. */
export type GeoLocation = z.infer<typeof geoLocationSchema>;

export const directionSchema = z.object({
  azimuthDeg: z.number().min(0).max(360),
  altitudeDeg: z.number().min(-90).max(90),
});

/** Azimuth clockwise from true north, and apparent (refracted) altitude. */
export type Direction = z.infer<typeof directionSchema>;
