import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { getUniqueId } from 'tinybase';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { lightTargetsTable, type LightTarget } from '../../store/schema';
import { useStore, useTable } from '../../store/store-hooks';
import { SaveToSpotButton } from '../save-to-spot-button';

export type LightTargetFields = Omit<LightTarget, 'id' | 'spotId'>;

export function SaveTargetButton({ target }: { target: LightTargetFields }): ReactElement {
  const store = useStore();
  const { spot } = useSelectedLocation();
  const isSaved = useTable(lightTargetsTable).rows.some(
    ({ spotId, body, azimuthDeg, altitudeDeg }) =>
      spotId === spot?.id &&
      body === target.body &&
      azimuthDeg === target.azimuthDeg &&
      altitudeDeg === target.altitudeDeg,
  );
  return (
    <SaveToSpotButton
      label={isSaved ? 'Saved with this spot' : 'Save with this spot'}
      variant="secondary"
      glyph={isSaved ? Check : Bookmark}
      isDisabled={isSaved}
      onSave={({ id: spotId }) =>
        lightTargetsTable.setRow(store, { ...target, id: getUniqueId(), spotId })
      }
    />
  );
}
