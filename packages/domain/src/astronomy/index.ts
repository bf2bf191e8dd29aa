export * from './alignment-misses';
export {
  findAlignments,
  type Alignment,
  type AlignmentQuery,
  type AngularTolerance,
  type Approach,
} from './alignments';
export * from './corrected-rise-set';
export * from './daily-events';
export { findDarkIntervals, findStarlightIntervals } from './dark-sky';
export * from './direct-sun';
export * from './eclipse-contacts';
export { clearEphemerisCache } from './ephemeris';
export * from './labels';
export * from './light-matches';
export * from './light-phases';
export * from './light-windows';
export * from './lunar-eclipses';
export { findHighestCorePosition, findMilkyWayWindows, MIN_CORE_ALTITUDE_DEG } from './milky-way';
export * from './milky-way-outlook';
export * from './moon-phase';
export * from './night-calendar';
export * from './nights';
export { getBodyPosition, sampleBodyPositions, type BodyPosition } from './positions';
export { getGeometricAltitudeDeg } from './refraction';
export * from './ridge-occlusion';
export * from './rise-set';
export type { CelestialBody, SkyObject } from './sky-objects';
export * from './sun-altitude-intervals';
export * from './sun-events';
