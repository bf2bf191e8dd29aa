import type { TileLoader } from './tile-cache';
import { formatTileId, TILE_SIZE_PX, type Pixel } from './web-mercator';

/** A rectangle of the map, row by row. `origin` is its top left pixel. */
export type ElevationGrid = { origin: Pixel; widthPx: number; elevationsM: Float32Array };

function getTileRange(coordinatesPx: number[]): { start: number; count: number } {
  const start = Math.floor(Math.min(...coordinatesPx) / TILE_SIZE_PX);
  // Interpolation also reads the next pixel.
  const last = Math.floor((Math.max(...coordinatesPx) + 1) / TILE_SIZE_PX);
  return { start, count: last - start + 1 };
}

/** Joins `tiles`, which are listed row by row, into one raster. */
function mergeTiles(tiles: Float32Array[], columnCount: number): Float32Array {
  const raster = new Float32Array(tiles.length * TILE_SIZE_PX ** 2);
  for (const [tileIndex, tile] of tiles.entries()) {
    const left = (tileIndex % columnCount) * TILE_SIZE_PX;
    const top = Math.floor(tileIndex / columnCount) * TILE_SIZE_PX;
    for (let y = 0; y < TILE_SIZE_PX; y += 1) {
      const scanline = tile.subarray(y * TILE_SIZE_PX, (y + 1) * TILE_SIZE_PX);
      raster.set(scanline, (top + y) * columnCount * TILE_SIZE_PX + left);
    }
  }
  return raster;
}

/** Covers the bounding box of `pixels`. Rejects when any tile is missing. */
export async function loadElevationGrid(
  loadTile: TileLoader,
  zoom: number,
  pixels: Pixel[],
): Promise<ElevationGrid> {
  const columns = getTileRange(pixels.map(({ x }) => x));
  const rows = getTileRange(pixels.map(({ y }) => y));
  const tileIds = Array.from({ length: columns.count * rows.count }, (_, index) => {
    const row = rows.start + Math.floor(index / columns.count);
    return formatTileId(zoom, columns.start + (index % columns.count), row);
  });
  const tiles = await Promise.all(tileIds.map((tileId) => loadTile(tileId)));
  return {
    origin: { x: columns.start * TILE_SIZE_PX, y: rows.start * TILE_SIZE_PX },
    widthPx: columns.count * TILE_SIZE_PX,
    elevationsM: mergeTiles(tiles, columns.count),
  };
}

/** Interpolates bilinearly. A pixel below `waterLevelM` is sea floor, and counts as the surface. */
export function sampleElevationM(
  { origin, widthPx, elevationsM }: ElevationGrid,
  { x, y }: Pixel,
  waterLevelM: number,
): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const index = (top - origin.y) * widthPx + (left - origin.x);
  const topLeftM = Math.max(waterLevelM, elevationsM[index] ?? NaN);
  const topRightM = Math.max(waterLevelM, elevationsM[index + 1] ?? NaN);
  const bottomLeftM = Math.max(waterLevelM, elevationsM[index + widthPx] ?? NaN);
  const bottomRightM = Math.max(waterLevelM, elevationsM[index + widthPx + 1] ?? NaN);
  const topM = topLeftM + (topRightM - topLeftM) * (x - left);
  const bottomM = bottomLeftM + (bottomRightM - bottomLeftM) * (x - left);
  return topM + (bottomM - topM) * (y - top);
}
