import { useState, type ComponentProps, type ReactElement } from 'react';
import { useSelectedLocation } from '../hooks/use-selected-location';
import { createSpotSelection } from '../store/planning-location';
import { lastLocationSetting, type Spot } from '../store/schema';
import { useSetting } from '../store/store-hooks';
import { Button } from '../ui/button';
import { SpotEditor } from './spot-editor/spot-editor';

type SaveToSpotButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  onSave: (spot: Spot) => void;
};

/** For data that belongs to a spot. If the selected location is none, it is saved as one first. */
export function SaveToSpotButton({ onSave, ...buttonProps }: SaveToSpotButtonProps): ReactElement {
  const location = useSelectedLocation();
  const [, setLastLocation] = useSetting(lastLocationSetting);
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  function saveToNewSpot(spot: Spot): void {
    setLastLocation(createSpotSelection(spot));
    onSave(spot);
  }

  return (
    <>
      <Button
        {...buttonProps}
        onPress={() => (location.spot ? onSave(location.spot) : setIsEditorOpen(true))}
      />
      {isEditorOpen && (
        <SpotEditor
          location={location}
          onSaved={saveToNewSpot}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </>
  );
}
