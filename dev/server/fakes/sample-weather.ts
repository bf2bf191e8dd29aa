import type { Forecast, ForecastHour } from '@golden-hour/api-contract';
import type { GeoLocation } from '@golden-hour/domain/geo';
import { DAY_MS, HOUR_MS } from '@golden-hour/domain/time';

export type SampleSky = Omit<ForecastHour, 'time' | 'isInterpolated'>;

const clear: SampleSky = {
  cloudTotal: 4,
  cloudLow: 0,
  cloudMid: 0,
  cloudHigh: 4,
  fog: 0,
  humidity: 60,
  tempC: 15,
  precipMm: 0,
  windSpeedMps: 3,
};
const broken = { ...clear, cloudTotal: 58, cloudLow: 10, cloudMid: 25, cloudHigh: 55 };
const windy = { ...broken, cloudTotal: 68, cloudLow: 55, windSpeedMps: 11 };
const overcast = { ...clear, cloudTotal: 98, cloudLow: 95, cloudMid: 50, humidity: 88 };
const fog = { ...clear, cloudTotal: 80, cloudLow: 80, fog: 75, humidity: 99, windSpeedMps: 1 };
const rain = { ...overcast, cloudMid: 95, cloudHigh: 70, humidity: 95, precipMm: 2.6 };
const drizzle = { ...broken, cloudTotal: 75, cloudLow: 35, precipMm: 0.3 };

export const SAMPLE_SKIES = { clear, broken, windy, overcast, fog, rain, drizzle };

/** The sky before and after noon, on each of ten days. */
const HALF_DAY_SKIES = [
  [clear, broken],
  [fog, overcast],
  [rain, drizzle],
  [clear, clear],
  [broken, windy],
  [overcast, rain],
  [fog, broken],
  [clear, windy],
  [overcast, overcast],
  [broken, clear],
].flat();

/** At the preview's default location, the sequence starts with its first day. */
const SEQUENCE_ORIGIN = { lat: 38.78, lon: -9.5 };
/** The sequence is rotated by one day about every 10 km. */
const ROTATION_DAYS_PER_DEGREE = 10;

const HALF_DAY_HOURS = 12;
/** As with the real provider, later hours count as interpolated. */
const EXACT_HOUR_COUNT = 72;

function createSampleHour(sky: SampleSky, startMs: number, hourIndex: number): ForecastHour {
  // Thins the upper layers by up to 30%, so that neighbouring hours differ.
  const coverFactor = 0.85 + 0.15 * Math.sin(hourIndex);
  return {
    ...sky,
    time: new Date(startMs + hourIndex * HOUR_MS).toISOString(),
    cloudMid: Math.round(sky.cloudMid * coverFactor),
    cloudHigh: Math.round(sky.cloudHigh * coverFactor),
    isInterpolated: hourIndex >= EXACT_HOUR_COUNT,
  };
}

function listHalfDaySkies({ lat, lon }: GeoLocation): SampleSky[] {
  const offsetDeg = Math.abs(lat - SEQUENCE_ORIGIN.lat) + Math.abs(lon - SEQUENCE_ORIGIN.lon);
  const startIndex = (2 * Math.round(offsetDeg * ROTATION_DAYS_PER_DEGREE)) % HALF_DAY_SKIES.length;
  return [...HALF_DAY_SKIES.slice(startIndex), ...HALF_DAY_SKIES.slice(0, startIndex)];
}

/** Returns ten days from the last solar midnight. `fixedSky` replaces the sky of every hour. */
export function createSampleForecast(
  location: GeoLocation,
  nowMs: number,
  fixedSky?: SampleSky,
): Forecast {
  const solarOffsetMs = Math.round(location.lon / 15) * HOUR_MS;
  const startMs = Math.floor((nowMs + solarOffsetMs) / DAY_MS) * DAY_MS - solarOffsetMs;
  const skies = listHalfDaySkies(location).flatMap((sky) =>
    Array<SampleSky>(HALF_DAY_HOURS).fill(sky),
  );
  return {
    hours: skies.map((sky, hourIndex) => createSampleHour(fixedSky ?? sky, startMs, hourIndex)),
    updatedAt: new Date(Math.floor(nowMs / HOUR_MS) * HOUR_MS).toISOString(),
    attribution: 'Sample weather',
    licenseUrl: null,
  };
}
