import { clampValue } from '../geo';
import { computeLuminance, readLinearChannel, type RgbaImage } from '../image';

// McCamy's formula (1992) is monotonic between these slopes, which are 12,000 K and 2,000 K.
const MIN_SLOPE = -0.686;
const MAX_SLOPE = 0.846;
/** Keeps a saturated blue above the formula's pole at y = 0.1858. */
const MIN_CHROMATICITY_Y = 0.2;

function sumChannel(image: RgbaImage, channelIndex: number): number {
  let sum = 0;
  for (let byteIndex = channelIndex; byteIndex < image.data.length; byteIndex += 4)
    sum += readLinearChannel(image, byteIndex);
  return sum;
}

/** Returns the colour temperature of the mean colour to 100 K, or null for a black image. */
export function estimateWarmthK(image: RgbaImage): number | null {
  const [red, green, blue] = [sumChannel(image, 0), sumChannel(image, 1), sumChannel(image, 2)];
  // Linear sRGB to CIE XYZ.
  const x = 0.4124 * red + 0.3576 * green + 0.1805 * blue;
  const y = computeLuminance({ red, green, blue });
  const z = 0.0193 * red + 0.1192 * green + 0.9505 * blue;
  const total = x + y + z;
  if (total === 0) return null;

  const chromaticityY = Math.max(MIN_CHROMATICITY_Y, y / total);
  const slope = clampValue((x / total - 0.332) / (chromaticityY - 0.1858), MIN_SLOPE, MAX_SLOPE);
  const temperatureK = -449 * slope ** 3 + 3525 * slope ** 2 - 6823.3 * slope + 5520.33;
  return Math.round(temperatureK / 100) * 100;
}
