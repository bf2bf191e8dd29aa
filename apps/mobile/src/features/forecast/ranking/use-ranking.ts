import {
  getForecastInterval,
  groupWindowsByDay,
  rankWindows,
  type RankedWindow,
  type RankingDay,
  type RatedSubject,
} from '@golden-hour/domain/forecast';
import { useCallback, useMemo } from 'react';
import type { Store } from 'tinybase';
import { useNowMs } from '../../../hooks/use-clock';
import { useForecastRefresh, type ForecastState } from '../../../hooks/use-forecast';
import { readCachedForecast } from '../../../store/forecasts';
import { forecastsTable, treatmentsSetting, unitsSetting } from '../../../store/schema';
import { useTableItems, useSetting } from '../../../store/store-hooks';
import type { SpotLocation } from './use-nearest-locations';

export type SpotWindow = RankedWindow<SpotLocation>;

export type Ranking = {
  subject: RatedSubject;
  locations: SpotLocation[];
  /** Best first. */
  windows: SpotWindow[];
  days: RankingDay<SpotLocation>[];
  /** The locations that are not ranked, because they have no forecast of the coming hours. */
  missingCount: number;
  /** Its `forecast` is the oldest of those that are ranked. */
  forecastState: ForecastState;
};

/** Ranks `locations` by their cached forecasts, and keeps those up to date. */
export function useRanking(locations: SpotLocation[], subject: RatedSubject): Ranking {
  const nowMs = useNowMs();
  const [{ verdictWeights: weights }] = useSetting(treatmentsSetting);
  const [units] = useSetting(unitsSetting);
  const requestKey = locations.map(({ lat, lon }) => `spot ${lat},${lon}`).join();
  const refreshState = useForecastRefresh(locations, requestKey);
  const selectRows = useCallback(
    (store: Store) => locations.map((location) => readCachedForecast(store, location)),
    [locations],
  );
  const rows = useTableItems(forecastsTable, selectRows);

  const windows = useMemo(() => {
    const inputs = locations.map((location, index) => {
      return { location, hours: rows[index]?.forecast.hours ?? [], weights, units };
    });
    return rankWindows(inputs, subject, nowMs);
  }, [locations, rows, weights, units, subject, nowMs]);
  const days = useMemo(() => groupWindowsByDay(windows, subject, nowMs), [windows, subject, nowMs]);

  const forecasts = rows
    .flatMap((row) => row?.forecast ?? [])
    .filter(({ hours }) => getForecastInterval(hours).endMs > nowMs)
    .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
  return {
    subject,
    locations,
    windows,
    days,
    missingCount: locations.length - forecasts.length,
    forecastState: { ...refreshState, forecast: forecasts[0] ?? null },
  };
}
