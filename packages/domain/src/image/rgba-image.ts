import { decode } from 'jpeg-js';

/** sRGB pixels, four bytes each, row by row from the top left. */
export type RgbaImage = { width: number; height: number; data: Uint8Array };

export function decodeJpeg(bytes: Uint8Array): RgbaImage {
  return decode(bytes, { useTArray: true });
}

/** The sRGB transfer function (IEC 61966-2-1) at each byte value. */
const LINEAR_VALUES = Array.from({ length: 256 }, (_, byteValue) => {
  const encoded = byteValue / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
});

/** Returns the channel at `byteIndex` as linear light from 0 to 1. */
export function readLinearChannel({ data }: RgbaImage, byteIndex: number): number {
  return LINEAR_VALUES[data[byteIndex] ?? 0] ?? 0;
}
