import type { RatedSubject, VerdictLabel } from './score-conditions';

export const SUBJECT_NAMES: Record<RatedSubject, string> = {
  landscape: 'Landscape',
  portrait: 'Portrait',
  city: 'City',
  milkyWay: 'Milky Way',
};

export const VERDICT_LABEL_NAMES: Record<VerdictLabel, string> = {
  go: 'Go',
  maybe: 'Maybe',
  skip: 'Skip',
};
