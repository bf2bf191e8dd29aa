import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { LocationPicker } from '../../components/location-picker/location-picker';
import { SpotEditor } from '../../components/spot-editor/spot-editor';
import { usePlanningLocation } from '../../hooks/use-selected-location';
import { createSpotSelection } from '../../store/planning-location';
import { lastLocationSetting, type LocationSelection, type Spot } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

type SpotFieldProps = {
  selection: LocationSelection;
  onChange: (selection: LocationSelection) => void;
};

/** Chooses any location, and offers to save one that is not a spot yet. */
export function SpotField({ selection, onChange }: SpotFieldProps): ReactElement {
  const location = usePlanningLocation(selection);
  const [lastLocation, setLastLocation] = useSetting(lastLocationSetting);
  const [openSheet, setOpenSheet] = useState<'picker' | 'editor' | null>(null);

  function selectNewSpot(spot: Spot): void {
    // Otherwise the next reminder would offer to save the same location again.
    if (selection === lastLocation) setLastLocation(createSpotSelection(spot));
    onChange(createSpotSelection(spot));
  }

  return (
    <>
      <ListSection>
        <ListRow
          glyph={MapPin}
          title="Spot"
          value={location.name}
          subtitle={location.spot ? undefined : 'A reminder needs a saved spot.'}
          onPress={() => setOpenSheet('picker')}
        />
      </ListSection>
      {!location.spot && (
        <Button label="Save this place as a spot" onPress={() => setOpenSheet('editor')} />
      )}
      {openSheet === 'picker' && (
        <LocationPicker
          title="Choose a spot"
          onSelect={onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'editor' && (
        <SpotEditor
          location={location}
          onSaved={selectNewSpot}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
