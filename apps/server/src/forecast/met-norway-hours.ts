import type { ForecastHour } from '@golden-hour/api-contract';
import { clampValue } from '@golden-hour/domain/geo';
import { HOUR_MS } from '@golden-hour/domain/time';
import { z } from 'zod';

/** A model value slightly out of range must not cost the whole forecast. */
const percentageSchema = z.number().transform((value) => clampValue(value, 0, 100));

const instantDetailsSchema = z.object({
  cloud_area_fraction: percentageSchema,
  cloud_area_fraction_low: percentageSchema,
  cloud_area_fraction_medium: percentageSchema,
  cloud_area_fraction_high: percentageSchema,
  fog_area_fraction: percentageSchema.optional(),
  relative_humidity: percentageSchema,
  air_temperature: z.number(),
  wind_speed: z.number().optional(),
});

const periodSchema = z.object({
  details: z.object({ precipitation_amount: z.number().optional() }).optional(),
});

const timeStepSchema = z.object({
  time: z.iso.datetime(),
  data: z.object({
    instant: z.object({ details: instantDetailsSchema }),
    next_1_hours: periodSchema.optional(),
    next_6_hours: periodSchema.optional(),
  }),
});
type TimeStep = z.infer<typeof timeStepSchema>;

const LONG_STEP_HOURS = 6;

function getHourlyPrecipMm({ data }: TimeStep, stepHours: number): number | undefined {
  const oneHourMm = data.next_1_hours?.details?.precipitation_amount;
  if (stepHours === 1 && oneHourMm !== undefined) return oneHourMm;
  const sixHoursMm = data.next_6_hours?.details?.precipitation_amount;
  return sixHoursMm === undefined ? oneHourMm : Number((sixHoursMm / LONG_STEP_HOURS).toFixed(2));
}

/** Returns one record for each hour from `step` up to, but not including, `nextStep`. */
function expandTimeStep(step: TimeStep, nextStep: TimeStep): ForecastHour[] {
  const startMs = Date.parse(step.time);
  const stepHours = (Date.parse(nextStep.time) - startMs) / HOUR_MS;
  const precipMm = getHourlyPrecipMm(step, stepHours);
  if (precipMm === undefined) return [];
  const start = step.data.instant.details;
  const end = nextStep.data.instant.details;

  return Array.from({ length: stepHours }, (_, hourIndex) => {
    const interpolateValue = (startValue: number, endValue = startValue): number =>
      Number((startValue + ((endValue - startValue) * hourIndex) / stepHours).toFixed(1));
    return {
      time: new Date(startMs + hourIndex * HOUR_MS).toISOString().replace('.000', ''),
      cloudTotal: interpolateValue(start.cloud_area_fraction, end.cloud_area_fraction),
      cloudLow: interpolateValue(start.cloud_area_fraction_low, end.cloud_area_fraction_low),
      cloudMid: interpolateValue(start.cloud_area_fraction_medium, end.cloud_area_fraction_medium),
      cloudHigh: interpolateValue(start.cloud_area_fraction_high, end.cloud_area_fraction_high),
      // The 6-hourly steps have no fog to interpolate towards.
      fog: hourIndex === 0 ? (start.fog_area_fraction ?? null) : null,
      humidity: interpolateValue(start.relative_humidity, end.relative_humidity),
      tempC: interpolateValue(start.air_temperature, end.air_temperature),
      precipMm,
      windSpeedMps:
        start.wind_speed === undefined ? null : interpolateValue(start.wind_speed, end.wind_speed),
      isInterpolated: stepHours > 1,
    };
  });
}

/** The last step has no precipitation, so it serves only as the end of an interpolation. */
function convertToHours(steps: TimeStep[]): ForecastHour[] {
  return steps.flatMap((step, index) => {
    const nextStep = steps[index + 1];
    return nextStep ? expandTimeStep(step, nextStep) : [];
  });
}

/** Parses a Locationforecast 2.0 body, whose steps grow from one hour to six, into hourly records. */
export const metNorwayHoursSchema = z
  .object({ properties: z.object({ timeseries: z.array(timeStepSchema) }) })
  .transform(({ properties }) => convertToHours(properties.timeseries));
