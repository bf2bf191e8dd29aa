import { findLightMatches, type Alignment } from '@golden-hour/domain/astronomy';
import { formatAltitude, formatBearing } from '@golden-hour/domain/geo';
import { formatTimeRange } from '@golden-hour/domain/time';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AlignmentCard } from '../../components/light-targets/alignment-card';
import {
  AlignmentList,
  formatAlignmentOffset,
} from '../../components/light-targets/alignment-list';
import { ClosestApproachRow } from '../../components/light-targets/closest-approach-row';
import {
  SaveTargetButton,
  type LightTargetFields,
} from '../../components/light-targets/save-target-button';
import { useTimeFormat } from '../../hooks/use-clock';
import { useSearchStartMs } from '../../hooks/use-search-start';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { HeroCard } from '../../ui/hero-card';
import { SectionTitle } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/scroll-content';
import { SegmentedControl, type Option } from '../../ui/segmented-control';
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
  const formatFacing = (match: Alignment): string => `face ${formatBearing(getFacingDeg(match))}`;
  const matches = sortAlignments(result.alignments, sortKey);
  const [firstMatch] = matches;
  const header = firstMatch && (
    <>
      <AlignmentCard
        location={location}
        alignment={firstMatch}
        tone="golden"
        rankLabel={sortKey === 'offsetDeg' ? 'Best' : 'Next'}
        detailText={`${formatTimeRange(firstMatch, timeFormat)} · ${formatFacing(firstMatch)}`}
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
    <AlignmentList
      header={header}
      location={location}
      alignments={matches}
      planTitle="Matching light"
      getDetailText={(match) => `${formatFacing(match)} · ${formatAlignmentOffset(match)}`}
      getFacingAzimuthDeg={getFacingDeg}
    />
  );
}
