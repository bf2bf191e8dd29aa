export * from './forecast-area';
export * from './labels';
export * from './rank-windows';
export * from './ranking-days';
export {
  getVerdictLabel,
  MAX_SCORE,
  VERDICT_SUBJECTS,
  type RatedSubject,
  type Rating,
  type VerdictLabel,
  type VerdictSubject,
} from './score-conditions';
export * from './sky-search';
export { SKY_TYPES, type SkyType } from './sky-types';
export * from './verdict-windows';
export * from './verdicts';
export * from './weather';
