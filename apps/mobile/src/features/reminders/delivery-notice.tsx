import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services';
import type { ReminderDelivery } from '../../store/schema';
import { useStore } from '../../store/store-hooks';
import { syncReminders } from '../../tasks/sync-reminders';
import { Notice } from '../../ui/notice';
import { EXACT_ALARMS_REQUEST, requestReminderPermissions } from './request-permissions';

const SILENT_NOTICE = {
  glyph: BellOff,
  title: 'Notifications are off',
  message: 'Your reminders are saved, and stay silent until you allow notifications.',
};

/** Says why the reminders will not arrive on time, and offers the remedy. */
export function DeliveryNotice({ delivery }: { delivery: ReminderDelivery }): ReactElement | null {
  const services = useServices();
  const store = useStore();
  switch (delivery) {
    case 'onTime':
      return null;
    case 'undetermined': {
      const onPress = (): Promise<void> => requestReminderPermissions(store, services);
      return <Notice {...SILENT_NOTICE} action={{ label: 'Allow notifications', onPress }} />;
    }
    case 'denied': {
      const onPress = services.externalLinks.openAppSettings;
      return <Notice {...SILENT_NOTICE} action={{ label: 'Open Settings', onPress }} />;
    }
    case 'inexact': {
      const { title, message, confirmLabel } = EXACT_ALARMS_REQUEST;
      const onPress = (): void => services.exactAlarms?.openSettings();
      return <Notice title={title} message={message} action={{ label: confirmLabel, onPress }} />;
    }
    case 'failed':
      return (
        <Notice
          isError
          message="Your reminders are saved, but the phone could not schedule them."
          action={{ label: 'Try again', onPress: () => syncReminders(store, services) }}
        />
      );
  }
}
