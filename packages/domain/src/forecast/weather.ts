import type { ForecastHour } from '@golden-hour/api-contract';
import { HOUR_MS, type Interval } from '../time';

/** Streets stay wet for about this long after rain. */
export const RECENT_PRECIP_HOURS = 3;

/** The mean weather of an interval. Cloud, fog and humidity are percentages; null is unknown. */
export type Weather = Omit<ForecastHour, 'time' | 'precipMm'> & {
  precipMmPerHour: number;
  /** The total of the `RECENT_PRECIP_HOURS` before the interval. */
  recentPrecipMm: number;
};

type NumericField = Exclude<keyof ForecastHour, 'time' | 'isInterpolated'>;
type WeightedHour = { hour: ForecastHour; overlapMs: number };

/** Returns the time from the first record to one hour after the last. */
export function getForecastInterval(hours: ForecastHour[]): Interval {
  const startMs = hours[0] ? Date.parse(hours[0].time) : 0;
  return { startMs, endMs: startMs + hours.length * HOUR_MS };
}

/** Weights each record by the overlap of `interval` with the hour that starts at its time. */
function listWeightedHours(hours: ForecastHour[], { startMs, endMs }: Interval): WeightedHour[] {
  const originMs = getForecastInterval(hours).startMs;
  const startIndex = Math.max(0, Math.floor((startMs - originMs) / HOUR_MS));
  const endIndex = Math.max(0, Math.ceil((endMs - originMs) / HOUR_MS));
  return hours.slice(startIndex, endIndex).map((hour, index) => {
    const timeMs = originMs + (startIndex + index) * HOUR_MS;
    return { hour, overlapMs: Math.min(endMs, timeMs + HOUR_MS) - Math.max(startMs, timeMs) };
  });
}

function averageField(weightedHours: WeightedHour[], field: NumericField): number | null {
  let weightedSum = 0;
  let totalMs = 0;
  for (const { hour, overlapMs } of weightedHours) {
    const value = hour[field];
    if (value === null) continue;
    weightedSum += value * overlapMs;
    totalMs += overlapMs;
  }
  return totalMs === 0 ? null : weightedSum / totalMs;
}

function sumPrecipMm(weightedHours: WeightedHour[]): number {
  return weightedHours.reduce(
    (sumMm, { hour, overlapMs }) => sumMm + (hour.precipMm * overlapMs) / HOUR_MS,
    0,
  );
}

/** Returns the mean weather of the part of `interval` that `hours` cover, or null if none. */
export function averageWeather(hours: ForecastHour[], interval: Interval): Weather | null {
  const { startMs, endMs } = interval;
  // Every value but precipitation is instantaneous, and stands for the half hour on either side.
  const nearestHours = listWeightedHours(hours, {
    startMs: startMs + HOUR_MS / 2,
    endMs: endMs + HOUR_MS / 2,
  });
  if (nearestHours.length === 0) return null;

  const getMean = (field: NumericField): number =>
    Math.round(averageField(nearestHours, field) ?? 0);
  const recentInterval = { startMs: startMs - RECENT_PRECIP_HOURS * HOUR_MS, endMs: startMs };
  return {
    cloudTotal: getMean('cloudTotal'),
    cloudLow: getMean('cloudLow'),
    cloudMid: getMean('cloudMid'),
    cloudHigh: getMean('cloudHigh'),
    humidity: getMean('humidity'),
    tempC: getMean('tempC'),
    fog: averageField(nearestHours, 'fog'),
    windSpeedMps: averageField(nearestHours, 'windSpeedMps'),
    precipMmPerHour: averageField(listWeightedHours(hours, interval), 'precipMm') ?? 0,
    recentPrecipMm: sumPrecipMm(listWeightedHours(hours, recentInterval)),
    isInterpolated: nearestHours.some(({ hour }) => hour.isInterpolated),
  };
}
