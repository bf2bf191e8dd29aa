import { RADIANS_PER_DEGREE, type GeoLocation } from '@golden-hour/domain/geo';

export const TILE_SIZE_PX = 256;

/** A position on the world map of one zoom level. Whole numbers are the centres of pixels. */
export type Pixel = { x: number; y: number };

/** A `lon` beyond ±180° continues past the edge of the map. */
export function projectLocation({ lat, lon }: GeoLocation, zoom: number): Pixel {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const northingTurns = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: (0.5 + lon / 360) * worldSizePx - 0.5, y: (0.5 - northingTurns) * worldSizePx - 0.5 };
}

/** Returns "z/x/y". A `column` past the edge of the map wraps around. */
export function formatTileId(zoom: number, column: number, row: number): string {
  const columnCount = 2 ** zoom;
  return `${zoom}/${(column + columnCount) % columnCount}/${row}`;
}
