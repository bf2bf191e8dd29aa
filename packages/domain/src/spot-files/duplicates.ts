import type { ImportedSpot } from './validate-point';

type ComparedSpot = Pick<ImportedSpot, 'name' | 'lat' | 'lon' | 'facingAzimuthDeg'>;

/** Positions are compared on a grid of about 1 m, because other apps round coordinates. */
const GRID_CELLS_PER_DEGREE = 100_000;

function listKeys({ name, lat, lon, facingAzimuthDeg }: ComparedSpot): string[] {
  const cell = `${Math.round(lat * GRID_CELLS_PER_DEGREE)},${Math.round(lon * GRID_CELLS_PER_DEGREE)}`;
  return [`${cell} name ${name}`, `${cell} facing ${facingAzimuthDeg}`];
}

/**
 * Returns a filter that passes each new spot once. A spot is already saved when one at its
 * position has its name or its facing direction, so that editing either does not bring it back.
 */
export function createNewSpotFilter(
  savedSpots: readonly ComparedSpot[],
): (spot: ComparedSpot) => boolean {
  const savedKeys = new Set(savedSpots.flatMap(listKeys));
  const passedKeys = new Set<string>();

  return (spot) => {
    const keys = listKeys(spot);
    const isNew = !keys.some((key) => savedKeys.has(key)) && !passedKeys.has(keys.join());
    passedKeys.add(keys.join());
    return isNew;
  };
}
