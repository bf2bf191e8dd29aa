import type { ReminderEvent } from '@golden-hour/domain/reminders';
import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../ui/button';

type SetReminderButtonProps = Pick<ComponentProps<typeof Button>, 'variant'> & {
  /** Called at the press, because finding the event can take a search. */
  getEvent: () => ReminderEvent;
};

/** Opens the Reminder Editor for the selected location. */
export function SetReminderButton({ getEvent, variant }: SetReminderButtonProps): ReactElement {
  return (
    <Button
      label="Set reminder"
      variant={variant}
      glyph={BellPlus}
      onPress={() => router.push({ pathname: '/reminder-editor', params: { event: getEvent() } })}
    />
  );
}
