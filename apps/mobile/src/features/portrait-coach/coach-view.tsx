import type { ForecastHour } from '@golden-hour/api-contract';
import type { PortraitLook } from '@golden-hour/domain/portrait';
import ScanFace from 'lucide-react-native/icons/scan-face';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Viewfinder } from '../../components/camera/viewfinder';
import type { OrientationState } from '../../hooks/use-camera-direction';
import { useForecast } from '../../hooks/use-forecast';
import type { StillCamera } from '../../services/camera';
import { Button } from '../../ui/button';
import { SegmentedControl, type Option } from '../../ui/segmented-control';
import { radius, spacing } from '../../ui/tokens';
import { AdviceView } from './advice-view';
import { AssumedLocationNote } from './assumed-location-note';
import { CoachPanel } from './coach-panel';
import { CompassProvider } from './compass-provider';
import { FaceOutlines } from './face-outlines';
import { InstructionView } from './instruction-view';
import { useCoach } from './use-coach';
import { usePhotographerLocation } from './use-photographer-location';

const LOOK_OPTIONS: Option<PortraitLook>[] = [
  { value: 'soft', label: 'Soft' },
  { value: 'dramatic', label: 'Dramatic' },
  { value: 'backlight', label: 'Backlight' },
];
const NO_FORECAST_HOURS: ForecastHour[] = [];
/** Less than the lowest panel, so that the image keeps its size when the panel grows over it. */
const VIEWFINDER_BOTTOM_MARGIN = 120;

export function CoachView({
  onCameraError,
}: {
  onCameraError: (message: string) => void;
}): ReactElement {
  const { location, timeZone, assumedName, setDevicePosition } = usePhotographerLocation();
  const forecastHours = useForecast(location).forecast?.hours ?? NO_FORECAST_HOURS;
  const compassRef = useRef<OrientationState>(null);
  const [camera, setCamera] = useState<StillCamera | null>(null);
  const [look, setLook] = useState<PortraitLook>('soft');
  const { result, isMeasuring, errorMessage, measureLight } = useCoach(
    camera,
    look,
    location,
    forecastHours,
  );

  function startMeasurement(): void {
    const compass = compassRef.current;
    const headingDeg = compass?.status === 'ready' ? compass.cameraDirection.azimuthDeg : null;
    void measureLight(headingDeg);
  }

  function selectLook(selectedLook: PortraitLook): void {
    setLook(selectedLook);
    startMeasurement();
  }

  function renderAdvice(): ReactElement {
    if (errorMessage !== null)
      return (
        <InstructionView
          glyph={TriangleAlert}
          color="skip"
          title="The light was not measured. Try again"
          detail={errorMessage}
        />
      );
    if (result)
      return (
        <AdviceView
          result={result}
          look={look}
          location={location}
          timeZone={timeZone}
          forecastHours={forecastHours}
        />
      );
    return (
      <InstructionView
        glyph={ScanFace}
        title="Aim at their face"
        detail="The coach reads the light from one picture and deletes it. No picture leaves this phone."
      />
    );
  }

  return (
    <CompassProvider ref={compassRef} location={location}>
      <Viewfinder stillCameraRef={setCamera} onError={onCameraError} style={styles.viewfinder}>
        {result && <FaceOutlines measurement={result.reading.measurement} />}
        <View style={styles.lookPicker}>
          <SegmentedControl
            label="Look"
            options={LOOK_OPTIONS}
            value={look}
            onChange={selectLook}
          />
        </View>
      </Viewfinder>
      <CoachPanel
        mainButton={
          <Button
            label={result ? 'Next' : 'Measure'}
            isBusy={isMeasuring || !camera}
            onPress={startMeasurement}
          />
        }
      >
        {renderAdvice()}
        {assumedName !== null && (
          <AssumedLocationNote name={assumedName} onFound={setDevicePosition} />
        )}
      </CoachPanel>
    </CompassProvider>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginBottom: VIEWFINDER_BOTTOM_MARGIN,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lookPicker: { margin: spacing.lg },
});
