import { formatBearing, formatCompassName, type GeoLocation } from '@golden-hour/domain/geo';
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactElement } from 'react';
import { useCameraDirection } from '../../hooks/use-camera-direction';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { LoadingState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { NumberField } from '../../ui/text-field';
import type { ParsedField } from '../../ui/use-parsed-field';
import { formatFacingInput } from './use-spot-form';

type CompassReadingProps = { location: GeoLocation; onConfirm: (azimuthDeg: number) => void };

/** The sensors run only while this is mounted. */
function CompassReading({ location, onConfirm }: CompassReadingProps): ReactElement {
  const orientation = useCameraDirection(location);
  if (orientation.status === 'pending') return <LoadingState message="Reading the compass…" />;
  if (orientation.status === 'unavailable') {
    return <Notice message="This phone has no compass. Type the direction instead." />;
  }
  return (
    <Card title={formatBearing(orientation.headingDeg)}>
      <Text color="secondaryText">
        {orientation.accuracy === 'low'
          ? 'The compass is disturbed. Step away from metal, and move the phone in a figure of eight.'
          : 'Point the phone at your subject, away from your tripod and other metal.'}
      </Text>
      <Button label="Use this direction" onPress={() => onConfirm(orientation.headingDeg)} />
    </Card>
  );
}

type FacingFieldProps = { field: ParsedField<number | null>; location: GeoLocation };

export function FacingField({ field, location }: FacingFieldProps): ReactElement {
  const [isCompassOpen, setIsCompassOpen] = useState(false);
  const azimuthDeg = field.result.ok ? field.result.value : null;

  function confirmHeading(headingDeg: number): void {
    field.setText(formatFacingInput(headingDeg));
    setIsCompassOpen(false);
  }

  return (
    <>
      <NumberField
        label="Facing direction (°)"
        placeholder="Optional"
        hint={
          azimuthDeg === null
            ? 'Where the camera points: 0 is north, 90 is east'
            : `Facing ${formatCompassName(azimuthDeg)}`
        }
        {...field.inputProps}
        onFocus={() => setIsCompassOpen(false)}
      />
      {isCompassOpen ? (
        <CompassReading location={location} onConfirm={confirmHeading} />
      ) : (
        <Button
          label="Use the compass"
          variant="secondary"
          glyph={Compass}
          onPress={() => setIsCompassOpen(true)}
        />
      )}
    </>
  );
}
