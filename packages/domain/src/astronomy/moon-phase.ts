import { SearchMoonPhase } from 'astronomy-engine';
import { RADIANS_PER_DEGREE } from '../geo';
import { getEphemeris, type GeocentricVector } from './ephemeris';

export type MoonIllumination = {
  /** The lit fraction of the disc as seen from the Earth's centre, from 0 to 1. */
  illuminatedFraction: number;
  isWaxing: boolean;
};

/** The obliquity of the ecliptic at J2000 (Meeus, equation 22.2). */
const OBLIQUITY_RAD = 23.4393 * RADIANS_PER_DEGREE;
const COS_OBLIQUITY = Math.cos(OBLIQUITY_RAD);
const SIN_OBLIQUITY = Math.sin(OBLIQUITY_RAD);

/** New and full moon keep their names for about two days, and a quarter for about one. */
const NEW_OR_FULL_TOLERANCE = 0.01;
const QUARTER_TOLERANCE = 0.06;

const PHASE_ELONGATIONS_DEG = { new: 0, full: 180 };
/** Exceeds the longest lunation, 29.9 days. */
const PHASE_SEARCH_DAYS = 31;

function getEclipticY({ y, z }: GeocentricVector): number {
  return y * COS_OBLIQUITY + z * SIN_OBLIQUITY;
}

function computeDotProduct(first: GeocentricVector, second: GeocentricVector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Derives the lit fraction from the sun–moon–Earth angle (Meeus, equation 48.1). */
export function getMoonIllumination(timeMs: number): MoonIllumination {
  const sun = getEphemeris('sun')(timeMs);
  const moon = getEphemeris('moon')(timeMs);
  const sunToMoon = { x: moon.x - sun.x, y: moon.y - sun.y, z: moon.z - sun.z };
  const cosPhaseAngle =
    computeDotProduct(moon, sunToMoon) /
    Math.sqrt(computeDotProduct(moon, moon) * computeDotProduct(sunToMoon, sunToMoon));
  return {
    illuminatedFraction: (1 + cosPhaseAngle) / 2,
    // A waxing moon is less than 180° east of the sun along the ecliptic.
    isWaxing: sun.x * getEclipticY(moon) > getEclipticY(sun) * moon.x,
  };
}

/** "New moon", "Waxing crescent", "First quarter", … */
export function formatMoonPhaseName({ illuminatedFraction, isWaxing }: MoonIllumination): string {
  if (illuminatedFraction < NEW_OR_FULL_TOLERANCE) return 'New moon';
  if (illuminatedFraction > 1 - NEW_OR_FULL_TOLERANCE) return 'Full moon';
  if (Math.abs(illuminatedFraction - 0.5) <= QUARTER_TOLERANCE) {
    return isWaxing ? 'First quarter' : 'Last quarter';
  }
  const shapeName = illuminatedFraction < 0.5 ? 'crescent' : 'gibbous';
  return `${isWaxing ? 'Waxing' : 'Waning'} ${shapeName}`;
}

/** "9% lit" */
export function formatMoonIllumination({ illuminatedFraction }: MoonIllumination): string {
  return `${Math.round(illuminatedFraction * 100)}% lit`;
}

/** Returns the instant of the first new or full moon after `timeMs`. */
export function findNextMoonPhaseMs(phase: 'new' | 'full', timeMs: number): number {
  const time = SearchMoonPhase(PHASE_ELONGATIONS_DEG[phase], new Date(timeMs), PHASE_SEARCH_DAYS);
  if (!time) throw new RangeError(`No ${phase} moon in ${PHASE_SEARCH_DAYS} days from ${timeMs}`);
  return time.date.getTime();
}
