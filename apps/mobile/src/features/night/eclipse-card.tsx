import {
  findRiseSetEvents,
  findVisibleEclipseKind,
  listEclipseContacts,
  type EclipseContact,
  type LunarEclipse,
} from '@golden-hour/domain/astronomy';
import { formatAltitude, formatBearing } from '@golden-hour/domain/geo';
import { formatDate, formatIntervalDuration, formatTime } from '@golden-hour/domain/time';
import { Fragment, useMemo, type ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/use-clock';
import { useShowOnToday } from '../../hooks/use-show-on-today';
import type { PlanningLocation } from '../../store/planning-location';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Separator } from '../../ui/list-section';
import { Text } from '../../ui/text';

const CONTACT_NAMES: Record<EclipseContact['type'], string> = {
  penumbralStart: 'Penumbral begins',
  partialStart: 'Partial begins',
  totalStart: 'Totality begins',
  peak: 'Greatest',
  totalEnd: 'Totality ends',
  partialEnd: 'Partial ends',
  penumbralEnd: 'Penumbral ends',
};

const VISIBILITY_PREFIXES: Record<EclipseContact['visibility'], string> = {
  visible: '',
  behindRidge: 'Behind the ridge · ',
  belowHorizon: 'Below the horizon · ',
};

function formatEclipseSummary(location: PlanningLocation, eclipse: LunarEclipse): string {
  const visibleKind = findVisibleEclipseKind(location, eclipse);
  if (visibleKind !== eclipse.kind) {
    return `From here you see no more than its ${visibleKind} phase.`;
  }
  if (eclipse.totalPhase) {
    return `The moon turns red for ${formatIntervalDuration(eclipse.totalPhase)}.`;
  }
  return eclipse.partialPhase
    ? `The Earth’s shadow covers ${Math.ceil(eclipse.obscuredFraction * 100)}% of the moon.`
    : 'The moon only dims slightly.';
}

type EclipseCardProps = { location: PlanningLocation; eclipse: LunarEclipse };

export function EclipseCard({ location, eclipse }: EclipseCardProps): ReactElement {
  const { timeZone } = location;
  const timeFormat = useTimeFormat(timeZone);
  const showOnToday = useShowOnToday();
  const { contacts, moonEvents } = useMemo(
    () => ({
      contacts: listEclipseContacts(location, eclipse, location.horizonPoints),
      moonEvents: findRiseSetEvents('moon', location, eclipse, location.horizonPoints),
    }),
    [location, eclipse],
  );
  const sentences = [
    formatEclipseSummary(location, eclipse),
    ...moonEvents.map(({ type, timeMs }) => `Moon${type} is at ${formatTime(timeMs, timeFormat)}.`),
  ];

  /** Adds the date to a contact that is not on the date in the card's title. */
  function formatContactTime(timeMs: number): string {
    const dateText = formatDate(timeMs, timeZone, 'short');
    const timeText = formatTime(timeMs, timeFormat);
    const isOnPeakDate = dateText === formatDate(eclipse.peakAtMs, timeZone, 'short');
    return isOnPeakDate ? timeText : `${dateText}, ${timeText}`;
  }

  return (
    <Card
      title={`Next ${eclipse.kind} eclipse`}
      detail={formatDate(eclipse.peakAtMs, timeZone, 'year')}
    >
      <Text color="secondaryText">{sentences.join(' ')}</Text>
      <Column gap="none">
        {contacts.map(({ type, timeMs, altitudeDeg, azimuthDeg, visibility }) => (
          <Fragment key={type}>
            <Separator />
            <ListRow
              title={CONTACT_NAMES[type]}
              value={formatContactTime(timeMs)}
              subtitle={`${VISIBILITY_PREFIXES[visibility]}Moon ${formatAltitude(altitudeDeg, 0)} · ${formatBearing(azimuthDeg)}`}
              onPress={() => showOnToday(timeMs)}
            />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}
