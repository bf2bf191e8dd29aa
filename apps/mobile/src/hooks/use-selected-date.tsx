import { getLocalDate, getLocalDayInterval, type Interval } from '@golden-hour/domain/time';
import {
  createContext,
  use,
  useMemo,
  useReducer,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useNowMs } from './use-clock';

/** `now` follows the clock across midnight. */
export type DateSelection =
  { kind: 'now' } | { kind: 'date'; isoDate: string } | { kind: 'time'; timeMs: number };

type DateState = { selection: DateSelection; searchIsoDate: string | null };
type SetDateSelection = (selection: DateSelection) => void;

const DateStateContext = createContext<[DateState, SetDateSelection] | null>(null);

function applySelection({ searchIsoDate }: DateState, selection: DateSelection): DateState {
  if (selection.kind === 'time') return { selection, searchIsoDate };
  return { selection, searchIsoDate: selection.kind === 'date' ? selection.isoDate : null };
}

export function DateSelectionProvider({ children }: PropsWithChildren): ReactElement {
  const context = useReducer(applySelection, { selection: { kind: 'now' }, searchIsoDate: null });
  return <DateStateContext value={context}>{children}</DateStateContext>;
}

function useDateState(): [DateState, SetDateSelection] {
  const context = use(DateStateContext);
  if (!context) throw new Error('useDateState requires a DateSelectionProvider');
  return context;
}

export function useDateSelection(): [DateSelection, SetDateSelection] {
  const [{ selection }, setSelection] = useDateState();
  return [selection, setSelection];
}

/**
 * Returns the last whole date that was selected, or null for the present. A `time` selection does
 * not change it, because opening a search result would otherwise drop the earlier results.
 */
export function useSearchIsoDate(): string | null {
  const [{ searchIsoDate }] = useDateState();
  return searchIsoDate;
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
    selectDate(selectedIsoDate) {
      setSelection(
        selectedIsoDate === todayIsoDate
          ? { kind: 'now' }
          : { kind: 'date', isoDate: selectedIsoDate },
      );
    },
  };
}
