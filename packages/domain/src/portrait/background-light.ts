import { computeLuminance, readLinearColor, type Box, type RgbaImage } from '../image';

export type BackgroundLight = {
  /** The mean in linear light, from 0 to 1. */
  luminance: number;
  /** Whether part of it is nearly white, as the sky around the sun is. */
  hasGlare: boolean;
};

const MIN_GLARE_LUMINANCE = 0.8;
const MIN_GLARE_FRACTION = 0.01;
/** Hair and shoulders extend this fraction of the face box beyond it. */
const PERSON_MARGIN = 0.3;

function isOnPerson(faceBox: Box, x: number, y: number): boolean {
  const marginPx = faceBox.width * PERSON_MARGIN;
  return (
    x >= faceBox.x - marginPx &&
    x < faceBox.x + faceBox.width + marginPx &&
    y >= faceBox.y - marginPx
  );
}

/** Measures `image` outside the faces and the bodies below them. Null when they fill it. */
export function measureBackgroundLight(
  image: RgbaImage,
  faceBoxes: readonly Box[],
): BackgroundLight | null {
  let pixelCount = 0;
  let glareCount = 0;
  let luminanceSum = 0;
  for (let y = 0; y < image.height; y += 1) {
    for (let x = 0; x < image.width; x += 1) {
      if (faceBoxes.some((faceBox) => isOnPerson(faceBox, x, y))) continue;
      const luminance = computeLuminance(readLinearColor(image, x, y));
      pixelCount += 1;
      luminanceSum += luminance;
      if (luminance >= MIN_GLARE_LUMINANCE) glareCount += 1;
    }
  }
  if (pixelCount === 0) return null;
  return {
    luminance: luminanceSum / pixelCount,
    hasGlare: glareCount / pixelCount >= MIN_GLARE_FRACTION,
  };
}
