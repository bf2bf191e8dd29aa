import { containsTime, formatIsoTime, getLocalTimeMs } from '@golden-hour/domain/time';
import { useState } from 'react';
import { useNowMs } from '../../../hooks/use-clock';
import { useSelectedDate } from '../../../hooks/use-selected-date';

/**
 * Returns a minute of the selected day, with its setter. It follows the clock until it is set, and
 * keeps its clock time when the date changes.
 */
export function useSliderTime(timeZone: string): [number, (timeMs: number) => void] {
  const { isoDate, day, selectedTimeMs } = useSelectedDate(timeZone);
  const nowMs = useNowMs();
  const [choice, setChoice] = useState<{ timeMs: number; selectedTimeMs: number | null }>();

  // A search result that was opened after the last drag takes precedence over it.
  const isSuperseded = selectedTimeMs !== null && selectedTimeMs !== choice?.selectedTimeMs;
  const sourceMs = isSuperseded ? selectedTimeMs : (choice?.timeMs ?? nowMs);
  const sliderTimeMs = containsTime(day, sourceMs)
    ? sourceMs
    : getLocalTimeMs(isoDate, formatIsoTime(sourceMs, timeZone), timeZone);
  return [sliderTimeMs, (timeMs) => setChoice({ timeMs, selectedTimeMs })];
}
