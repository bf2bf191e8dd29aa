import { readLinearChannel, type RgbaImage } from './rgba-image';

/** Linear light in the sRGB primaries. White is 1 in each channel. */
export type LinearColor = { red: number; green: number; blue: number };

export function readLinearColor(image: RgbaImage, x: number, y: number): LinearColor {
  const byteIndex = 4 * (y * image.width + x);
  return {
    red: readLinearChannel(image, byteIndex),
    green: readLinearChannel(image, byteIndex + 1),
    blue: readLinearChannel(image, byteIndex + 2),
  };
}

/** Returns the relative luminance, with the weights of ITU-R BT.709. */
export function computeLuminance({ red, green, blue }: LinearColor): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
