import type { VerdictWeights } from '@golden-hour/api-contract';
import { PHASE_MIN_ALTITUDE_DEG } from '../astronomy';
import {
  BLOCKING_LOW_CLOUD_PERCENT,
  createFogRule,
  createRainRule,
  TRIPOD_WIND_RULE,
} from './common-rules';
import { formatSunAltitude } from './format-conditions';
import { normalizeValue, type Conditions, type PenaltyRule } from './penalty-rule';

const DISQUALIFYING_LOW_CLOUD_PERCENT = 90;

function getUpperCloudPercent({ cloudMid, cloudHigh }: Conditions): number {
  return Math.max(cloudMid, cloudHigh);
}

function formatUpperCloud({ cloudMid, cloudHigh }: Conditions): string {
  return cloudMid > cloudHigh ? `Mid cloud ${cloudMid}%` : `High cloud ${cloudHigh}%`;
}

export const LANDSCAPE_RULES: Record<keyof VerdictWeights['landscape'], PenaltyRule> = {
  darkness: {
    getSeverity: ({ sunAltitudeDeg }) =>
      normalizeValue(sunAltitudeDeg, PHASE_MIN_ALTITUDE_DEG.blue, PHASE_MIN_ALTITUDE_DEG.nautical),
    formatPenalty: (conditions) => `${formatSunAltitude(conditions)} leaves the land dark`,
  },
  ridge: {
    getSeverity: ({ isBehindRidge }) => Number(isBehindRidge),
    formatPenalty: () => 'The ridge keeps the sun off the land',
  },
  highSun: {
    getSeverity: ({ sunAltitudeDeg, isBehindRidge }) =>
      isBehindRidge ? 0 : normalizeValue(sunAltitudeDeg, PHASE_MIN_ALTITUDE_DEG.day, 30),
    formatPenalty: (conditions) => `${formatSunAltitude(conditions)} flattens the land`,
  },
  plainSky: {
    getSeverity: (conditions) => normalizeValue(getUpperCloudPercent(conditions), 30, 5),
    formatPenalty: (conditions) => `${formatUpperCloud(conditions)} leaves the sky plain`,
  },
  thickCloud: {
    getSeverity: (conditions) => normalizeValue(getUpperCloudPercent(conditions), 70, 100),
    formatPenalty: (conditions) => `${formatUpperCloud(conditions)} dulls the colour`,
    formatBenefit(conditions) {
      if (LANDSCAPE_RULES.plainSky.getSeverity(conditions) > 0) return null;
      const isSunLow = conditions.sunAltitudeDeg < PHASE_MIN_ALTITUDE_DEG.day;
      return `${formatUpperCloud(conditions)} ${isSunLow ? 'should catch colour' : 'adds texture'}`;
    },
  },
  lowCloud: {
    getSeverity: ({ cloudLow }) => normalizeValue(cloudLow, 30, 80),
    isDisqualifying: ({ cloudLow }) => cloudLow >= DISQUALIFYING_LOW_CLOUD_PERCENT,
    formatPenalty({ cloudLow, isBehindRidge }) {
      if (isBehindRidge) return `Low cloud ${cloudLow}% greys the sky`;
      return `Low cloud ${cloudLow}% ${cloudLow >= BLOCKING_LOW_CLOUD_PERCENT ? 'blocks' : 'may hide'} the sun`;
    },
    formatBenefit: ({ cloudLow, isBehindRidge }) =>
      isBehindRidge ? null : `Low cloud ${cloudLow}% lets the light in`,
  },
  rain: createRainRule(2, 'greys out the view'),
  fog: createFogRule('hides the distance'),
  wind: TRIPOD_WIND_RULE,
};
