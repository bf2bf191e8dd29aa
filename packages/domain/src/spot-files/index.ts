export * from './duplicates';
export * from './limits';
export * from './parse-spot-file';
export * from './serialize-spots';
export * from './spot-file-error';
export type { ImportedSpot, SkipReason } from './validate-point';
