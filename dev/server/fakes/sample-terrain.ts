import { RADIANS_PER_DEGREE, type GeoLocation } from '@golden-hour/domain/geo';
import { TERRARIUM_OFFSET_M } from '@golden-hour/server/src/terrain/decode-tile';
import { TILE_SIZE_PX } from '@golden-hour/server/src/terrain/web-mercator';
import { PNG } from 'pngjs';

/** Returns the elevation in metres. */
type Terrain = (location: GeoLocation) => number;

/** Mountains about 15 km apart, with smaller hills on their sides. */
export function getSampleElevationM({ lat, lon }: GeoLocation): number {
  const mountainsM = 650 * Math.sin(47 * lat) * Math.sin(41 * lon);
  const hillsM = 110 * Math.sin(190 * lat + 70 * lon) * Math.sin(170 * lon - 60 * lat);
  return 800 + mountainsM + hillsM;
}

/** Returns the elevation of `terrain` at each pixel of the tile "z/x/y". */
export function sampleTile(tileId: string, terrain: Terrain): Float32Array {
  const [zoom = 0, column = 0, row = 0] = tileId.split('/').map(Number);
  const getTurns = (tileIndex: number, pixelIndex: number): number =>
    (tileIndex + (pixelIndex + 0.5) / TILE_SIZE_PX) / 2 ** zoom - 0.5;
  const lons = Array.from({ length: TILE_SIZE_PX }, (_, x) => 360 * getTurns(column, x));

  const elevationsM = new Float32Array(TILE_SIZE_PX ** 2);
  for (let y = 0; y < TILE_SIZE_PX; y += 1) {
    const lat = -Math.atan(Math.sinh(2 * Math.PI * getTurns(row, y))) / RADIANS_PER_DEGREE;
    const rowElevationsM = lons.map((lon) => terrain({ lat, lon }));
    elevationsM.set(rowElevationsM, y * TILE_SIZE_PX);
  }
  return elevationsM;
}

/** The inverse of `decodeTile`. */
export function encodeTile(elevationsM: Float32Array): Buffer {
  const png = new PNG({ width: TILE_SIZE_PX, height: TILE_SIZE_PX });
  png.data.fill(255);
  elevationsM.forEach((elevationM, index) =>
    png.data.writeUIntBE(Math.round((elevationM + TERRARIUM_OFFSET_M) * 256), 4 * index, 3),
  );
  return PNG.sync.write(png, { filterType: 1 });
}
