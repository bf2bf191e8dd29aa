import { formatCoordinates, type GeoLocation } from '@golden-hour/domain/geo';
import { useState, type ReactElement } from 'react';
import { createManualSelection, createSpotSelection } from '../../store/planning-location';
import { spotsTable, type LocationSelection } from '../../store/schema';
import { useRow } from '../../store/store-hooks';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useContentPadding } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SpotMap } from '../spot-map';

const WORLD_VIEW = { center: { lat: 30, lon: 0 }, initialZoom: 0 };

type MapLocationChooserProps = {
  /** Where the map opens. Null shows the whole world. */
  center: GeoLocation | null;
  onConfirm: (selection: LocationSelection) => void;
};

/** The body of a sheet in which the user taps a point or a saved spot, and confirms it. */
export function MapLocationChooser({ center, onConfirm }: MapLocationChooserProps): ReactElement {
  const colors = useColors();
  const [selection, setSelection] = useState<LocationSelection | null>(null);
  const spot = useRow(spotsTable, selection?.kind === 'spot' ? selection.spotId : null);
  const selectionLabel = selection && (spot?.name ?? formatCoordinates(selection));

  return (
    <Column isFlexible style={useContentPadding()}>
      <SpotMap
        {...(center ? { center } : WORLD_VIEW)}
        pins={selection ? [{ ...selection, color: colors.text }] : []}
        onPress={(location) => setSelection(createManualSelection(location))}
        onPressSpot={(pressedSpot) => setSelection(createSpotSelection(pressedSpot))}
      />
      <Text color={selection ? 'text' : 'secondaryText'} isCentered>
        {selectionLabel ?? 'Tap the map to place the pin.'}
      </Text>
      <Button
        label="Use this point"
        isDisabled={!selection}
        onPress={() => selection && onConfirm(selection)}
      />
    </Column>
  );
}
