import { load } from 'exifreader';
import { directionSchema, geoLocationSchema, type GeoLocation } from '../geo';
import { resolveCaptureTime, type CaptureTime } from './capture-time';

export type PhotoMetadata = CaptureTime & {
  location: GeoLocation | null;
  cameraHeading: { azimuthDeg: number; isMagnetic: boolean } | null;
};

/** Android replaces a redacted position with zeros. */
function parseLocation(lat: unknown, lon: unknown): GeoLocation | null {
  if (lat === 0 && lon === 0) return null;
  return geoLocationSchema.safeParse({ lat, lon }).data ?? null;
}

/** Reads the Exif of a JPEG, HEIC, DNG, PNG or WebP file. Throws when `bytes` is no such file. */
export function readPhotoMetadata(bytes: Uint8Array): PhotoMetadata {
  const { exif = {}, gps = {} } = load(bytes, { expanded: true, excludeTags: { xmp: true } });
  const location = parseLocation(gps.Latitude, gps.Longitude);
  const timeTags = {
    localDateTime: String(exif.DateTimeOriginal?.description ?? ''),
    utcOffset: String(exif.OffsetTimeOriginal?.description ?? ''),
    gpsDate: exif.GPSDateStamp?.description ?? '',
    gpsTime: exif.GPSTimeStamp?.description ?? '',
  };
  const azimuthDeg = directionSchema.shape.azimuthDeg.safeParse(
    parseFloat(exif.GPSImgDirection?.description ?? ''),
  ).data;
  const isMagnetic = exif.GPSImgDirectionRef?.description === 'Magnetic direction';
  return {
    ...resolveCaptureTime(timeTags, location),
    location,
    cameraHeading: azimuthDeg === undefined ? null : { azimuthDeg, isMagnetic },
  };
}
