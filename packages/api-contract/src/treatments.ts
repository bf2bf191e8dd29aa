import { z } from 'zod';
import { randomIdSchema } from './random-id';

export const treatmentsQuerySchema = z.strictObject({ installId: randomIdSchema });

/** The points that a penalty costs at its full severity. See docs/calculations/verdicts.md. */
const weightSchema = z.number().min(0).max(100);

const landscapeWeightsSchema = z.object({
  plainSky: weightSchema.default(35),
  thickCloud: weightSchema.default(45),
  lowCloud: weightSchema.default(70),
  rain: weightSchema.default(50),
  fog: weightSchema.default(35),
  wind: weightSchema.default(20),
  ridge: weightSchema.default(35),
  highSun: weightSchema.default(40),
  darkness: weightSchema.default(70),
});

const portraitWeightsSchema = z.object({
  harshSun: weightSchema.default(55),
  changingLight: weightSchema.default(20),
  rain: weightSchema.default(75),
  fog: weightSchema.default(15),
  wind: weightSchema.default(40),
  darkness: weightSchema.default(75),
});

const cityWeightsSchema = z.object({
  overcast: weightSchema.default(35),
  dryStreets: weightSchema.default(10),
  rain: weightSchema.default(65),
  fog: weightSchema.default(35),
  haze: weightSchema.default(15),
  wind: weightSchema.default(20),
  daylight: weightSchema.default(65),
  darkness: weightSchema.default(40),
});

const milkyWayWeightsSchema = z.object({
  ridge: weightSchema.default(100),
  cloud: weightSchema.default(100),
  fog: weightSchema.default(70),
  haze: weightSchema.default(15),
  wind: weightSchema.default(20),
  shortWindow: weightSchema.default(50),
});

const verdictWeightsSchema = z.object({
  landscape: landscapeWeightsSchema.prefault({}),
  portrait: portraitWeightsSchema.prefault({}),
  city: cityWeightsSchema.prefault({}),
  milkyWay: milkyWayWeightsSchema.prefault({}),
});
export type VerdictWeights = z.infer<typeof verdictWeightsSchema>;

const paywallCopySchema = z.object({
  headline: z.string().min(1).max(60).default('Be there for the good light'),
  body: z
    .string()
    .min(1)
    .max(300)
    .default('Light times, forecast verdicts, the night sky and every tool, wherever you stand.'),
});

/** Every field has a default, so a treatment states only what it changes. */
export const treatmentsSchema = z.object({
  name: z.string().default('default'),
  verdictWeights: verdictWeightsSchema.prefault({}),
  paywallCopy: paywallCopySchema.prefault({}),
});
export type Treatments = z.infer<typeof treatmentsSchema>;

export const DEFAULT_TREATMENTS = treatmentsSchema.parse({});
