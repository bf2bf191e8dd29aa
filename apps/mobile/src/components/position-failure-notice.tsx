import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import type { PositionFailure } from '../services/geolocation';
import { useServices } from '../services/services';
import { Notice } from '../ui/notice';

const MESSAGES: Record<PositionFailure, string> = {
  denied: 'Location access is off for this app. Choose a place below, or allow it in Settings.',
  disabled:
    'Location services are turned off on this phone. Turn them on, or choose a place below.',
  unavailable: 'Your position could not be found. Try again outdoors, or choose a place below.',
};

export function PositionFailureNotice({ failure }: { failure: PositionFailure }): ReactElement {
  const { externalLinks } = useServices();
  const settingsAction = { label: 'Open Settings', onPress: externalLinks.openAppSettings };
  return (
    <Notice
      glyph={LocateOff}
      message={MESSAGES[failure]}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
