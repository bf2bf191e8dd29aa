import {
  formatAltitude,
  formatBearing,
  type Direction,
  type GeoLocation,
} from '@golden-hour/domain/geo';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraDirection, type OrientationReading } from '../../hooks/use-camera-direction';
import { useCameraPermission } from '../../hooks/use-camera-permission';
import { useServices } from '../../services/services';
import { Button, TextButton } from '../../ui/button';
import { LoadingState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { radius } from '../../ui/tokens';
import { DirectionForm, useDirectionFields } from '../direction-form';
import { CompassCalibration } from './compass-calibration';
import { Crosshair } from './crosshair';
import { Viewfinder } from './viewfinder';

const ACCURACY_TEXTS: Record<OrientationReading['accuracy'], string> = {
  calibrated: 'Compass calibrated',
  high: 'Compass good, but it can be several degrees off',
  medium: 'Compass fair. Step away from metal.',
  low: 'Compass poor. Move the phone in a figure of eight.',
  unknown: 'Compass accuracy unknown',
};

type CameraDirectionInputProps = {
  location: GeoLocation;
  submitLabel: string;
  onSubmit: (direction: Direction & { source: 'camera' | 'manual' }) => void;
};

function DirectionControls({
  location,
  submitLabel,
  onSubmit,
  reading,
}: CameraDirectionInputProps & { reading: OrientationReading }): ReactElement {
  const { haptics } = useServices();
  const [isCalibrating, setIsCalibrating] = useState(false);
  const { cameraDirection, accuracy } = reading;

  function submitDirection(): void {
    haptics.playTick();
    onSubmit({ ...cameraDirection, source: 'camera' });
  }

  if (isCalibrating)
    return (
      <CompassCalibration
        location={location}
        reading={reading}
        onClose={() => setIsCalibrating(false)}
      />
    );
  return (
    <>
      <Row gap="md">
        <Column gap="none" isFlexible>
          <Text variant="heading">
            {formatBearing(cameraDirection.azimuthDeg)} ·{' '}
            {formatAltitude(cameraDirection.altitudeDeg)}
          </Text>
          <Text variant="caption" color={accuracy === 'low' ? 'skip' : 'secondaryText'}>
            {ACCURACY_TEXTS[accuracy]}
          </Text>
        </Column>
        <TextButton label="Calibrate" onPress={() => setIsCalibrating(true)} />
      </Row>
      <Button label={submitLabel} onPress={submitDirection} />
    </>
  );
}

/** Takes a direction from the camera's crosshair, or from typed numbers when that is impossible. */
export function CameraDirectionInput(props: CameraDirectionInputProps): ReactElement {
  const { externalLinks } = useServices();
  const permission = useCameraPermission();
  const orientation = useCameraDirection(props.location);
  const [cameraError, setCameraError] = useState<string | null>(null);
  const directionFields = useDirectionFields();

  function renderManualEntry(title: string): ReactElement {
    const settingsAction = { label: 'Open Settings', onPress: externalLinks.openAppSettings };
    return (
      <>
        <Notice
          glyph={CameraOff}
          title={title}
          message="Aiming needs the camera and the compass. You can type the direction instead."
          action={permission === 'denied' ? settingsAction : undefined}
        />
        <DirectionForm
          fields={directionFields}
          submitLabel={props.submitLabel}
          onSubmit={(direction) => props.onSubmit({ ...direction, source: 'manual' })}
        />
      </>
    );
  }

  if (permission === 'denied') return renderManualEntry('Camera access is off');
  if (orientation.status === 'unavailable')
    return renderManualEntry('This phone has no motion sensors');
  if (cameraError !== null) return renderManualEntry(`The camera did not start: ${cameraError}`);
  if (permission === 'pending' || orientation.status === 'pending')
    return <LoadingState message="Starting the camera and the compass" />;
  return (
    <>
      <Viewfinder onError={setCameraError} style={styles.viewfinder}>
        <Crosshair />
      </Viewfinder>
      <DirectionControls {...props} reading={orientation} />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1.1, borderRadius: radius.card },
});
