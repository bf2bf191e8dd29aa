import type { VerdictWeights } from '@golden-hour/api-contract';
import { formatDuration, MINUTE_MS } from '../time';
import { createFogRule, createHazeRule, TRIPOD_WIND_RULE } from './common-rules';
import { normalizeValue, type PenaltyRule } from './penalty-rule';

export const MILKY_WAY_RULES: Record<keyof VerdictWeights['milkyWay'], PenaltyRule> = {
  ridge: {
    getSeverity: ({ isBehindRidge }) => Number(isBehindRidge),
    isDisqualifying: ({ isBehindRidge }) => isBehindRidge,
    formatPenalty: () => 'The core stays behind the ridge',
  },
  cloud: {
    getSeverity: ({ cloudTotal }) => normalizeValue(cloudTotal, 5, 80),
    formatPenalty: ({ cloudTotal }) =>
      `Cloud ${cloudTotal}% ${cloudTotal > 50 ? 'hides' : 'may cover'} the core`,
    formatBenefit: ({ cloudTotal }) => `Cloud ${cloudTotal}% leaves the stars clear`,
  },
  fog: createFogRule('hides the stars'),
  haze: createHazeRule('mists the lens'),
  wind: TRIPOD_WIND_RULE,
  shortWindow: {
    getSeverity: ({ durationMs }) => normalizeValue(durationMs / MINUTE_MS, 90, 10),
    formatPenalty: ({ durationMs }) => `Lasts only ${formatDuration(durationMs)}`,
  },
};
