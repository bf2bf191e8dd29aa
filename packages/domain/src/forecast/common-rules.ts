import { formatPrecipRate, formatWind } from './format-conditions';
import { normalizeValue, type PenaltyRule } from './penalty-rule';

/** From this cover, a low sun is unlikely to shine through. */
export const BLOCKING_LOW_CLOUD_PERCENT = 70;
/** A lower rate rounds to 0.0 mm/h. */
export const MIN_PRECIP_MM_PER_HOUR = 0.05;

export function createRainRule(fullSeverityMmPerHour: number, effectText: string): PenaltyRule {
  return {
    getSeverity: ({ precipMmPerHour }) =>
      normalizeValue(precipMmPerHour, MIN_PRECIP_MM_PER_HOUR, fullSeverityMmPerHour),
    formatPenalty: (conditions) => `${formatPrecipRate(conditions)} ${effectText}`,
    formatBenefit: () => 'No rain expected',
  };
}

/** Unknown fog costs nothing, and is never reported as "no fog". */
export function createFogRule(effectText: string): PenaltyRule {
  return {
    getSeverity: ({ fog }) => (fog === null ? 0 : normalizeValue(fog, 30, 90)),
    formatPenalty: ({ fog }) => `Fog ${Math.round(fog ?? 0)}% ${effectText}`,
  };
}

export function createHazeRule(effectText: string): PenaltyRule {
  return {
    getSeverity: ({ humidity }) => normalizeValue(humidity, 85, 100),
    formatPenalty: ({ humidity }) => `Humidity ${humidity}% ${effectText}`,
  };
}

export const TRIPOD_WIND_RULE: PenaltyRule = {
  getSeverity: ({ windSpeedMps }) => normalizeValue(windSpeedMps ?? 0, 8, 17),
  formatPenalty: (conditions) => `${formatWind(conditions)} shakes a tripod`,
};
