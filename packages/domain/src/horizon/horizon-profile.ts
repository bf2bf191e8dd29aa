import { normalizeAzimuthDeg, type Direction } from '../geo';

export const MIN_HORIZON_POINT_COUNT = 3;

/** A sweep starts and ends at its largest gap, unless that gap is at most this wide. */
const MAX_CLOSING_GAP_DEG = 45;
/** No gap wider than this is interpolated. */
const MAX_INTERPOLATED_GAP_DEG = 120;

/** Returns the apparent altitude of the ridge, or null where `azimuthDeg` is unmeasured. */
export type HorizonLookup = (azimuthDeg: number) => number | null;

/** The part of a profile from one point clockwise to the next. */
type Segment = { start: Direction; endAltitudeDeg: number; widthDeg: number };

function listSegments(points: readonly Direction[]): Segment[] {
  const sortedPoints = points
    .map(({ azimuthDeg, altitudeDeg }) => ({
      azimuthDeg: normalizeAzimuthDeg(azimuthDeg),
      altitudeDeg,
    }))
    .sort((first, second) => first.azimuthDeg - second.azimuthDeg);
  return sortedPoints.map((start, index) => {
    const end = sortedPoints[(index + 1) % sortedPoints.length] ?? start;
    const widthDeg = normalizeAzimuthDeg(end.azimuthDeg - start.azimuthDeg);
    return { start, endAltitudeDeg: end.altitudeDeg, widthDeg };
  });
}

/** Binary search. An azimuth before the first point lies in the last segment, across north. */
function findSegment(segments: readonly Segment[], azimuthDeg: number): Segment | undefined {
  let lowIndex = 0;
  let highIndex = segments.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const segment = segments[middleIndex];
    if (segment && segment.start.azimuthDeg <= azimuthDeg) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return segments.at(lowIndex - 1);
}

/** Interpolates linearly between `points`, which may be in any order. */
export function createHorizonLookup(points: readonly Direction[]): HorizonLookup {
  const segments = listSegments(points);
  const largestWidthDeg = Math.max(...segments.map(({ widthDeg }) => widthDeg));
  const closingSegment = segments.filter(({ widthDeg }) => widthDeg === largestWidthDeg).at(-1);

  return (azimuthDeg) => {
    const segment = findSegment(segments, normalizeAzimuthDeg(azimuthDeg));
    if (!segment) return null;
    const { start, endAltitudeDeg, widthDeg } = segment;
    const offsetDeg = normalizeAzimuthDeg(azimuthDeg - start.azimuthDeg);
    if (offsetDeg === 0) return start.altitudeDeg;
    const maxWidthDeg = segment === closingSegment ? MAX_CLOSING_GAP_DEG : MAX_INTERPOLATED_GAP_DEG;
    if (widthDeg === 0 || widthDeg > maxWidthDeg) return null;
    return start.altitudeDeg + ((endAltitudeDeg - start.altitudeDeg) * offsetDeg) / widthDeg;
  };
}

/** Returns one profile that follows `measuredPoints` inside their range and terrain elsewhere. */
export function mergeHorizonProfiles(
  measuredPoints: readonly Direction[],
  terrainPoints: readonly Direction[],
): Direction[] {
  const getMeasuredAltitudeDeg = createHorizonLookup(measuredPoints);
  const mergedTerrainPoints = terrainPoints.map(({ azimuthDeg, altitudeDeg }) => ({
    azimuthDeg,
    altitudeDeg: getMeasuredAltitudeDeg(azimuthDeg) ?? altitudeDeg,
  }));
  return [...measuredPoints, ...mergedTerrainPoints];
}
