import { getLocalDate, getLocalDayInterval, type Interval } from '@golden-hour/domain/time';
import {
  createContext,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useNowMs } from './use-clock';

/** `now` follows the clock across midnight. */
export type DateSelection =
  { kind: 'now' } | { kind: 'date'; isoDate: string } | { kind: 'time'; timeMs: number };

type DateSelectionState = [DateSelection, (selection: DateSelection) => void];

const DateSelectionContext = createContext<DateSelectionState | null>(null);

export function DateSelectionProvider({ children }: PropsWithChildren): ReactElement {
  const state = useState<DateSelection>({ kind: 'now' });
  return <DateSelectionContext value={state}>{children}</DateSelectionContext>;
}

export function useDateSelection(): DateSelectionState {
  const state = use(DateSelectionContext);
  if (!state) throw new Error('useDateSelection requires a DateSelectionProvider');
  return state;
}

export type SelectedDate = {
  isoDate: string;
  day: Interval;
  todayIsoDate: string;
  isToday: boolean;
  /** The minute that a search result opened, or null when a whole day is selected. */
  selectedTimeMs: number | null;
  selectDate: (isoDate: string) => void;
};

/** Returns the date that all planning screens share, as a calendar day in `timeZone`. */
export function useSelectedDate(timeZone: string): SelectedDate {
  const [selection, setSelection] = useDateSelection();
  const nowMs = useNowMs();
  const todayIsoDate = getLocalDate(nowMs, timeZone);
  const selectedTimeMs = selection.kind === 'time' ? selection.timeMs : null;
  const isoDate =
    selection.kind === 'date' ? selection.isoDate : getLocalDate(selectedTimeMs ?? nowMs, timeZone);
  const day = useMemo(() => getLocalDayInterval(isoDate, timeZone), [isoDate, timeZone]);
  return {
    isoDate,
    day,
    todayIsoDate,
    isToday: isoDate === todayIsoDate,
    selectedTimeMs,
    selectDate(chosenDate) {
      setSelection(
        chosenDate === todayIsoDate ? { kind: 'now' } : { kind: 'date', isoDate: chosenDate },
      );
    },
  };
}
