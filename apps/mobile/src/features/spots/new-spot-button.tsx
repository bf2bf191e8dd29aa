import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactElement } from 'react';
import { SpotEditor } from '../../components/spot-editor/spot-editor';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { createSpotSelection } from '../../store/planning-location';
import { lastLocationSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';
import { Button } from '../../ui/button';

/** Starts a spot at the selected location, and selects it once it is saved. */
export function NewSpotButton({ label }: { label: string }): ReactElement {
  const location = useSelectedLocation();
  const [, setLastLocation] = useSetting(lastLocationSetting);
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const name = location.spot ? '' : location.name;

  return (
    <>
      <Button label={label} glyph={MapPinPlus} onPress={() => setIsEditorOpen(true)} />
      {isEditorOpen && (
        <SpotEditor
          location={{ ...location, name, spot: null, horizonPoints: [] }}
          onSaved={(spot) => setLastLocation(createSpotSelection(spot))}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </>
  );
}
