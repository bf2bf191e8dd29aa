import {
  getLightPhaseAt,
  getMoonIllumination,
  type LightPhase,
} from '@golden-hour/domain/astronomy';
import type { GeoLocation } from '@golden-hour/domain/geo';

/** The range of the lit fraction that each moon filter keeps. */
const LIT_RANGES = {
  any: { min: 0, max: 1 },
  crescent: { min: 0.01, max: 0.3 },
  half: { min: 0.3, max: 0.9 },
  full: { min: 0.9, max: 1 },
};

type SkyBrightness = 'day' | 'twilight' | 'dark';

const SKY_BRIGHTNESS: Record<LightPhase, SkyBrightness> = {
  day: 'day',
  golden: 'twilight',
  blue: 'twilight',
  nautical: 'twilight',
  astronomical: 'dark',
  night: 'dark',
};

export type SearchOptions = {
  spanDays: number;
  toleranceDeg: number;
  moonPhase: keyof typeof LIT_RANGES;
  skyBrightness: SkyBrightness | 'any';
};

export const MAX_SPAN_DAYS = 730;
export const DEFAULT_SEARCH_OPTIONS: SearchOptions = {
  spanDays: 365,
  toleranceDeg: 1,
  moonPhase: 'any',
  skyBrightness: 'any',
};

export function passesMoonFilters(
  { moonPhase, skyBrightness }: SearchOptions,
  location: GeoLocation,
  timeMs: number,
): boolean {
  const { illuminatedFraction } = getMoonIllumination(timeMs);
  const { min, max } = LIT_RANGES[moonPhase];
  if (illuminatedFraction < min || illuminatedFraction > max) return false;
  return (
    skyBrightness === 'any' || skyBrightness === SKY_BRIGHTNESS[getLightPhaseAt(location, timeMs)]
  );
}
