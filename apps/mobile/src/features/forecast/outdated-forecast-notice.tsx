import { formatDuration } from '@golden-hour/domain/time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useNowMs } from '../../hooks/use-clock';
import type { ForecastState } from '../../hooks/use-forecast';
import { Notice } from '../../ui/notice';

/** Gives the age of the cached forecast when it could not be refreshed. */
export function OutdatedForecastNotice({
  forecastState: { forecast, failure },
}: {
  forecastState: ForecastState;
}): ReactElement | null {
  const nowMs = useNowMs();
  if (!forecast || !failure) return null;
  const causeText =
    failure === 'unreachable' ? 'No connection' : 'The forecast service is unavailable';
  const ageText = formatDuration(nowMs - Date.parse(forecast.updatedAt));
  return <Notice glyph={CloudOff} message={`${causeText}. This forecast is ${ageText} old.`} />;
}
