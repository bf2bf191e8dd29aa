import { formatHorizonCorrection } from '@golden-hour/domain/astronomy';
import {
  REMINDER_EVENT_NAMES,
  type Occurrence,
  type ReminderEvent,
} from '@golden-hour/domain/reminders';
import { formatRelativeDate, formatTime } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { useNowMs, useTimeFormat } from '../../hooks/use-clock';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

type OccurrenceListProps = { event: ReminderEvent; occurrences: Occurrence[]; timeZone: string };

export function OccurrenceList({
  event,
  occurrences,
  timeZone,
}: OccurrenceListProps): ReactElement {
  const timeFormat = useTimeFormat(timeZone);
  const nowMs = useNowMs();

  function formatEvent({ eventAtMs, riseSet }: Occurrence): string {
    const eventText = `${REMINDER_EVENT_NAMES[event]} at ${formatTime(eventAtMs, timeFormat)}`;
    const correctionText = riseSet && formatHorizonCorrection(riseSet, timeFormat);
    return correctionText ? `${eventText}\n${correctionText}` : eventText;
  }

  return (
    <ListSection
      title="Next reminders"
      footer="The time follows the season, even while the app is closed."
    >
      {occurrences.map((occurrence) => (
        <ListRow
          key={occurrence.eventAtMs}
          title={formatRelativeDate(occurrence.fireAtMs, nowMs, timeZone)}
          value={formatTime(occurrence.fireAtMs, timeFormat)}
          subtitle={formatEvent(occurrence)}
        />
      ))}
    </ListSection>
  );
}
