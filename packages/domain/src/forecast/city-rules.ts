import type { VerdictWeights } from '@golden-hour/api-contract';
import { getLightPhase, PHASE_MIN_ALTITUDE_DEG } from '../astronomy';
import {
  createFogRule,
  createHazeRule,
  MIN_PRECIP_MM_PER_HOUR,
  TRIPOD_WIND_RULE,
} from './common-rules';
import { formatPrecipRate, formatSunAltitude } from './format-conditions';
import { normalizeValue, type Conditions, type PenaltyRule } from './penalty-rule';
import { RECENT_PRECIP_HOURS } from './weather';

const WET_STREETS_MIN_PRECIP_MM = 0.2;
/** Drizzle up to this rate wets the streets, and a lens hood keeps it off the glass. */
const MAX_DRIZZLE_MM_PER_HOUR = 0.4;

function isRaining({ precipMmPerHour }: Conditions): boolean {
  return precipMmPerHour > MIN_PRECIP_MM_PER_HOUR;
}

export const CITY_RULES: Record<keyof VerdictWeights['city'], PenaltyRule> = {
  daylight: {
    getSeverity: ({ sunAltitudeDeg }) =>
      normalizeValue(sunAltitudeDeg, PHASE_MIN_ALTITUDE_DEG.golden, PHASE_MIN_ALTITUDE_DEG.day),
    formatPenalty: (conditions) => `${formatSunAltitude(conditions)} outshines the lights`,
  },
  darkness: {
    getSeverity: ({ sunAltitudeDeg }) => normalizeValue(sunAltitudeDeg, -8, -14),
    formatPenalty: (conditions) => `${formatSunAltitude(conditions)} lets the sky fade to black`,
  },
  overcast: {
    getSeverity: ({ cloudTotal }) => normalizeValue(cloudTotal, 40, 100),
    formatPenalty: ({ cloudTotal }) => `Cloud ${cloudTotal}% greys the blue sky`,
    formatBenefit: ({ cloudTotal, sunAltitudeDeg }) =>
      getLightPhase(sunAltitudeDeg) === 'blue'
        ? `Cloud ${cloudTotal}% leaves a deep blue sky`
        : null,
  },
  dryStreets: {
    getSeverity: (conditions) =>
      isRaining(conditions) || conditions.recentPrecipMm >= WET_STREETS_MIN_PRECIP_MM ? 0 : 1,
    formatPenalty: () => `Dry for ${RECENT_PRECIP_HOURS} h, so no reflections`,
    formatBenefit: () => 'Wet streets reflect the lights',
  },
  rain: {
    getSeverity: ({ precipMmPerHour }) =>
      normalizeValue(precipMmPerHour, MAX_DRIZZLE_MM_PER_HOUR, 2.5),
    formatPenalty: (conditions) => `${formatPrecipRate(conditions)} spots the lens`,
    formatBenefit: (conditions) => (isRaining(conditions) ? null : 'No rain expected'),
  },
  fog: createFogRule('hides the skyline'),
  haze: createHazeRule('softens distant lights'),
  wind: TRIPOD_WIND_RULE,
};
