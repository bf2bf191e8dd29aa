import type { Forecast } from '@golden-hour/api-contract';
import { findNextLightWindow } from '@golden-hour/domain/astronomy';
import {
  findEnclosingVerdictWindow,
  findVerdictWindows,
  getForecastInterval,
  type VerdictWindow,
} from '@golden-hour/domain/forecast';
import { getMidpointMs, MINUTE_MS, roundToMinute } from '@golden-hour/domain/time';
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

  const selectedWindow = useMemo(
    () => findEnclosingVerdictWindow(location, findNextLightWindow(location, focusMs)),
    [location, focusMs],
  );
  const upcomingWindows = useMemo(() => {
    const { endMs } = getForecastInterval(forecast?.hours ?? []);
    if (endMs <= nowMs) return [];
    return findVerdictWindows(location, { startMs: nowMs, endMs }).filter(
      (verdictWindow) => roundToMinute(verdictWindow.endMs) > nowMs,
    );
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
