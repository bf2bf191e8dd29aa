import { DateTime } from 'luxon';
import type { GeoLocation } from '../geo';
import { findTimeZone, HOUR_MS, MINUTE_MS } from '../time';

/** The text of the Exif tags. A missing tag is an empty string. */
export type TimeTags = {
  localDateTime: string;
  utcOffset: string;
  gpsDate: string;
  gpsTime: string;
};

export type CaptureTime = {
  capturedAtMs: number | null;
  /** What the camera's clock showed, without a zone: "2019-05-31T20:38:30". */
  localIsoDateTime: string | null;
};

const EXIF_DATE_TIME = /^((?:19|20)\d\d)[:-](\d\d)[:-](\d\d)[ T](\d\d?):(\d\d?)(?::(\d\d?))?/;
const UTC_OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/;

const ZONE_STEP_MS = 15 * MINUTE_MS;
/** The GPS time is that of the last fix, and the camera's clock drifts. */
const MAX_CLOCK_DIFFERENCE_MS = 5 * MINUTE_MS;

/** Reads `text` as if it were UTC. Cameras with an unset clock write zeros or spaces. */
function parseExifDateTime(text: string): DateTime<true> | null {
  const match = EXIF_DATE_TIME.exec(text.trim());
  if (!match) return null;
  const [year, month, day, hour, minute, second] = match
    .slice(1)
    .map((digits = '0') => Number(digits));
  const dateTime = DateTime.fromObject({ year, month, day, hour, minute, second }, { zone: 'utc' });
  return dateTime.isValid ? dateTime : null;
}

/** Returns the zone offset that `differenceMs` amounts to, or null when no zone has it. */
function findZoneOffsetMs(differenceMs: number): number | null {
  const offsetMs = Math.round(differenceMs / ZONE_STEP_MS) * ZONE_STEP_MS;
  const isPlausible =
    offsetMs >= -12 * HOUR_MS &&
    offsetMs <= 14 * HOUR_MS &&
    Math.abs(differenceMs - offsetMs) <= MAX_CLOCK_DIFFERENCE_MS;
  return isPlausible ? offsetMs : null;
}

function resolveLocalTimeMs(
  localTime: DateTime<true>,
  utcOffset: string,
  gpsMs: number | null,
  location: GeoLocation | null,
): number | null {
  const convertFromZone = (zone: string): number =>
    localTime.setZone(zone, { keepLocalTime: true }).toMillis();
  if (UTC_OFFSET.test(utcOffset)) return convertFromZone(`UTC${utcOffset}`);
  const offsetMs = gpsMs === null ? null : findZoneOffsetMs(localTime.toMillis() - gpsMs);
  if (offsetMs !== null) return localTime.toMillis() - offsetMs;
  return location && convertFromZone(findTimeZone(location));
}

/** Takes the zone from the offset tag, else from the GPS time, else from `location`. */
export function resolveCaptureTime(tags: TimeTags, location: GeoLocation | null): CaptureTime {
  const localTime = parseExifDateTime(tags.localDateTime);
  const gpsMs = parseExifDateTime(`${tags.gpsDate} ${tags.gpsTime}`)?.toMillis() ?? null;
  if (!localTime) return { capturedAtMs: gpsMs, localIsoDateTime: null };
  return {
    capturedAtMs: resolveLocalTimeMs(localTime, tags.utcOffset.trim(), gpsMs, location),
    localIsoDateTime: localTime.toISO({ includeOffset: false, suppressMilliseconds: true }),
  };
}
