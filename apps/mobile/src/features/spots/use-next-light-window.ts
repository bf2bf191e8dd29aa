import { findNextLightWindow, type LightWindow } from '@golden-hour/domain/astronomy';
import { useMemo } from 'react';
import { useNowMs } from '../../hooks/use-clock';
import { useSelectedDate } from '../../hooks/use-selected-date';
import type { Spot } from '../../store/schema';

/** Returns the next light window at `spot`, or the first one of a selected date other than today. */
export function useNextLightWindow(spot: Spot): LightWindow {
  const nowMs = useNowMs();
  const { day, isToday } = useSelectedDate(spot.timeZone);
  const fromMs = isToday ? nowMs : day.startMs;
  return useMemo(() => findNextLightWindow(spot, fromMs), [spot, fromMs]);
}
