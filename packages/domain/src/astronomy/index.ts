export * from './corrected-rise-set';
export { clearEphemerisCache } from './ephemeris';
export * from './light-phases';
export * from './light-windows';
export { getBodyPosition, sampleBodyPositions, type BodyPosition } from './positions';
export * from './rise-set';
export type { CelestialBody, SkyObject } from './sky-objects';
export * from './sun-events';
