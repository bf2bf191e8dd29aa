import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services';
import { Notice } from '../../ui/notice';
import type { TimerAlertFailure } from './sync-timer-notification';

export function TimerAlertNotice({ failure }: { failure: TimerAlertFailure }): ReactElement {
  const { exactAlarms, externalLinks } = useServices();
  switch (failure) {
    case 'denied':
      return (
        <Notice
          glyph={BellOff}
          title="Notifications are off"
          message="The timer keeps running, but it can only alert you while this screen is open."
          action={{ label: 'Open Settings', onPress: externalLinks.openAppSettings }}
        />
      );
    case 'inexact':
      return (
        <Notice
          title="The alert may come late"
          message="Allow “Alarms & reminders”, so that it comes on time while your phone is locked."
          action={{ label: 'Allow alarms', onPress: () => exactAlarms?.openSettings() }}
        />
      );
    case 'failed':
      return (
        <Notice
          isError
          message="The alert could not be set. Keep this screen open until the timer ends."
        />
      );
  }
}
