export * from './exposure-settings';
export * from './filters';
export * from './format-exposure';
export * from './lens';
export * from './parse-shutter-speed';
export * from './shutter-scale';
