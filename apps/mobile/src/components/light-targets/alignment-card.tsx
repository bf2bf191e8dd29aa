import type { Alignment } from '@golden-hour/domain/astronomy';
import { formatDate, formatTime } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/use-clock';
import { useShowOnToday } from '../../hooks/use-show-on-today';
import type { PlanningLocation } from '../../store/planning-location';
import type { HeroTone } from '../../ui/colors';
import { HeroCard } from '../../ui/hero-card';
import { listRidgeWarnings } from './ridge-warning';

type AlignmentCardProps = {
  location: PlanningLocation;
  alignment: Alignment;
  tone: HeroTone;
  rankLabel: 'Best' | 'Next';
  detailText: string;
};

/** The first match of a search. A press opens its minute on Today. */
export function AlignmentCard({
  location,
  alignment,
  tone,
  rankLabel,
  detailText,
}: AlignmentCardProps): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const showOnToday = useShowOnToday();
  const timeMs = alignment.closestAtMs;

  return (
    <HeroCard
      tone={tone}
      overline={`${rankLabel} on ${formatDate(timeMs, location.timeZone, 'full')}`}
      headline={formatTime(timeMs, timeFormat)}
      lines={[detailText, ...listRidgeWarnings(location, alignment)]}
      onPress={() => showOnToday(timeMs)}
    />
  );
}
