import { z } from 'zod';

/** The third-stop scale as cameras mark it. Fast lenses close no further than f/16. */
export const F_NUMBERS: readonly number[] = [
  1, 1.1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.5, 2.8, 3.2, 3.5, 4, 4.5, 5, 5.6, 6.3, 7.1, 8, 9, 10, 11,
  13, 14, 16,
];

export const MAX_WIDEST_F_NUMBER = 8;

export const lensSchema = z.object({
  widestFNumber: z.number().min(1).max(MAX_WIDEST_F_NUMBER),
  /** The full-frame equivalent. */
  focalLengthMm: z.number().min(10).max(600),
});
export type Lens = z.infer<typeof lensSchema>;

export const DEFAULT_LENS: Lens = { widestFNumber: 2.8, focalLengthMm: 50 };

/** "f/2.8" */
export function formatFNumber(fNumber: number): string {
  return `f/${fNumber}`;
}

/** "50 mm" */
export function formatFocalLength(focalLengthMm: number): string {
  return `${focalLengthMm} mm`;
}

/** "50 mm f/2.8" */
export function formatLens({ focalLengthMm, widestFNumber }: Lens): string {
  return `${formatFocalLength(focalLengthMm)} ${formatFNumber(widestFNumber)}`;
}
