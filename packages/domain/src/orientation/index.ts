export * from './calibration';
export * from './device-axes';
export * from './magnetic-declination';
