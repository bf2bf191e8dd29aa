import { getLengthSymbol } from '@golden-hour/domain/units';
import type { ReactElement } from 'react';
import { useConfirmedClose } from '../../hooks/use-discard-confirmation';
import { useHasFeatureAccess } from '../../hooks/use-feature-access';
import { useServices } from '../../services/services';
import { hasCustomName, type PlanningLocation } from '../../store/planning-location';
import { unitsSetting, type Spot } from '../../store/schema';
import { createSpot, updateSpot, type SpotFields } from '../../store/spots';
import { useSetting, useStore } from '../../store/store-hooks';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';
import { NumberField, TextField } from '../../ui/text-field';
import { CoordinatesField } from '../coordinates-field';
import { Paywall, PAYWALL_TITLE } from '../paywall/paywall';
import { FacingField } from './facing-field';
import { TimeZoneField } from './time-zone-field';
import { useSpotForm } from './use-spot-form';

type SpotEditorProps = {
  /** Its `spot` is edited. Without one, a spot is created at this location. */
  location: PlanningLocation;
  /** Fills in a new spot. A value keeps its full precision unless the user edits its field. */
  initialFields?: Partial<SpotFields>;
  onSaved?: (spot: Spot) => void;
  /** Also called after `onSaved`. */
  onClose: () => void;
};

function createDefaultFields(location: PlanningLocation): SpotFields {
  const { lat, lon, timeZone } = location;
  const name = hasCustomName(location) ? location.name : '';
  return { name, lat, lon, timeZone, elevationM: null, facingAzimuthDeg: null };
}

export function SpotEditor({
  location,
  initialFields,
  onSaved,
  onClose,
}: SpotEditorProps): ReactElement {
  const { clock, haptics } = useServices();
  const store = useStore();
  const hasAccess = useHasFeatureAccess();
  const [units] = useSetting(unitsSetting);
  const { spot, horizonPoints } = location;
  const form = useSpotForm(spot ?? { ...createDefaultFields(location), ...initialFields }, units);
  const requestClose = useConfirmedClose(form.hasChanges, onClose);

  function saveSpot(): void {
    const fields = form.validateFields();
    if (!fields) return;
    const savedSpot = spot
      ? updateSpot(store, spot, fields, clock.getNowMs())
      : createSpot(store, fields, clock.getNowMs());
    haptics.playSuccess();
    onSaved?.(savedSpot);
    onClose();
  }

  // Both branches return a `Sheet`, so React keeps it mounted after a purchase. iOS cannot dismiss
  // one modal and present another in the same frame.
  if (!spot && !hasAccess) {
    return (
      <Sheet title={PAYWALL_TITLE} onClose={onClose}>
        <Paywall />
      </Sheet>
    );
  }
  return (
    <Sheet title={spot ? 'Edit spot' : 'New spot'} onClose={requestClose}>
      <ScrollContent>
        <TextField label="Name" autoCapitalize="words" {...form.name.inputProps} />
        <FacingField field={form.facing} location={form.location} />
        <CoordinatesField field={form.coordinates} />
        {form.coordinates.isEdited && horizonPoints.length > 0 && (
          <Notice message="The horizon belongs to the old position. Saving removes what came from terrain data, and keeps your own scan." />
        )}
        <NumberField
          label={`Elevation (${getLengthSymbol(units)})`}
          placeholder="Optional"
          {...form.elevation.inputProps}
        />
        <TimeZoneField
          location={form.location}
          text={form.timeZoneText}
          onChangeText={form.setTimeZoneText}
        />
        <Button label="Save spot" onPress={saveSpot} />
      </ScrollContent>
    </Sheet>
  );
}
