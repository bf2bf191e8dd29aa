import { formatTime, type TimeFormat } from '../time';
import type { CorrectedRiseSetEvent } from './corrected-rise-set';
import type { LightPhase } from './light-phases';
import type { LightWindow } from './light-windows';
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

const PERIOD_NAMES: Record<LightWindow['period'], string> = {
  morning: 'Morning',
  evening: 'Evening',
  midday: 'Midday',
  overnight: 'Overnight',
};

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
