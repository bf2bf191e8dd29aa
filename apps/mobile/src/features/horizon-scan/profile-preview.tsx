import {
  findCorrectedRiseSetEvents,
  formatHorizonCorrection,
  formatRiseSetName,
} from '@golden-hour/domain/astronomy';
import { mergeHorizonProfiles, MIN_HORIZON_POINT_COUNT } from '@golden-hour/domain/horizon';
import { formatIsoDate, formatTime } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { HorizonChart } from '../../components/horizon/horizon-chart';
import { useTimeFormat } from '../../hooks/use-clock';
import { useSelectedDate } from '../../hooks/use-selected-date';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { getHorizonProfileId } from '../../store/horizon-profiles';
import { horizonProfilesTable } from '../../store/schema';
import { useRow } from '../../store/store-hooks';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ProfileDraft } from './use-profile-draft';

/** What the draft does to the selected day's sunrise and sunset. */
export function ProfilePreview({ draft }: { draft: ProfileDraft }): ReactElement {
  const location = useSelectedLocation();
  const { spot, timeZone } = location;
  const timeFormat = useTimeFormat(timeZone);
  const { day, isoDate } = useSelectedDate(timeZone);
  const terrainProfile = useRow(
    horizonProfilesTable,
    spot && getHorizonProfileId(spot.id, 'terrain'),
  );
  const horizonPoints = mergeHorizonProfiles(draft.points, terrainProfile?.points ?? []);
  const pointCount = draft.points.length;
  const isComplete = pointCount >= MIN_HORIZON_POINT_COUNT;
  const hasHorizon = isComplete || terrainProfile !== null;
  const events = hasHorizon ? findCorrectedRiseSetEvents('sun', location, day, horizonPoints) : [];
  const isTerrainOnly = terrainProfile !== null && pointCount === 0;
  const sourceText = isTerrainOnly ? 'Terrain' : `${pointCount} points`;

  return (
    <Card>
      {events.map((event) => (
        <Column key={event.timeMs} gap="none">
          <Text variant="heading">
            {formatRiseSetName('sun', event.type)} {formatTime(event.timeMs, timeFormat)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatHorizonCorrection(event, timeFormat) ?? 'The same as on a flat horizon'}
          </Text>
        </Column>
      ))}
      <HorizonChart
        location={location}
        day={day}
        horizonPoints={horizonPoints}
        markedPoints={draft.points}
      />
      <Row isSpread>
        <Text color="secondaryText">
          {isComplete || isTerrainOnly
            ? `${sourceText} · sun on ${formatIsoDate(isoDate, 'short')}`
            : `${pointCount} of at least ${MIN_HORIZON_POINT_COUNT} points`}
        </Text>
        {draft.hasChanges && <TextButton label="Undo" onPress={draft.undoChange} />}
      </Row>
    </Card>
  );
}
