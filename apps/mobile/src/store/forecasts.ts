import { isSameForecastArea } from '@golden-hour/domain/forecast';
import type { GeoLocation } from '@golden-hour/domain/geo';
import type { Store } from 'tinybase';
import { forecastsTable, type CachedForecast } from './schema';

/** Room for ten spots and a few other locations. One forecast takes about 40 KB. */
const MAX_CACHED_FORECAST_COUNT = 16;

// A row's id is its location, so that a lookup parses no other row.
function parseForecastId(forecastId: string): GeoLocation {
  const [lat = NaN, lon = NaN] = forecastId.split(',').map(Number);
  return { lat, lon };
}

/** Returns the id of the row that covers `location`, or else the id for a new row. */
export function getForecastId(store: Store, location: GeoLocation): string {
  const existingId = store
    .getRowIds(forecastsTable.id)
    .find((forecastId) => isSameForecastArea(parseForecastId(forecastId), location));
  return existingId ?? `${location.lat.toFixed(4)},${location.lon.toFixed(4)}`;
}

/** Returns the last forecast that was fetched for `location`, however old it is. */
export function readCachedForecast(store: Store, location: GeoLocation): CachedForecast | null {
  return forecastsTable.getRow(store, getForecastId(store, location));
}

/**
 * Saves `row`. Beyond the limit, deletes the rows that were fetched longest ago, except those of
 * `retainedLocations`.
 */
export function saveCachedForecast(
  store: Store,
  row: CachedForecast,
  retainedLocations: readonly GeoLocation[] = [],
): void {
  const getFetchedAtMs = (rowId: string): number =>
    forecastsTable.getRow(store, rowId)?.fetchedAtMs ?? 0;

  store.transaction(() => {
    forecastsTable.setRow(store, row);
    const rowIds = store.getRowIds(forecastsTable.id);
    if (rowIds.length <= MAX_CACHED_FORECAST_COUNT) return;
    const retainedIds = retainedLocations.map((location) => getForecastId(store, location));
    rowIds
      .filter((rowId) => rowId !== row.id && !retainedIds.includes(rowId))
      .sort((firstId, secondId) => getFetchedAtMs(firstId) - getFetchedAtMs(secondId))
      .slice(0, rowIds.length - MAX_CACHED_FORECAST_COUNT)
      .forEach((rowId) => forecastsTable.deleteRow(store, rowId));
  });
}
