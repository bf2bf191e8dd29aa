import { BODY_NAMES, findAlignments, type CelestialBody } from '@golden-hour/domain/astronomy';
import { formatAltitude, formatBearing, type GeoLocation } from '@golden-hour/domain/geo';
import { DAY_MS } from '@golden-hour/domain/time';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useMemo, type ReactElement } from 'react';
import { AlignmentCard } from '../../components/light-targets/alignment-card';
import {
  AlignmentList,
  formatAlignmentOffset,
} from '../../components/light-targets/alignment-list';
import { SaveTargetButton } from '../../components/light-targets/save-target-button';
import { useTimeFormat } from '../../hooks/use-clock';
import { useSearchStartMs } from '../../hooks/use-search-start';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { ListRow } from '../../ui/list-row';
import { ListSection, SectionTitle } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { formatSky } from './format-sky';
import { MissSummary } from './miss-summary';
import { MovedOriginNotice } from './moved-origin-notice';
import { SearchOptionControls } from './search-option-controls';
import { passesMoonFilters, type SearchOptions } from './search-options';
import type { TargetDirection } from './target-inputs';

type PlacementResultsProps = {
  body: CelestialBody;
  target: TargetDirection;
  origin: GeoLocation | null;
  options: SearchOptions;
  onChangeOptions: (options: SearchOptions) => void;
  onChangeTarget: () => void;
};

export function PlacementResults({
  body,
  target,
  origin,
  options,
  onChangeOptions,
  onChangeTarget,
}: PlacementResultsProps): ReactElement {
  const location = useSelectedLocation();
  const { timeZone } = location;
  const timeFormat = useTimeFormat(timeZone);
  const startMs = useSearchStartMs(timeZone);
  const { spanDays, toleranceDeg } = options;

  const query = useMemo(() => {
    const interval = { startMs, endMs: startMs + spanDays * DAY_MS };
    return {
      body,
      location,
      target,
      interval,
      tolerance: { azimuthDeg: toleranceDeg, altitudeDeg: toleranceDeg },
    };
  }, [body, location, target, startMs, spanDays, toleranceDeg]);
  const alignments = useMemo(() => findAlignments(query), [query]);
  const matches = alignments.filter(
    ({ closestAtMs }) => body === 'sun' || passesMoonFilters(options, location, closestAtMs),
  );
  const [nextMatch] = matches;

  const header = (
    <>
      {origin && target.source !== 'manual' && (
        <MovedOriginNotice origin={origin} onChangeTarget={onChangeTarget} />
      )}
      {alignments.length === 0 && <MissSummary query={query} timeFormat={timeFormat} />}
      {alignments.length > 0 && !nextMatch && (
        <Notice
          title="No match with that phase and sky"
          message="The moon passes that point, but not like this. Loosen the search options, or search further ahead."
        />
      )}
      {nextMatch && (
        <AlignmentCard
          location={location}
          alignment={nextMatch}
          tone={body === 'sun' ? 'golden' : 'night'}
          rankLabel="Next"
          detailText={formatSky(body, location, nextMatch.closestAtMs)}
        />
      )}
      <ListSection>
        <ListRow
          glyph={Crosshair}
          title="Your point"
          value={`${formatBearing(target.azimuthDeg)}, ${formatAltitude(target.altitudeDeg)}`}
          onPress={onChangeTarget}
        />
        <SearchOptionControls body={body} options={options} onChange={onChangeOptions} />
      </ListSection>
      <SaveTargetButton target={{ ...target, body, warmthK: null, facingOffsetDeg: null }} />
      {nextMatch && <SectionTitle>{`Matches (${matches.length})`}</SectionTitle>}
    </>
  );

  return (
    <AlignmentList
      header={header}
      location={location}
      alignments={matches}
      planTitle={`${BODY_NAMES[body]} alignment`}
      getDetailText={(match) =>
        `${formatAlignmentOffset(match)}\n${formatSky(body, location, match.closestAtMs)}`
      }
      getFacingAzimuthDeg={() => target.azimuthDeg}
    />
  );
}
