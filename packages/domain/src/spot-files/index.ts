export type { OtherContent } from './document-reader';
export * from './duplicates';
export * from './limits';
export * from './parse-spot-file';
export * from './progress';
export * from './serialize-spots';
export * from './spot-file-error';
export type { ImportedSpot, SkipReason } from './validate-point';
