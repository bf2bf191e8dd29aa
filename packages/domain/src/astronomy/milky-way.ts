import { RADIANS_PER_DEGREE, type GeoLocation } from '../geo';
import { DAY_MS, expandInterval, intersectIntervals, type Interval } from '../time';
import { excludeMoonlight, findDarkIntervals } from './dark-sky';
import { createDiurnalMotion, findHourAngleTimes, getSemidiurnalArcTurns } from './diurnal-motion';
import { createTrack, type BodyPosition } from './positions';

/** Haze hides much of the core below this geometric altitude. */
export const MIN_CORE_ALTITUDE_DEG = 10;

/**
 * Returns the parts of `interval` in which the core is at least `minAltitudeDeg` high. Its
 * declination is fixed, so they follow from one hour angle.
 */
export function findHighCoreIntervals(
  location: GeoLocation,
  interval: Interval,
  minAltitudeDeg: number,
): Interval[] {
  const motion = createDiurnalMotion('galacticCore', location.lon);
  const arcTurns = getSemidiurnalArcTurns(
    location.lat * RADIANS_PER_DEGREE,
    motion.getDeclinationRad(interval.startMs),
    minAltitudeDeg * RADIANS_PER_DEGREE,
  );
  if (arcTurns === 0) return [];
  if (arcTurns === 0.5) return [interval];

  const halfPassMs = Math.round(arcTurns * motion.msPerTurn);
  const bounds = expandInterval(interval, DAY_MS / 2);
  const passes = findHourAngleTimes('galacticCore', location, bounds, 0).map((transitMs) => ({
    startMs: transitMs - halfPassMs,
    endMs: transitMs + halfPassMs,
  }));
  return intersectIntervals(passes, [interval]);
}

/** Returns when the galactic core is high enough in a dark sky without bright moonlight. */
export function findMilkyWayWindows(
  location: GeoLocation,
  interval: Interval,
  minAltitudeDeg = MIN_CORE_ALTITUDE_DEG,
): Interval[] {
  // The cheapest condition comes first, and each later one examines only what remains.
  return findHighCoreIntervals(location, interval, minAltitudeDeg)
    .flatMap((coreInterval) => findDarkIntervals(location, coreInterval))
    .flatMap((darkInterval) => excludeMoonlight(location, darkInterval));
}

/** Returns the position of the core when it is highest in `interval`. */
export function findHighestCorePosition(location: GeoLocation, interval: Interval): BodyPosition {
  const transitsMs = findHourAngleTimes('galacticCore', location, interval, 0);
  return [interval.startMs, ...transitsMs, interval.endMs]
    .map(createTrack('galacticCore', location))
    .reduce((highest, position) =>
      position.altitudeDeg > highest.altitudeDeg ? position : highest,
    );
}
