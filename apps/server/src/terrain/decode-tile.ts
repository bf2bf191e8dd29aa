import { PNG } from 'pngjs';
import { UpstreamError } from '../upstream/upstream-error';
import { TILE_SIZE_PX } from './web-mercator';

export const TERRARIUM_OFFSET_M = 32_768;

function readRgbaBytes(png: Buffer): Buffer {
  try {
    const { width, height, data } = PNG.sync.read(png);
    if (width === TILE_SIZE_PX && height === TILE_SIZE_PX) return data;
  } catch (error) {
    throw new UpstreamError('A terrain tile is not a valid PNG', { cause: error });
  }
  throw new UpstreamError(`A terrain tile is not ${TILE_SIZE_PX} pixels square`);
}

/** Returns the elevations of a Terrarium tile in metres, row by row. */
export function decodeTile(png: Buffer): Float32Array {
  const bytes = readRgbaBytes(png);
  const elevationsM = new Float32Array(TILE_SIZE_PX ** 2);
  for (let index = 0; index < elevationsM.length; index += 1) {
    // Red, green and blue form one fixed-point number with 8 fraction bits.
    elevationsM[index] = bytes.readUIntBE(4 * index, 3) / 256 - TERRARIUM_OFFSET_M;
  }
  return elevationsM;
}
