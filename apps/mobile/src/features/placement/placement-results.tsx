import { BODY_NAMES, findAlignments, type CelestialBody } from '@golden-hour/domain/astronomy';
import { formatAltitude, formatBearing, type GeoLocation } from '@golden-hour/domain/geo';
import { DAY_MS, formatDate, formatTime } from '@golden-hour/domain/time';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useMemo, type ReactElement } from 'react';
import { AlignmentRow } from '../../components/light-targets/alignment-row';
import { listRidgeWarnings } from '../../components/light-targets/ridge-warning';
import { SaveTargetButton } from '../../components/light-targets/save-target-button';
import { useTimeFormat } from '../../hooks/use-clock';
import { useSearchStartMs } from '../../hooks/use-search-start';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { useShowOnToday } from '../../hooks/use-show-on-today';
import { HeroCard } from '../../ui/hero-card';
import { ListRow } from '../../ui/list-row';
import { ListSection, SectionTitle } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { VirtualList } from '../../ui/virtual-list';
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
  const showOnToday = useShowOnToday();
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
        <HeroCard
          tone={body === 'sun' ? 'golden' : 'night'}
          overline={`Next on ${formatDate(nextMatch.closestAtMs, timeZone, 'full')}`}
          headline={formatTime(nextMatch.closestAtMs, timeFormat)}
          lines={[
            formatSky(body, location, nextMatch.closestAtMs),
            ...listRidgeWarnings(location, nextMatch),
          ]}
          onPress={() => showOnToday(nextMatch.closestAtMs)}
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
    <VirtualList
      header={header}
      items={matches}
      getKey={({ closestAtMs }) => String(closestAtMs)}
      renderRow={(match) => (
        <AlignmentRow
          location={location}
          alignment={match}
          detailText={`${match.offsetDeg.toFixed(1)}° off\n${formatSky(body, location, match.closestAtMs)}`}
          planTitle={`${BODY_NAMES[body]} alignment`}
          facingAzimuthDeg={target.azimuthDeg}
        />
      )}
    />
  );
}
