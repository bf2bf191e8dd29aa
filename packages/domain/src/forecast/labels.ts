import type { VerdictLabel, VerdictSubject } from './score-conditions';

export const SUBJECT_NAMES: Record<VerdictSubject, string> = {
  landscape: 'Landscape',
  portrait: 'Portrait',
  city: 'City',
};

export const VERDICT_LABEL_NAMES: Record<VerdictLabel, string> = {
  go: 'Go',
  maybe: 'Maybe',
  skip: 'Skip',
};
