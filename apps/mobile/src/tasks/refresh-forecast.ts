import { clampValue, type GeoLocation } from '@golden-hour/domain/geo';
import { containsTime, HOUR_MS } from '@golden-hour/domain/time';
import type { Store } from 'tinybase';
import type { ApiFailure } from '../services/api-result';
import type { Services } from '../services/services';
import { getForecastId, readCachedForecast, saveCachedForecast } from '../store/forecasts';
import { forecastBackoffSetting, spotsTable, type CachedForecast } from '../store/schema';

const MIN_LIFETIME_MS = HOUR_MS;
/** Bounds the effect of `Expires` on a device whose clock is behind. */
const MAX_LIFETIME_MS = 6 * HOUR_MS;
const BACKOFF_MS = HOUR_MS;

/** The forecast of a `spot` is deleted with that spot. */
export type ForecastLocation = GeoLocation & { spot?: { id: string } | null };

type ForecastServices = Pick<Services, 'clock' | 'forecastSource'>;

export type ForecastRefreshStatus = 'fresh' | ApiFailure;

// Both checks test an interval, not a deadline, so that setting the clock back extends neither.
function isFresh({ fetchedAtMs, expiresAtMs }: CachedForecast, nowMs: number): boolean {
  return containsTime({ startMs: fetchedAtMs, endMs: expiresAtMs }, nowMs);
}

function isBackingOff(store: Store, nowMs: number): boolean {
  const backoff = forecastBackoffSetting.getValue(store);
  return backoff !== null && containsTime(backoff, nowMs);
}

/**
 * Brings the cached forecast for `location` up to date; `readCachedForecast` returns it. Sends no
 * request while that forecast is fresh, or for an hour after the server was busy.
 */
export async function refreshForecast(
  store: Store,
  { clock, forecastSource }: ForecastServices,
  location: ForecastLocation,
  retainedLocations: readonly GeoLocation[] = [],
): Promise<ForecastRefreshStatus> {
  const cached = readCachedForecast(store, location);
  if (cached && isFresh(cached, clock.getNowMs())) return 'fresh';
  if (isBackingOff(store, clock.getNowMs())) return 'busy';

  const { lat, lon, spot } = location;
  const result = await forecastSource.fetchForecast({ lat, lon }, cached?.lastModified ?? null);
  const nowMs = clock.getNowMs();
  if (result.status === 'busy')
    forecastBackoffSetting.setValue(store, { startMs: nowMs, endMs: nowMs + BACKOFF_MS });
  if (result.status !== 'ok') return result.status;

  const forecast = result.data.forecast ?? cached?.forecast;
  const wasSpotDeleted = spot && !spotsTable.getRow(store, spot.id);
  if (!forecast || wasSpotDeleted) return 'failed';

  const serverLifetimeMs = (result.data.expiresAtMs ?? nowMs) - nowMs;
  const row = {
    id: getForecastId(store, location),
    spotId: spot?.id ?? cached?.spotId ?? null,
    forecast,
    lastModified: result.data.lastModified,
    fetchedAtMs: nowMs,
    expiresAtMs: nowMs + clampValue(serverLifetimeMs, MIN_LIFETIME_MS, MAX_LIFETIME_MS),
  };
  saveCachedForecast(store, row, retainedLocations);
  return 'fresh';
}

/**
 * Refreshes `locations` one at a time, which keeps one device from filling the server's queue.
 * Returns the last failure, and stops at one that the other locations would share.
 */
export async function refreshForecasts(
  store: Store,
  services: ForecastServices,
  locations: readonly ForecastLocation[],
): Promise<ForecastRefreshStatus> {
  let overallStatus: ForecastRefreshStatus = 'fresh';
  for (const location of locations) {
    const status = await refreshForecast(store, services, location, locations);
    if (status === 'unreachable' || status === 'busy') return status;
    if (status === 'failed') overallStatus = status;
  }
  return overallStatus;
}
