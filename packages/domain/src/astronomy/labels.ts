import { formatAltitude, formatBearing, type Direction } from '../geo';
import { formatTime, type TimeFormat } from '../time';
import type { CorrectedRiseSetEvent } from './corrected-rise-set';
import type { LightPhase } from './light-phases';
import type { LightWindow } from './light-windows';
import type { RiseSetEvent } from './rise-set';
import type { CelestialBody } from './sky-objects';

export const BODY_NAMES: Record<CelestialBody, string> = { sun: 'Sun', moon: 'Moon' };

export const LIGHT_PHASE_NAMES: Record<LightPhase, string> = {
  day: 'Daylight',
  golden: 'Golden hour',
  blue: 'Blue hour',
  nautical: 'Nautical twilight',
  astronomical: 'Astronomical twilight',
  night: 'Night',
};

/** Each precedes the time of a result of `findDirectSunLimit`. */
export const DIRECT_SUN_LIMIT_LABELS = { rise: 'Direct sun starts at', set: 'Direct sun ends at' };

const PERIOD_NAMES: Record<LightWindow['period'], string> = {
  morning: 'Morning',
  evening: 'Evening',
  midday: 'Midday',
  overnight: 'Overnight',
};

/** "Sunrise" or "Moonset" */
export function formatRiseSetName(body: CelestialBody, type: RiseSetEvent['type']): string {
  return BODY_NAMES[body] + type;
}

/** "Sun 14.2° high · 269° W" */
export function formatSunPosition({ azimuthDeg, altitudeDeg }: Direction): string {
  return `Sun ${formatAltitude(altitudeDeg)} · ${formatBearing(azimuthDeg)}`;
}

/** "Evening golden hour" */
export function formatLightWindowName({ phase, period }: LightWindow): string {
  return `${PERIOD_NAMES[period]} ${LIGHT_PHASE_NAMES[phase].toLowerCase()}`;
}

/** Explains how a horizon profile changed `event`. Returns undefined when it did not. */
export function formatHorizonCorrection(
  { type, correction, isAtProfileEdge }: CorrectedRiseSetEvent,
  timeFormat: TimeFormat,
): string | undefined {
  if (correction.kind === 'none') return undefined;
  if (correction.kind === 'flatOnly') return 'On a flat horizon only, not seen from here';
  const ridgeText = type === 'rise' ? 'Clears the ridge' : 'Behind the ridge';
  const causeText = isAtProfileEdge ? 'At the edge of your horizon scan' : ridgeText;
  return correction.kind === 'shifted'
    ? `${causeText} · ${formatTime(correction.flatTimeMs, timeFormat)} on a flat horizon`
    : causeText;
}
