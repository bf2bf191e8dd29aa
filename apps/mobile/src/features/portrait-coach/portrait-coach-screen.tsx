import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { useCameraPermission } from '../../hooks/use-camera-permission';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { CoachView } from './coach-view';

function CameraGate(): ReactElement {
  const { externalLinks } = useServices();
  const permission = useCameraPermission();
  const [cameraError, setCameraError] = useState<string | null>(null);

  if (permission === 'granted' && cameraError === null)
    return <CoachView onCameraError={setCameraError} />;
  return (
    <ScrollContent>
      {permission === 'pending' && <LoadingState message="Starting the camera" />}
      {permission === 'denied' && (
        <EmptyState
          glyph={CameraOff}
          title="Camera access is off"
          message="The coach needs the camera to measure the light on a face. Each picture is deleted at once and never leaves this phone."
        >
          <Button label="Open Settings" onPress={externalLinks.openAppSettings} />
        </EmptyState>
      )}
      {permission === 'granted' && cameraError !== null && (
        <EmptyState glyph={CameraOff} title="The camera did not start" message={cameraError}>
          <Button label="Try again" onPress={() => setCameraError(null)} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}

export function PortraitCoachScreen(): ReactElement {
  return (
    <Screen title="Portrait Coach">
      <CameraGate />
    </Screen>
  );
}
