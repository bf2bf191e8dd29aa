export * from './durations';
export * from './format-relative-date';
export * from './format-time';
export * from './intervals';
export * from './local-days';
export * from './time-zones';
