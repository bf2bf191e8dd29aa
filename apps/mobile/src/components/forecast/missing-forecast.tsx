import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useNowMs } from '../../hooks/use-clock';
import type { ForecastState } from '../../hooks/use-forecast';
import { Button } from '../../ui/button';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { getMissingForecastCause, MISSING_FORECAST_TITLES } from './forecast-status';

const EXPLANATIONS = {
  unreachable: {
    glyph: CloudOff,
    message: 'It appears as soon as you are back online. Light times work without it.',
  },
  busy: {
    glyph: CloudOff,
    message: 'The forecast service is busy. The app will try again within an hour.',
  },
  failed: {
    glyph: CloudOff,
    message: 'The forecast service has a problem. Light times work without it.',
  },
  past: { glyph: CalendarClock, message: 'Choose a time that is still to come.' },
  beyondRange: {
    glyph: CalendarClock,
    message: 'The forecast reaches about nine days ahead. Check again nearer the time.',
  },
};

type MissingForecastProps = { forecastState: ForecastState; timeMs: number };

/** Takes the place of the weather for `timeMs`, and says why there is none. */
export function MissingForecast({ forecastState, timeMs }: MissingForecastProps): ReactElement {
  const cause = getMissingForecastCause(forecastState, timeMs, useNowMs());
  const title = MISSING_FORECAST_TITLES[cause];
  if (cause === 'loading') return <LoadingState message={title} />;

  return (
    <EmptyState title={title} {...EXPLANATIONS[cause]}>
      {(cause === 'unreachable' || cause === 'failed') && (
        <Button
          label="Try again"
          variant="secondary"
          isBusy={forecastState.isRefreshing}
          onPress={forecastState.retryRefresh}
        />
      )}
    </EmptyState>
  );
}
