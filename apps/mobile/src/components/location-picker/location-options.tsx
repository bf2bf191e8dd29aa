import { parseCoordinates } from '@golden-hour/domain/input';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapGlyph from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { usePositionRequest } from '../../hooks/use-position-request';
import type { PositionFailure } from '../../services/geolocation';
import { createManualSelection } from '../../store/planning-location';
import type { LocationSelection } from '../../store/schema';
import { Button } from '../../ui/button';
import { useParsedField } from '../../ui/use-parsed-field';
import { CoordinatesField } from '../coordinates-field';
import { PositionFailureNotice } from '../position-failure-notice';

type LocationOptionsProps = {
  initialFailure?: PositionFailure | null;
  onSelect: (selection: LocationSelection) => void;
  onOpenMap: () => void;
};

/** The ways to give a location without its name. */
export function LocationOptions({
  initialFailure,
  onSelect,
  onOpenMap,
}: LocationOptionsProps): ReactElement {
  const position = usePositionRequest(
    (location) => onSelect({ kind: 'device', ...location }),
    initialFailure,
  );
  const coordinates = useParsedField('', parseCoordinates);

  function submitCoordinates(): void {
    if (coordinates.result.ok) onSelect(createManualSelection(coordinates.result.value));
    else coordinates.showError();
  }

  return (
    <>
      {position.failure && <PositionFailureNotice failure={position.failure} />}
      <Button
        label="Use my current position"
        variant="secondary"
        glyph={LocateFixed}
        isBusy={position.isPending}
        onPress={position.startRequest}
      />
      <Button label="Choose on the map" variant="secondary" glyph={MapGlyph} onPress={onOpenMap} />
      <CoordinatesField field={coordinates} onSubmit={submitCoordinates} />
      {coordinates.isEdited && <Button label="Use these coordinates" onPress={submitCoordinates} />}
    </>
  );
}
