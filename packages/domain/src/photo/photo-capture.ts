import { getBodyPosition } from '../astronomy';
import { getAzimuthDifferenceDeg, type Direction, type GeoLocation } from '../geo';
import { getMagneticDeclinationDeg } from '../orientation';
import { findTimeZone, formatIsoTime, getLocalDate, getLocalTimeMs, roundToMinute } from '../time';
import type { PhotoMetadata } from './photo-metadata';

/** When and where a photo was taken. A null field is unknown. */
export type PhotoCapture = {
  location: (GeoLocation & { timeZone: string }) | null;
  isoDate: string | null;
  isoTime: string | null;
};

export type PhotoLight = Direction & {
  /** The camera's heading, clockwise from the sun. Null when the photo has no heading. */
  facingOffsetDeg: number | null;
};

/** Combines `metadata` with the `corrections` that the user entered. */
export function resolvePhotoCapture(
  metadata: PhotoMetadata,
  corrections: Partial<PhotoCapture>,
): PhotoCapture {
  const { capturedAtMs, localIsoDateTime } = metadata;
  const location =
    corrections.location ??
    (metadata.location && { ...metadata.location, timeZone: findTimeZone(metadata.location) });
  if (capturedAtMs === null || (localIsoDateTime !== null && !location)) {
    return {
      location,
      isoDate: localIsoDateTime?.slice(0, 10) ?? null,
      isoTime: localIsoDateTime?.slice(11, 16) ?? null,
      ...corrections,
    };
  }
  const timeZone = location?.timeZone ?? 'utc';
  const timeMs = roundToMinute(capturedAtMs);
  return {
    location,
    isoDate: getLocalDate(timeMs, timeZone),
    isoTime: formatIsoTime(timeMs, timeZone),
    ...corrections,
  };
}

/** Returns the sun's position in the photo, or null while its time or location is unknown. */
export function computePhotoLight(
  metadata: PhotoMetadata,
  corrections: Partial<PhotoCapture>,
): PhotoLight | null {
  const { location, isoDate, isoTime } = resolvePhotoCapture(metadata, corrections);
  if (!location || !isoDate || !isoTime) return null;

  const recordedMs = corrections.isoDate || corrections.isoTime ? null : metadata.capturedAtMs;
  const timeMs = recordedMs ?? getLocalTimeMs(isoDate, isoTime, location.timeZone);
  const { azimuthDeg, altitudeDeg } = getBodyPosition('sun', location, timeMs);
  const { cameraHeading } = metadata;
  if (!cameraHeading) return { azimuthDeg, altitudeDeg, facingOffsetDeg: null };

  const declinationDeg = cameraHeading.isMagnetic ? getMagneticDeclinationDeg(location, timeMs) : 0;
  const facingOffsetDeg = getAzimuthDifferenceDeg(
    azimuthDeg,
    cameraHeading.azimuthDeg + declinationDeg,
  );
  return { azimuthDeg, altitudeDeg, facingOffsetDeg };
}
