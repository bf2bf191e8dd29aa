import {
  findClosestApproach,
  findMissCause,
  type AlignmentQuery,
  type MissCause,
} from '@golden-hour/domain/astronomy';
import { formatAltitude, formatBearing } from '@golden-hour/domain/geo';
import { formatDate, type TimeFormat } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { ClosestApproachRow } from '../../components/light-targets/closest-approach-row';
import { HeroCard } from '../../ui/hero-card';

function formatMissCause(cause: MissCause, { body, target }: AlignmentQuery): string {
  switch (cause.kind) {
    case 'tooHigh':
      return `At this latitude it is at most ${formatAltitude(cause.maxAltitudeDeg, 0)}.`;
    case 'azimuthNeverReached':
      return `It is always below the horizon at ${formatBearing(target.azimuthDeg)}.`;
    case 'altitudeNotAtAzimuth':
      return `In that direction it is never ${cause.nearestAltitudeDeg > target.altitudeDeg ? 'lower' : 'higher'} than about ${cause.nearestAltitudeDeg}°.`;
    case 'notInPeriod':
      return body === 'moon'
        ? 'The moon can get there, but its path shifts over 18.6 years. Search further ahead, or allow a wider miss.'
        : 'The sun gets there in another season. Search further ahead, or allow a wider miss.';
  }
}

/** The answer for a query without any alignment. */
export function MissSummary({
  query,
  timeFormat,
}: {
  query: AlignmentQuery;
  timeFormat: TimeFormat;
}): ReactElement {
  const { cause, approach } = useMemo(
    () => ({ cause: findMissCause(query), approach: findClosestApproach(query) }),
    [query],
  );
  const isPermanent = cause.kind !== 'notInPeriod';
  return (
    <>
      <HeroCard
        tone="blue"
        overline={
          isPermanent
            ? 'From here'
            : `Until ${formatDate(query.interval.endMs, timeFormat.timeZone, 'year')}`
        }
        headline={isPermanent ? `The ${query.body} never reaches that point` : 'Not in this period'}
        lines={[formatMissCause(cause, query)]}
      />
      {approach && <ClosestApproachRow approach={approach} timeFormat={timeFormat} />}
    </>
  );
}
