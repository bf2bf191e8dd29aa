export * from './error';
export * from './events';
export * from './forecast';
export * from './geocode';
export * from './location-query';
export * from './treatments';
export * from './horizon';
