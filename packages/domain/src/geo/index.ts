export * from './angles';
export * from './ellipsoid';
export * from './format-direction';
export * from './format-coordinates';
export * from './great-circle';
export * from './schemas';
