import { clampValue } from '../geo';
import type { Units } from '../units';
import type { Weather } from './weather';

export type Conditions = Weather & {
  /** Geometric, like the thresholds of the light phases. */
  sunAltitudeDeg: number;
  sunAzimuthDeg: number;
  /** The sun, or for the Milky Way the core, stays behind the ridge for the whole interval. */
  isBehindRidge: boolean;
  /** The length of the interval that is judged. */
  durationMs: number;
  units: Units;
};

/** One way in which conditions can spoil a subject. See docs/calculations/verdicts.md. */
export type PenaltyRule = {
  /** Returns the fraction of the rule's weight that applies, in [0, 1]. */
  getSeverity: (conditions: Conditions) => number;
  /** Returns true when the verdict must be "skip" under any weights. */
  isDisqualifying?: (conditions: Conditions) => boolean;
  formatPenalty: (conditions: Conditions) => string;
  /** The reason at a severity of 0. Null when it is not worth stating. */
  formatBenefit?: (conditions: Conditions) => string | null;
};

/** Maps `value` linearly from [`zeroAt`, `oneAt`] to [0, 1], and clamps it. */
export function normalizeValue(value: number, zeroAt: number, oneAt: number): number {
  return clampValue((value - zeroAt) / (oneAt - zeroAt), 0, 1);
}
