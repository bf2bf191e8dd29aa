import {
  computeLuminance,
  readLinearColor,
  type Box,
  type LinearColor,
  type Point,
  type RgbaImage,
} from '../image';

/** As a fraction of the face box. A cheek patch of this size misses the eye, nose and mouth. */
const PATCH_RADIUS = 0.08;
/** The byte value 250: JPEG compression spreads a saturated channel over the top few values. */
const MIN_CLIPPED_CHANNEL = 0.955;

export type SkinPatch = { color: LinearColor; luminance: number; clippedFraction: number };

/** Averages the linear light in a square around `center`, which is a fraction of `faceBox`. */
export function measureSkinPatch(image: RgbaImage, faceBox: Box, center: Point): SkinPatch {
  const getX = (offset: number): number => faceBox.x + (center.x + offset) * faceBox.width;
  const getY = (offset: number): number => faceBox.y + (center.y + offset) * faceBox.height;
  const startX = Math.max(0, Math.floor(getX(-PATCH_RADIUS)));
  const endX = Math.min(image.width, Math.ceil(getX(PATCH_RADIUS)));
  const startY = Math.max(0, Math.floor(getY(-PATCH_RADIUS)));
  const endY = Math.min(image.height, Math.ceil(getY(PATCH_RADIUS)));
  if (!(startX < endX && startY < endY)) {
    throw new RangeError(
      `faceBox must lie in the ${image.width}×${image.height} image, received ${JSON.stringify(faceBox)}`,
    );
  }

  const pixelCount = (endX - startX) * (endY - startY);
  const color = { red: 0, green: 0, blue: 0 };
  let clippedCount = 0;
  for (let y = startY; y < endY; y += 1) {
    for (let x = startX; x < endX; x += 1) {
      const { red, green, blue } = readLinearColor(image, x, y);
      color.red += red / pixelCount;
      color.green += green / pixelCount;
      color.blue += blue / pixelCount;
      if (Math.max(red, green, blue) >= MIN_CLIPPED_CHANNEL) clippedCount += 1;
    }
  }
  return { color, luminance: computeLuminance(color), clippedFraction: clippedCount / pixelCount };
}
