export * from './filters';
export * from './format-exposure';
export * from './parse-shutter-speed';
export * from './shutter-scale';
