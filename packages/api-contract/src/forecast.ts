import { z } from 'zod';

const RECORD_STEP_MS = 3_600_000;

const percentageSchema = z.number().min(0).max(100);

/** The weather at `time`, with the precipitation of the hour that starts then. */
const forecastHourSchema = z.object({
  time: z.iso.datetime(),
  cloudTotal: percentageSchema,
  cloudLow: percentageSchema,
  cloudMid: percentageSchema,
  cloudHigh: percentageSchema,
  /** Null is unknown, not zero. */
  fog: percentageSchema.nullable(),
  humidity: percentageSchema,
  tempC: z.number(),
  precipMm: z.number().min(0),
  windSpeedMps: z.number().min(0).nullable().default(null),
  /** The record derives from 6-hourly data, so it is less certain. */
  isInterpolated: z.boolean().default(false),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

function areConsecutiveHours(hours: ForecastHour[]): boolean {
  const startMs = Date.parse(hours[0]?.time ?? '');
  return hours.every(({ time }, index) => Date.parse(time) === startMs + index * RECORD_STEP_MS);
}

export const forecastSchema = z.object({
  hours: z.array(forecastHourSchema).min(1).refine(areConsecutiveHours, 'must be one hour apart'),
  /** When the provider issued the forecast. Its age counts from here, through every cache. */
  updatedAt: z.iso.datetime(),
  attribution: z.string(),
  licenseUrl: z.url({ protocol: /^https$/ }).nullable(),
});
export type Forecast = z.infer<typeof forecastSchema>;
