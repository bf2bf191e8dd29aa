import lookUpTimeZone from '@photostructure/tz-lookup';
import { FixedOffsetZone, Info } from 'luxon';
import type { GeoLocation } from '../geo';

/** Hermes takes its zones from the system, which can know a renamed zone by its old name only. */
const LEGACY_ZONE_NAMES: Partial<Record<string, string>> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

/** Accepts an IANA name that this device knows, or a fixed offset such as "UTC+2". */
export function isValidTimeZone(timeZone: string): boolean {
  const zone = Info.normalizeZone(timeZone);
  return zone.isValid && zone.type !== 'system';
}

/**
 * Looks up the time zone at `location` offline. The result can be wrong within about 10 km of a
 * zone border. A zone that is newer than the device's database becomes the longitude's offset.
 */
export function findTimeZone({ lat, lon }: GeoLocation): string {
  const timeZone = lookUpTimeZone(lat, lon);
  if (isValidTimeZone(timeZone)) return timeZone;
  const legacyName = LEGACY_ZONE_NAMES[timeZone];
  if (legacyName && isValidTimeZone(legacyName)) return legacyName;
  return FixedOffsetZone.instance(Math.round(lon / 15) * 60).name;
}

/** "New York time (UTC−4)", or "UTC−2" for a zone that names no city. */
export function formatTimeZone(timeZone: string, timeMs: number): string {
  const offsetText = Info.normalizeZone(timeZone).formatOffset(timeMs, 'narrow');
  const offsetLabel = offsetText === '+0' ? 'UTC' : `UTC${offsetText.replace('-', '−')}`;
  if (!timeZone.includes('/') || timeZone.startsWith('Etc/')) return offsetLabel;
  const cityName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return `${cityName} time (${offsetLabel})`;
}
