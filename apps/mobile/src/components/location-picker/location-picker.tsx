import { parseCoordinates } from '@golden-hour/domain/input';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { usePositionRequest } from '../../hooks/use-position-request';
import type { PositionFailure } from '../../services/geolocation';
import { createManualSelection } from '../../store/planning-location';
import type { LocationSelection } from '../../store/schema';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';
import { useParsedField } from '../../ui/use-parsed-field';
import { CoordinatesField } from '../coordinates-field';
import { PositionFailureNotice } from '../position-failure-notice';

type LocationPickerProps = {
  title?: string;
  /** Why the position was unavailable, when that led the user here. */
  initialFailure?: PositionFailure | null;
  onSelect: (selection: LocationSelection) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
};

export function LocationPicker({
  title = 'Choose a place',
  initialFailure,
  onSelect,
  onClose,
}: LocationPickerProps): ReactElement {
  function selectLocation(selection: LocationSelection): void {
    onSelect(selection);
    onClose();
  }

  const position = usePositionRequest(
    (location) => selectLocation({ kind: 'device', ...location }),
    initialFailure,
  );
  const coordinates = useParsedField('', parseCoordinates);

  function submitCoordinates(): void {
    if (coordinates.result.ok) selectLocation(createManualSelection(coordinates.result.value));
    else coordinates.showError();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        {position.failure && <PositionFailureNotice failure={position.failure} />}
        <Button
          label="Use my current position"
          variant="secondary"
          glyph={LocateFixed}
          isBusy={position.isPending}
          onPress={position.startRequest}
        />
        <Card>
          <CoordinatesField field={coordinates} onSubmit={submitCoordinates} />
          <Button label="Use these coordinates" onPress={submitCoordinates} />
        </Card>
      </ScrollContent>
    </Sheet>
  );
}
