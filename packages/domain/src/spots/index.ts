export * from './light-side';
export * from './nearby-time-zones';
export * from './nearest-spots';
export * from './spot-fields';
export * from './spot-search';
