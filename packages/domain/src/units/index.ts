export * from './counts';
export * from './lengths';
