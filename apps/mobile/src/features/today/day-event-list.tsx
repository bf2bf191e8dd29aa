import type { Interval } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/use-clock';
import type { PlanningLocation } from '../../store/planning-location';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { useColors } from '../../ui/theme';
import { listDayEvents, type DayEvent } from './day-events';
import { openMoment } from './open-moment';

function DayEventSection({
  title,
  events,
}: {
  title?: string;
  events: DayEvent[];
}): ReactElement | null {
  const colors = useColors();
  const dotColors = { ...colors.phases, riseSet: colors.sunset, marker: colors.secondaryText };
  if (events.length === 0) return null;
  return (
    <ListSection title={title}>
      {events.map((event) => (
        <ListRow
          key={`${event.title} ${event.startMs}`}
          title={event.title}
          value={event.value}
          subtitle={event.subtitle}
          dotColor={dotColors[event.kind]}
          onPress={() => openMoment(event.momentMs)}
        />
      ))}
    </ListSection>
  );
}

type DayEventListProps = {
  location: PlanningLocation;
  day: Interval;
  /** Null unless `day` is today. Past events then move below the coming ones. */
  nowMs: number | null;
};

export function DayEventList({ location, day, nowMs }: DayEventListProps): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const events = useMemo(
    () => listDayEvents(location, day, timeFormat),
    [location, day, timeFormat],
  );
  const isPast = ({ endMs }: DayEvent): boolean => nowMs !== null && endMs < nowMs;
  return (
    <>
      <DayEventSection events={events.filter((event) => !isPast(event))} />
      <DayEventSection title="Earlier today" events={events.filter(isPast)} />
    </>
  );
}
