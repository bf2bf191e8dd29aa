import { formatCoordinates, type GeoLocation } from '@golden-hour/domain/geo';
import { useState, type ReactElement } from 'react';
import { createManualSelection, createSpotSelection } from '../../store/planning-location';
import type { LocationSelection } from '../../store/schema';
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
  const [choice, setChoice] = useState<{ selection: LocationSelection; label: string }>();

  return (
    <Column isFlexible style={useContentPadding()}>
      <SpotMap
        {...(center ? { center } : WORLD_VIEW)}
        pins={choice ? [{ ...choice.selection, color: colors.text }] : []}
        onPress={(location) =>
          setChoice({
            selection: createManualSelection(location),
            label: formatCoordinates(location),
          })
        }
        onPressSpot={(spot) =>
          setChoice({ selection: createSpotSelection(spot), label: spot.name })
        }
      />
      <Text color={choice ? 'text' : 'secondaryText'} isCentered>
        {choice?.label ?? 'Tap the map to place the pin.'}
      </Text>
      <Button
        label="Use this point"
        isDisabled={!choice}
        onPress={() => choice && onConfirm(choice.selection)}
      />
    </Column>
  );
}
