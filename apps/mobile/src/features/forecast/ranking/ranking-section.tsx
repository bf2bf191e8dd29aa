import { SUBJECT_NAMES, VERDICT_SUBJECTS, type RatedSubject } from '@golden-hour/domain/forecast';
import { formatCount, formatInteger } from '@golden-hour/domain/units';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { ForecastCredit } from '../../../components/forecast/forecast-credit';
import { MissingForecast } from '../../../components/forecast/missing-forecast';
import { InvalidRowsNotice } from '../../../components/invalid-rows-notice';
import { useNowMs } from '../../../hooks/use-clock';
import { useTabNavigation } from '../../../hooks/use-tab-navigation';
import type { PlanningLocation } from '../../../store/planning-location';
import { spotsTable, type Spot } from '../../../store/schema';
import { deleteSpots } from '../../../store/spots';
import { useTable } from '../../../store/store-hooks';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Notice } from '../../../ui/notice';
import { ScrollContent } from '../../../ui/scroll-content';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { OutdatedForecastNotice } from '../outdated-forecast-notice';
import { RankingResults } from './ranking-results';
import { useNearestLocations } from './use-nearest-locations';
import { useRanking, type Ranking } from './use-ranking';

const SUBJECTS: RatedSubject[] = [...VERDICT_SUBJECTS, 'milkyWay'];
const SUBJECT_OPTIONS = SUBJECTS.map((value) => ({ value, label: SUBJECT_NAMES[value] }));

function IncompleteRankingNotice({ ranking }: { ranking: Ranking }): ReactElement | null {
  const { missingCount, forecastState } = ranking;
  if (missingCount === 0) return null;
  const spotsText = formatCount(missingCount, 'spot');
  if (forecastState.isRefreshing)
    return <Notice message={`Still checking the sky at ${spotsText}…`} />;
  // After a busy server, no request is sent for an hour.
  const canRetry = forecastState.failure !== 'busy';
  return (
    <Notice
      glyph={CloudOff}
      message={`This leaves out ${spotsText} without a forecast.`}
      action={canRetry ? { label: 'Try again', onPress: forecastState.retryRefresh } : undefined}
    />
  );
}

function SpotRanking({ spots, origin }: { spots: Spot[]; origin: PlanningLocation }): ReactElement {
  const nowMs = useNowMs();
  const [subject, setSubject] = useState<RatedSubject>('landscape');
  const locations = useNearestLocations(spots, origin);
  const ranking = useRanking(locations, subject);
  const { forecastState } = ranking;

  return (
    <>
      <SegmentedControl
        label="Subject"
        options={SUBJECT_OPTIONS}
        value={subject}
        onChange={setSubject}
      />
      {forecastState.forecast ? (
        <>
          <OutdatedForecastNotice forecastState={forecastState} />
          <IncompleteRankingNotice ranking={ranking} />
          <RankingResults key={subject} ranking={ranking} />
          {spots.length > locations.length && (
            <Text variant="caption" color="secondaryText" isCentered>
              {`Of your ${formatInteger(spots.length)} spots, these are the ${locations.length} nearest to ${origin.name}.`}
            </Text>
          )}
          <ForecastCredit forecast={forecastState.forecast} />
        </>
      ) : (
        <MissingForecast forecastState={forecastState} timeMs={nowMs} />
      )}
    </>
  );
}

/** Ranks the coming windows of the saved spots that are nearest to `origin`. */
export function RankingSection({ origin }: { origin: PlanningLocation }): ReactElement {
  const navigateToTab = useTabNavigation();
  const { rows: spots, invalidRowIds } = useTable(spotsTable);
  return (
    <ScrollContent>
      <InvalidRowsNotice rowIds={invalidRowIds} itemName="spot" deleteRows={deleteSpots} />
      {spots.length > 0 ? (
        <SpotRanking spots={spots} origin={origin} />
      ) : (
        <EmptyState
          glyph={MapPin}
          title="Where should you go this week?"
          message="Save a few spots, and see which of them gets the best light in the coming days."
        >
          <Button label="Add a spot" onPress={() => navigateToTab('/spots?view=map')} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
