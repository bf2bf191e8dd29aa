import { getNightDate, getNightInterval, getTonightDate } from '@golden-hour/domain/astronomy';
import type { Interval } from '@golden-hour/domain/time';
import { useCallback, useMemo } from 'react';
import { useNowMs } from '../../hooks/use-clock';
import { useDateSelection, type DateSelection } from '../../hooks/use-selected-date';
import type { PlanningLocation } from '../../store/planning-location';

export type SelectedNight = {
  /** The date of the night's evening. */
  isoDate: string;
  night: Interval;
  tonightIsoDate: string;
  isTonight: boolean;
  selectNight: (isoDate: string) => void;
};

function getSelectedNightDate(selection: DateSelection, timeZone: string): string | null {
  if (selection.kind === 'now') return null;
  return selection.kind === 'date' ? selection.isoDate : getNightDate(selection.timeMs, timeZone);
}

/** Returns the date that all planning screens share, as a night at `location`. */
export function useSelectedNight(location: PlanningLocation): SelectedNight {
  const { timeZone } = location;
  const [selection, setSelection] = useDateSelection();
  const tonightIsoDate = getTonightDate(location, useNowMs(), timeZone);
  const isoDate = getSelectedNightDate(selection, timeZone) ?? tonightIsoDate;
  const night = useMemo(() => getNightInterval(isoDate, timeZone), [isoDate, timeZone]);
  const selectNight = useCallback(
    (nightDate: string) =>
      setSelection(
        nightDate === tonightIsoDate ? { kind: 'now' } : { kind: 'date', isoDate: nightDate },
      ),
    [setSelection, tonightIsoDate],
  );
  return { isoDate, night, tonightIsoDate, isTonight: isoDate === tonightIsoDate, selectNight };
}
