import { findNextOccurrences, type ReminderEvent } from '@golden-hour/domain/reminders';
import type { ReactElement } from 'react';
import { SetReminderButton } from '../../components/set-reminder-button';
import { useServices } from '../../services/services';
import type { PlanningLocation } from '../../store/planning-location';

/** Suggests the Milky Way, or the moonrise where the core is never visible. */
export function NightReminderButton({ location }: { location: PlanningLocation }): ReactElement {
  const { clock } = useServices();

  function suggestEvent(): ReminderEvent {
    const rule = { event: 'mwStart', offsetMin: 0 } as const;
    const [occurrence] = findNextOccurrences(rule, location, clock.getNowMs(), 1);
    return occurrence ? 'mwStart' : 'moonrise';
  }

  return <SetReminderButton variant="secondary" getEvent={suggestEvent} />;
}
