import type { Forecast } from '@golden-hour/api-contract';
import { MINUTE_MS } from '@golden-hour/domain/time';
import useSWR from 'swr';
import type { ApiFailure } from '../services/api-result';
import { useServices } from '../services/services';
import { getForecastId } from '../store/forecasts';
import { forecastsTable } from '../store/schema';
import { useRow, useStore } from '../store/store-hooks';
import { refreshForecasts, type ForecastLocation } from '../tasks/refresh-forecast';
import { useIsScreenActive } from './use-foreground';

/** A check sends a request only when the cached forecast has expired. */
const EXPIRY_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

type RefreshState = {
  /** Why the last refresh failed. */
  failure: ApiFailure | null;
  isRefreshing: boolean;
  retryRefresh: () => void;
};

/** While `forecast` and `failure` are both null, the first request is in progress. */
export type ForecastState = RefreshState & {
  /** The cached forecast, however old it is. */
  forecast: Forecast | null;
};

/** Keeps the cached forecasts for `locations` up to date while the screen is active. */
export function useForecastRefresh(
  locations: readonly ForecastLocation[],
  requestKey: string,
): RefreshState {
  const store = useStore();
  const services = useServices();
  const isActive = useIsScreenActive();
  const { data, isValidating, mutate } = useSWR(
    isActive ? ['forecast', requestKey] : null,
    () => refreshForecasts(store, services, locations),
    { refreshInterval: EXPIRY_CHECK_INTERVAL_MS, keepPreviousData: !isActive },
  );
  return {
    failure: data === undefined || data === 'fresh' ? null : data,
    isRefreshing: isValidating,
    retryRefresh: () => void mutate(),
  };
}

/** Returns the cached forecast for `location`, and keeps it up to date. */
export function useForecast(location: ForecastLocation): ForecastState {
  const forecastId = getForecastId(useStore(), location);
  const cached = useRow(forecastsTable, forecastId);
  const refreshState = useForecastRefresh([location], forecastId);
  return { ...refreshState, forecast: cached?.forecast ?? null };
}
