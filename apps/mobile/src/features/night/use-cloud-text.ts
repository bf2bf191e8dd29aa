import { averageWeather } from '@golden-hour/domain/forecast';
import { formatDuration, type Interval } from '@golden-hour/domain/time';
import { useNowMs } from '../../hooks/use-clock';
import { useForecast } from '../../hooks/use-forecast';
import type { PlanningLocation } from '../../store/planning-location';

/** Describes the mean cloud cover during `window`. Returns null when no forecast covers it. */
export function useCloudText(location: PlanningLocation, window: Interval): string | null {
  const { forecast, failure } = useForecast(location);
  const nowMs = useNowMs();
  const weather = forecast && averageWeather(forecast.hours, window);
  if (!weather) return null;
  const cloudText = `Cloud ${weather.isInterpolated ? 'about ' : ''}${weather.cloudTotal}%`;
  if (!failure) return cloudText;
  return `${cloudText}, as forecast ${formatDuration(nowMs - Date.parse(forecast.updatedAt))} ago`;
}
