import { findVisibleIntervals } from '@golden-hour/domain/astronomy';
import {
  formatIsoDate,
  formatTimeRange,
  type Interval,
  type TimeFormat,
} from '@golden-hour/domain/time';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { Store } from 'tinybase';
import { HorizonChart } from '../../../components/horizon/horizon-chart';
import { HorizonProfileRow } from '../../../components/horizon/horizon-profile-row';
import { TerrainHorizonControl } from '../../../components/horizon/terrain-horizon-control';
import { InvalidRowsNotice } from '../../../components/invalid-rows-notice';
import { useTimeFormat } from '../../../hooks/use-clock';
import { useSelectedDate } from '../../../hooks/use-selected-date';
import { getHorizonProfileId } from '../../../store/horizon-profiles';
import { createSpotSelection, type PlanningLocation } from '../../../store/planning-location';
import {
  horizonProfilesTable,
  lastLocationSetting,
  type HorizonProfile,
} from '../../../store/schema';
import { useRow, useStore, useTableItems } from '../../../store/store-hooks';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListSection, SectionTitle } from '../../../ui/list-section';
import { Notice } from '../../../ui/notice';
import type { SpotSectionProps } from './section-props';

/** Reads only this spot's rows, because validating every profile takes milliseconds each. */
function useInvalidProfileIds(spotId: string): string[] {
  const selectInvalidIds = useCallback(
    (store: Store) =>
      [getHorizonProfileId(spotId, 'measured'), getHorizonProfileId(spotId, 'terrain')].filter(
        (id) =>
          store.hasRow(horizonProfilesTable.id, id) && !horizonProfilesTable.getRow(store, id),
      ),
    [spotId],
  );
  return useTableItems(horizonProfilesTable, selectInvalidIds);
}

function formatDirectSun(
  location: PlanningLocation,
  day: Interval,
  timeFormat: TimeFormat,
): string {
  const intervals = findVisibleIntervals('sun', location, day, location.horizonPoints);
  const [first] = intervals;
  if (!first) return 'No direct sun';
  if (first.startMs === day.startMs && first.endMs === day.endMs) return 'Direct sun all day';
  return `Direct sun ${intervals.map((interval) => formatTimeRange(interval, timeFormat)).join(', ')}`;
}

type HorizonCardProps = { location: PlanningLocation; measuredProfile: HorizonProfile | null };

function HorizonCard({ location, measuredProfile }: HorizonCardProps): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const { day, isoDate } = useSelectedDate(location.timeZone);
  const title = useMemo(
    () => formatDirectSun(location, day, timeFormat),
    [location, day, timeFormat],
  );
  return (
    <Card title={title} detail={formatIsoDate(isoDate, 'short')}>
      <HorizonChart
        location={location}
        day={day}
        horizonPoints={location.horizonPoints}
        markedPoints={measuredProfile?.points}
      />
    </Card>
  );
}

/** The skyline on the selected date, with the profiles that it is merged from. */
export function HorizonSection({ spot, location }: SpotSectionProps): ReactElement {
  const store = useStore();
  const measuredProfile = useRow(horizonProfilesTable, getHorizonProfileId(spot.id, 'measured'));
  const invalidProfileIds = useInvalidProfileIds(spot.id);

  function openHorizonScan(): void {
    lastLocationSetting.setValue(store, createSpotSelection(spot));
    router.push('/horizon-scan');
  }

  return (
    <>
      <SectionTitle>Horizon</SectionTitle>
      <InvalidRowsNotice
        rowIds={invalidProfileIds}
        itemName="horizon"
        deleteRows={horizonProfilesTable.deleteRows}
      />
      {location.horizonPoints.length > 0 ? (
        <HorizonCard location={location} measuredProfile={measuredProfile} />
      ) : (
        <Notice message="These times assume a flat horizon. Add the real skyline to see when hills hide the sun." />
      )}
      <TerrainHorizonControl spot={spot} />
      {measuredProfile && (
        <ListSection>
          <HorizonProfileRow profile={measuredProfile} />
        </ListSection>
      )}
      <Button
        label={measuredProfile ? 'Edit your scan' : 'Scan the horizon'}
        variant="secondary"
        glyph={ScanLine}
        onPress={openHorizonScan}
      />
    </>
  );
}
