import { findLightMatches, type Alignment } from '@golden-hour/domain/astronomy';
import { formatAltitude, formatBearing } from '@golden-hour/domain/geo';
import { formatDate, formatTime, formatTimeRange } from '@golden-hour/domain/time';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AlignmentRow } from '../../components/light-targets/alignment-row';
import { ClosestApproachRow } from '../../components/light-targets/closest-approach-row';
import { listRidgeWarnings } from '../../components/light-targets/ridge-warning';
import {
  SaveTargetButton,
  type LightTargetFields,
} from '../../components/light-targets/save-target-button';
import { useTimeFormat } from '../../hooks/use-clock';
import { useSearchStartMs } from '../../hooks/use-search-start';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { useShowOnToday } from '../../hooks/use-show-on-today';
import { HeroCard } from '../../ui/hero-card';
import { SectionTitle } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/scroll-content';
import { SegmentedControl, type Option } from '../../ui/segmented-control';
import { VirtualList } from '../../ui/virtual-list';
import { FacingCompass } from './facing-compass';

type SortKey = 'offsetDeg' | 'closestAtMs';

const SORT_OPTIONS: Option<SortKey>[] = [
  { value: 'offsetDeg', label: 'Closest first' },
  { value: 'closestAtMs', label: 'By date' },
];

function sortAlignments(alignments: Alignment[], key: SortKey): Alignment[] {
  return [...alignments].sort((first, second) => first[key] - second[key]);
}

type LightMatchResultsProps = { target: LightTargetFields; photoCard: ReactNode };

export function LightMatchResults({ target, photoCard }: LightMatchResultsProps): ReactElement {
  const location = useSelectedLocation();
  const { timeZone } = location;
  const timeFormat = useTimeFormat(timeZone);
  const startMs = useSearchStartMs(timeZone);
  const showOnToday = useShowOnToday();
  const [sortKey, setSortKey] = useState<SortKey>('offsetDeg');
  const { azimuthDeg, altitudeDeg, facingOffsetDeg } = target;
  const result = useMemo(
    () => findLightMatches(location, startMs, { azimuthDeg, altitudeDeg }),
    [location, startMs, azimuthDeg, altitudeDeg],
  );

  if (result.kind === 'none') {
    return (
      <ScrollContent>
        <HeroCard
          tone="blue"
          overline="From here"
          headline="This light never occurs"
          lines={[`The sun is never ${formatAltitude(altitudeDeg, 0)} at this latitude.`]}
        />
        {result.closestApproach && (
          <ClosestApproachRow approach={result.closestApproach} timeFormat={timeFormat} />
        )}
        {photoCard}
      </ScrollContent>
    );
  }

  const getFacingDeg = ({ position }: Alignment): number =>
    position.azimuthDeg + (facingOffsetDeg ?? 0);
  const matches = sortAlignments(result.alignments, sortKey);
  const [firstMatch] = matches;
  const header = firstMatch && (
    <>
      <HeroCard
        tone="golden"
        overline={`${sortKey === 'offsetDeg' ? 'Best' : 'Next'} on ${formatDate(firstMatch.closestAtMs, timeZone, 'full')}`}
        headline={formatTime(firstMatch.closestAtMs, timeFormat)}
        lines={[
          `${formatTimeRange(firstMatch, timeFormat)} · face ${formatBearing(getFacingDeg(firstMatch))}`,
          ...listRidgeWarnings(location, firstMatch),
        ]}
        onPress={() => showOnToday(firstMatch.closestAtMs)}
      />
      {result.kind === 'altitudeOnly' && (
        <Notice
          title="That direction never recurs here"
          message="These times have the same sun height, in the same half of the day."
        />
      )}
      {photoCard}
      <FacingCompass
        location={location}
        sunAzimuthDeg={firstMatch.position.azimuthDeg}
        facingOffsetDeg={facingOffsetDeg}
      />
      <SaveTargetButton target={target} />
      <SectionTitle>{`Matches in 365 days (${matches.length})`}</SectionTitle>
      <SegmentedControl
        label="Order"
        options={SORT_OPTIONS}
        value={sortKey}
        onChange={setSortKey}
      />
    </>
  );

  return (
    <VirtualList
      header={header}
      items={matches}
      getKey={({ closestAtMs }) => String(closestAtMs)}
      renderRow={(match) => (
        <AlignmentRow
          location={location}
          alignment={match}
          detailText={`face ${formatBearing(getFacingDeg(match))} · ${match.offsetDeg.toFixed(1)}° off`}
          planTitle="Matching light"
          facingAzimuthDeg={getFacingDeg(match)}
        />
      )}
    />
  );
}
