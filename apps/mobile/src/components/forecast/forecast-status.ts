import type { Forecast } from '@golden-hour/api-contract';
import { getForecastInterval } from '@golden-hour/domain/forecast';
import { formatDuration, MINUTE_MS } from '@golden-hour/domain/time';
import type { ForecastState } from '../../hooks/use-forecast';
import type { ApiFailure } from '../../services/api-result';

export type MissingForecastCause = ApiFailure | 'loading' | 'past' | 'beyondRange';

export const MISSING_FORECAST_TITLES: Record<MissingForecastCause, string> = {
  loading: 'Checking the sky…',
  unreachable: 'Forecast needs a connection',
  busy: 'Forecast needs a connection',
  failed: 'Forecast needs a connection',
  past: 'No forecast for the past',
  beyondRange: 'No forecast yet',
};

/** Returns why `state` has no weather for `timeMs`. */
export function getMissingForecastCause(
  { forecast, failure, isRefreshing }: ForecastState,
  timeMs: number,
  nowMs: number,
): MissingForecastCause {
  if (timeMs < nowMs) return 'past';
  if (!forecast) return failure ?? 'loading';
  const hasFutureHours = getForecastInterval(forecast.hours).endMs > nowMs;
  if (hasFutureHours) return 'beyondRange';
  return failure ?? (isRefreshing ? 'loading' : 'beyondRange');
}

/** "Sample weather · updated 12 min ago" */
export function formatForecastCredit({ attribution, updatedAt }: Forecast, nowMs: number): string {
  const ageMs = nowMs - Date.parse(updatedAt);
  return `${attribution} · updated ${ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`}`;
}
