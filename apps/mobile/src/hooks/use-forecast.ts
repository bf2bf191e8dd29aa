import type { Forecast } from '@golden-hour/api-contract';
import { MINUTE_MS } from '@golden-hour/domain/time';
import useSWR from 'swr';
import type { ApiFailure } from '../services/api-result';
import { useServices } from '../services/services';
import { getForecastId } from '../store/forecasts';
import { forecastsTable } from '../store/schema';
import { useRow, useStore } from '../store/store-hooks';
import { refreshForecast, type ForecastLocation } from '../tasks/refresh-forecast';
import { useIsScreenActive } from './use-foreground';

/** A check sends a request only when the cached forecast has expired. */
const EXPIRY_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

/** While `forecast` and `failure` are both null, the first request is in progress. */
export type ForecastState = {
  /** The cached forecast, however old it is. */
  forecast: Forecast | null;
  /** Why the last refresh failed. */
  failure: ApiFailure | null;
  isRefreshing: boolean;
  retryRefresh: () => void;
};

/** Returns the cached forecast for `location`, and keeps it up to date. */
export function useForecast(location: ForecastLocation): ForecastState {
  const store = useStore();
  const services = useServices();
  const isActive = useIsScreenActive();
  const forecastId = getForecastId(store, location);
  const cached = useRow(forecastsTable, forecastId);
  const { data, isValidating, mutate } = useSWR(
    isActive ? ['forecast', forecastId] : null,
    () => refreshForecast(store, services, location),
    { refreshInterval: EXPIRY_CHECK_INTERVAL_MS, keepPreviousData: !isActive },
  );
  return {
    forecast: cached?.forecast ?? null,
    failure: data === undefined || data === 'fresh' ? null : data,
    isRefreshing: isValidating,
    retryRefresh: () => void mutate(),
  };
}
