import type { VerdictWeights } from '@golden-hour/api-contract';
import { CITY_RULES } from './city-rules';
import { LANDSCAPE_RULES } from './landscape-rules';
import { MILKY_WAY_RULES } from './milky-way-rules';
import type { Conditions, PenaltyRule } from './penalty-rule';
import { PORTRAIT_RULES } from './portrait-rules';

export const VERDICT_SUBJECTS = ['landscape', 'portrait', 'city'] as const;
export type VerdictSubject = (typeof VERDICT_SUBJECTS)[number];
/** The Milky Way is rated only in a ranking, because it has windows of its own. */
export type RatedSubject = VerdictSubject | 'milkyWay';
export type VerdictLabel = 'go' | 'maybe' | 'skip';

export type Rating = {
  /** An integer in [0, 100]. */
  score: number;
  label: VerdictLabel;
  /** The first is the main reason for `label`. */
  reasons: string[];
  /** Those of `reasons` that are favourable. The others cost points. */
  benefits: string[];
};

export const MAX_SCORE = 100;
const MIN_GO_SCORE = 70;
const MIN_MAYBE_SCORE = 40;
const DISQUALIFYING_POINTS = MAX_SCORE - MIN_MAYBE_SCORE + 1;

const RULES: Record<RatedSubject, Record<string, PenaltyRule>> = {
  landscape: LANDSCAPE_RULES,
  portrait: PORTRAIT_RULES,
  city: CITY_RULES,
  milkyWay: MILKY_WAY_RULES,
};

export function getVerdictLabel(score: number): VerdictLabel {
  if (score >= MIN_GO_SCORE) return 'go';
  return score >= MIN_MAYBE_SCORE ? 'maybe' : 'skip';
}

function computePenaltyPoints(rule: PenaltyRule, weight: number, conditions: Conditions): number {
  const points = Math.round(weight * rule.getSeverity(conditions));
  return rule.isDisqualifying?.(conditions) ? Math.max(points, DISQUALIFYING_POINTS) : points;
}

function listBenefits(subject: RatedSubject, conditions: Conditions): string[] {
  return Object.values(RULES[subject])
    .filter((rule) => rule.getSeverity(conditions) === 0)
    .flatMap((rule) => rule.formatBenefit?.(conditions) ?? []);
}

/** Subtracts the weighted penalties of `subject` from 100. Each penalty yields a reason. */
export function scoreConditions(
  subject: RatedSubject,
  conditions: Conditions,
  weights: VerdictWeights,
): Rating {
  const subjectWeights: Record<string, number> = weights[subject];
  const penalties = Object.entries(RULES[subject])
    .map(([name, rule]) => ({
      rule,
      points: computePenaltyPoints(rule, subjectWeights[name] ?? 0, conditions),
    }))
    .filter(({ points }) => points > 0)
    .sort((first, second) => second.points - first.points);
  const totalPoints = penalties.reduce((sum, { points }) => sum + points, 0);
  const score = Math.max(0, MAX_SCORE - totalPoints);
  const label = getVerdictLabel(score);

  const penaltyTexts = penalties.map(({ rule }) => rule.formatPenalty(conditions));
  // Beside a reason to skip, a benefit such as "should catch colour" would mislead.
  const benefits = label === 'skip' ? [] : listBenefits(subject, conditions);
  const reasons = label === 'go' ? [...benefits, ...penaltyTexts] : [...penaltyTexts, ...benefits];
  return { score, label, reasons, benefits };
}
