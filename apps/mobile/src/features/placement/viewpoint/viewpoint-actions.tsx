import { BODY_NAMES } from '@golden-hour/domain/astronomy';
import { formatBearing } from '@golden-hour/domain/geo';
import type { ShootPlan } from '@golden-hour/domain/shoot-plan';
import type { Interval } from '@golden-hour/domain/time';
import type { Viewpoint, ViewpointQuery } from '@golden-hour/domain/viewpoints';
import Check from 'lucide-react-native/icons/check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactElement } from 'react';
import { SharePlanButton } from '../../../components/share-plan/share-plan-button';
import { SpotEditor } from '../../../components/spot-editor/spot-editor';
import { useShowOnToday } from '../../../hooks/use-show-on-today';
import { createSpotSelection } from '../../../store/planning-location';
import type { Spot } from '../../../store/schema';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';

type ViewpointActionsProps = {
  query: ViewpointQuery;
  viewpoint: Viewpoint;
  interval: Interval;
  timeZone: string;
};

export function ViewpointActions({
  query,
  viewpoint,
  interval,
  timeZone,
}: ViewpointActionsProps): ReactElement {
  const showOnToday = useShowOnToday();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const [saved, setSaved] = useState<{ spot: Spot; timeMs: number } | null>(null);
  const { timeMs, azimuthDeg } = viewpoint.position;

  function createPlan(): ShootPlan {
    const location = { ...viewpoint.location, timeZone, name: null };
    const title = `${BODY_NAMES[query.body]} alignment`;
    return {
      title,
      location,
      timeMs,
      interval,
      directionText: `Face ${formatBearing(azimuthDeg)}`,
    };
  }

  return (
    <>
      <Button
        label="Save this position as a spot"
        glyph={MapPinPlus}
        onPress={() => setIsEditorOpen(true)}
      />
      {saved && (
        <Notice
          glyph={Check}
          message={`Saved as “${saved.spot.name}”, facing the subject.`}
          action={{
            label: 'Show it on Today',
            onPress: () => showOnToday(saved.timeMs, createSpotSelection(saved.spot)),
          }}
        />
      )}
      <SharePlanButton createPlan={createPlan} />
      {isEditorOpen && (
        <SpotEditor
          location={{ ...viewpoint.location, timeZone, name: '', spot: null, horizonPoints: [] }}
          initialFields={{ facingAzimuthDeg: azimuthDeg, elevationM: query.groundElevationM }}
          onSaved={(spot) => setSaved({ spot, timeMs })}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </>
  );
}
