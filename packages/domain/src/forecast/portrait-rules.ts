import type { VerdictWeights } from '@golden-hour/api-contract';
import { PHASE_MIN_ALTITUDE_DEG } from '../astronomy';
import { formatCompassName } from '../geo';
import { BLOCKING_LOW_CLOUD_PERCENT, createFogRule, createRainRule } from './common-rules';
import { formatSunAltitude, formatWind } from './format-conditions';
import { normalizeValue, type PenaltyRule } from './penalty-rule';
import { OVERCAST_MIN_CLOUD_PERCENT } from './sky-types';

export const PORTRAIT_RULES: Record<keyof VerdictWeights['portrait'], PenaltyRule> = {
  darkness: {
    getSeverity: ({ sunAltitudeDeg }) =>
      normalizeValue(sunAltitudeDeg, PHASE_MIN_ALTITUDE_DEG.golden, -8),
    formatPenalty: (conditions) => `${formatSunAltitude(conditions)} leaves faces dark`,
  },
  harshSun: {
    getSeverity({ sunAltitudeDeg, cloudTotal, isBehindRidge }) {
      if (isBehindRidge) return 0;
      const directSunFraction = normalizeValue(cloudTotal, OVERCAST_MIN_CLOUD_PERCENT, 50);
      return normalizeValue(sunAltitudeDeg, 12, 40) * directSunFraction;
    },
    formatPenalty: (conditions) => `${formatSunAltitude(conditions)} casts hard shadows`,
    formatBenefit({ sunAltitudeDeg, sunAzimuthDeg, cloudTotal, cloudLow, isBehindRidge }) {
      if (sunAltitudeDeg < PHASE_MIN_ALTITUDE_DEG.golden) return null;
      if (isBehindRidge) return 'The ridge hides the sun, which gives open shade';
      if (cloudTotal >= OVERCAST_MIN_CLOUD_PERCENT)
        return `Cloud ${cloudTotal}% gives soft, even light`;
      if (cloudLow >= BLOCKING_LOW_CLOUD_PERCENT) return `Low cloud ${cloudLow}% softens the light`;
      return `Low, warm sun from the ${formatCompassName(sunAzimuthDeg)}`;
    },
  },
  changingLight: {
    // Worst between a mostly clear sky and an even overcast.
    getSeverity({ cloudTotal, isBehindRidge }) {
      if (isBehindRidge) return 0;
      return Math.min(
        normalizeValue(cloudTotal, 30, 65),
        normalizeValue(cloudTotal, OVERCAST_MIN_CLOUD_PERCENT, 65),
      );
    },
    formatPenalty: ({ cloudTotal }) => `Cloud ${cloudTotal}% makes the light vary`,
  },
  rain: createRainRule(1, 'wets your subject'),
  fog: createFogRule('flattens skin tones'),
  wind: {
    getSeverity: ({ windSpeedMps }) => normalizeValue(windSpeedMps ?? 0, 5.5, 14),
    formatPenalty: (conditions) => `${formatWind(conditions)} blows hair about`,
  },
};
