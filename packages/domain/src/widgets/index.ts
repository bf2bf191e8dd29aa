export * from './build-timeline';
export { OPEN_APP_NOTICE } from './final-entry';
export * from './read-timeline';
export * from './timeline-schema';
