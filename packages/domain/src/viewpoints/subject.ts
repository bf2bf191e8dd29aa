import { z } from 'zod';
import {
  geoLocationSchema,
  measureSightLine,
  RADIANS_PER_DEGREE,
  type Direction,
  type GeoLocation,
} from '../geo';
import { computeSightSlope, EYE_HEIGHT_M } from '../horizon';
import type { LengthRange } from '../units';

/** A summit has a height of 0 on high ground. */
export const SUBJECT_HEIGHT_RANGE: LengthRange = { minM: 0, maxM: 1000 };
export const SUBJECT_DISTANCE_RANGE: LengthRange = { minM: 10, maxM: 200_000 };

export const subjectSchema = geoLocationSchema.extend({
  groundElevationM: z.number(),
  heightM: z.number(),
});

/** Something to put the sun or the moon behind, such as a lighthouse. */
export type Subject = z.infer<typeof subjectSchema>;

/** Returns the apparent altitude of the top of `subject` for someone on `groundElevationM`. */
export function getSubjectAltitudeDeg(
  subject: Subject,
  distanceM: number,
  groundElevationM: number,
): number {
  const heightAboveEyeM =
    subject.groundElevationM + subject.heightM - groundElevationM - EYE_HEIGHT_M;
  return Math.atan(computeSightSlope(heightAboveEyeM, distanceM)) / RADIANS_PER_DEGREE;
}

export function getSubjectDirection(
  subject: Subject,
  location: GeoLocation,
  groundElevationM: number,
): Direction {
  const { azimuthDeg, distanceM } = measureSightLine(location, subject);
  return { azimuthDeg, altitudeDeg: getSubjectAltitudeDeg(subject, distanceM, groundElevationM) };
}
