import { normalizeAzimuthDeg } from './angles';

const NORTH = { name: 'north', abbreviation: 'N' };
const COMPASS_POINTS = [
  NORTH,
  { name: 'north-east', abbreviation: 'NE' },
  { name: 'east', abbreviation: 'E' },
  { name: 'south-east', abbreviation: 'SE' },
  { name: 'south', abbreviation: 'S' },
  { name: 'south-west', abbreviation: 'SW' },
  { name: 'west', abbreviation: 'W' },
  { name: 'north-west', abbreviation: 'NW' },
];

function getCompassPoint(azimuthDeg: number): typeof NORTH {
  // From 337.5° the index is one past the last point, which is north again.
  return COMPASS_POINTS[Math.round(normalizeAzimuthDeg(azimuthDeg) / 45)] ?? NORTH;
}

/** "south-east" */
export function formatCompassName(azimuthDeg: number): string {
  return getCompassPoint(azimuthDeg).name;
}

/** "269°" */
export function formatAzimuth(azimuthDeg: number): string {
  return `${normalizeAzimuthDeg(Math.round(azimuthDeg))}°`;
}

/** "269° W" */
export function formatBearing(azimuthDeg: number): string {
  return `${formatAzimuth(azimuthDeg)} ${getCompassPoint(azimuthDeg).abbreviation}`;
}

/** "14.2° high", "3.0° below" or "on the horizon" */
export function formatAltitude(altitudeDeg: number, fractionDigits = 1): string {
  const magnitudeText = Math.abs(altitudeDeg).toFixed(fractionDigits);
  if (Number(magnitudeText) === 0) return 'on the horizon';
  return `${magnitudeText}° ${altitudeDeg > 0 ? 'high' : 'below'}`;
}
