import { z } from 'zod';
import { computeExposureValue } from '../exposure';

/** Android reports 0 for a tag that it cannot parse. */
const positiveTagSchema = z.number().positive().nullable().catch(null);

const exifSchema = z.object({
  ExposureTime: positiveTagSchema,
  FNumber: positiveTagSchema,
  /** An array on iOS, and a number on Android. */
  ISOSpeedRatings: z
    .union([z.array(positiveTagSchema).transform(([iso]) => iso), positiveTagSchema])
    .optional(),
  /** Android */
  FocalLengthIn35mmFilm: positiveTagSchema,
  /** iOS */
  FocalLenIn35mmFilm: positiveTagSchema,
});

/** A value is null when a tag that it needs is missing. */
export type StillTags = { exposureValue: number | null; equivalentFocalLengthMm: number | null };

export function readStillTags(exif: unknown): StillTags {
  const { data: tags } = exifSchema.safeParse(exif);
  if (!tags) return { exposureValue: null, equivalentFocalLengthMm: null };

  const { ISOSpeedRatings: iso, ExposureTime: shutterSec, FNumber: fNumber } = tags;
  return {
    exposureValue:
      iso && shutterSec && fNumber ? computeExposureValue({ iso, shutterSec, fNumber }) : null,
    equivalentFocalLengthMm: tags.FocalLengthIn35mmFilm ?? tags.FocalLenIn35mmFilm,
  };
}
