import type { VerdictWindow } from '@golden-hour/domain/forecast';
import { addDays, formatIsoDate, getLocalDate, getMidpointMs } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { useSelectedDate } from '../../hooks/use-selected-date';
import { Stepper } from '../../ui/stepper';
import type { WindowSelection } from './use-window-selection';

const TODAY_PERIOD_NAMES: Record<VerdictWindow['period'], string> = {
  morning: 'This morning',
  midday: 'Midday today',
  evening: 'This evening',
  overnight: 'Tonight',
};

/** A weekday alone means one of the coming six days. */
function formatWindowName(
  period: VerdictWindow['period'],
  isoDate: string,
  todayIsoDate: string,
): string {
  if (isoDate === todayIsoDate) return TODAY_PERIOD_NAMES[period];
  const isThisWeek = todayIsoDate < isoDate && isoDate <= addDays(todayIsoDate, 6);
  return `${formatIsoDate(isoDate, isThisWeek ? 'dayName' : 'short')} ${period}`;
}

type WindowStepperProps = { selection: WindowSelection; timeZone: string };

/** Steps through the mornings and evenings of the forecast. */
export function WindowStepper({ selection, timeZone }: WindowStepperProps): ReactElement {
  const { upcomingWindows, selectedWindow, selectWindow } = selection;
  const { startMs, endMs, period } = selectedWindow;
  const { todayIsoDate } = useSelectedDate(timeZone);
  const isoDate = getLocalDate(startMs, timeZone);
  const previousWindow = upcomingWindows.filter((other) => getMidpointMs(other) < startMs).at(-1);
  const nextWindow = upcomingWindows.find((other) => getMidpointMs(other) > endMs);

  return (
    <Stepper
      stepName="light window"
      valueText={formatWindowName(period, isoDate, todayIsoDate)}
      hasPrevious={previousWindow !== undefined}
      hasNext={nextWindow !== undefined}
      onStep={(direction) => {
        const targetWindow = direction === 1 ? nextWindow : previousWindow;
        if (targetWindow) selectWindow(targetWindow);
      }}
    />
  );
}
