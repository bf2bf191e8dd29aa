import type { Forecast } from '@golden-hour/api-contract';
import { findNextLightWindow } from '@golden-hour/domain/astronomy';
import {
  findEnclosingVerdictWindow,
  findVerdictWindows,
  getForecastInterval,
  type VerdictWindow,
} from '@golden-hour/domain/forecast';
import { getMidpointMs, MINUTE_MS } from '@golden-hour/domain/time';
import { useMemo } from 'react';
import { useNowMs } from '../../hooks/use-clock';
import { useDateSelection, useSelectedDate } from '../../hooks/use-selected-date';
import type { PlanningLocation } from '../../store/planning-location';

export type WindowSelection = {
  /** From the present to the end of the forecast. */
  upcomingWindows: VerdictWindow[];
  /** The window of the shared date selection, which can lie outside the forecast. */
  selectedWindow: VerdictWindow;
  selectWindow: (verdictWindow: VerdictWindow) => void;
};

export function useWindowSelection(
  location: PlanningLocation,
  forecast: Forecast | null,
): WindowSelection {
  const nowMs = useNowMs();
  const [, setDateSelection] = useDateSelection();
  const { day, isToday, selectedTimeMs } = useSelectedDate(location.timeZone);
  const focusMs = selectedTimeMs ?? (isToday ? nowMs : getMidpointMs(day));

  // As on Today, a window is over half a minute before its end, when its last minute is displayed.
  const selectedWindow = useMemo(
    () =>
      findEnclosingVerdictWindow(location, findNextLightWindow(location, focusMs + MINUTE_MS / 2)),
    [location, focusMs],
  );
  const upcomingWindows = useMemo(() => {
    const startMs = nowMs + MINUTE_MS / 2;
    const { endMs } = getForecastInterval(forecast?.hours ?? []);
    return startMs < endMs ? findVerdictWindows(location, { startMs, endMs }) : [];
  }, [location, forecast, nowMs]);

  return {
    upcomingWindows,
    selectedWindow,
    selectWindow(verdictWindow) {
      const firstMinuteMs = Math.ceil(verdictWindow.startMs / MINUTE_MS) * MINUTE_MS;
      const isNextWindow = verdictWindow === upcomingWindows[0];
      setDateSelection(isNextWindow ? { kind: 'now' } : { kind: 'time', timeMs: firstMinuteMs });
    },
  };
}
