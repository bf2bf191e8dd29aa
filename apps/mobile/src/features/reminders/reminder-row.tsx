import { findNextFireMs, formatReminderRule, type Reminder } from '@golden-hour/domain/reminders';
import { formatRelativeDate, formatTime, formatTimeZone } from '@golden-hour/domain/time';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { useDeviceTimeZone, useTimeFormat } from '../../hooks/use-clock';
import { usePlanningLocation } from '../../hooks/use-selected-location';
import { useServices } from '../../services/services';
import { createSpotSelection } from '../../store/planning-location';
import { remindersTable, type Spot } from '../../store/schema';
import { useStore } from '../../store/store-hooks';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { SwitchRow } from '../../ui/switch-row';

type ReminderRowProps = { reminder: Reminder; spot: Spot; nowMs: number; isSilent: boolean };

/** "Today 19:38", "Silent · Tomorrow 06:40 London time (UTC+1)" or "Off" */
function useStatusText({ reminder, spot, nowMs, isSilent }: ReminderRowProps): string {
  const { timeZone } = spot;
  const location = usePlanningLocation(useMemo(() => createSpotSelection(spot), [spot]));
  const timeFormat = useTimeFormat(timeZone);
  const isInDeviceZone = useDeviceTimeZone() === timeZone;
  const fireAtMs = useMemo(
    () => (reminder.enabled ? findNextFireMs(reminder, location, nowMs) : null),
    [reminder, location, nowMs],
  );
  if (!reminder.enabled) return 'Off';
  if (fireAtMs === null) return 'Never happens here';
  const parts = [
    isSilent && 'Silent ·',
    formatRelativeDate(fireAtMs, nowMs, timeZone),
    formatTime(fireAtMs, timeFormat),
    !isInDeviceZone && formatTimeZone(timeZone, fireAtMs),
  ];
  return parts.filter(Boolean).join(' ');
}

export function ReminderRow(props: ReminderRowProps): ReactElement {
  const { reminder, spot } = props;
  const { dialogs } = useServices();
  const store = useStore();
  const statusText = useStatusText(props);
  const title = formatReminderRule(reminder);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this reminder?',
      message: `${title}, at ${spot.name}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) remindersTable.deleteRow(store, reminder.id);
  }

  return (
    <Row gap="xs">
      <Column isFlexible>
        <SwitchRow
          title={title}
          subtitle={`${statusText}\n${spot.name}`}
          isOn={reminder.enabled}
          onChange={(enabled) => remindersTable.setRow(store, { ...reminder, enabled })}
          onPress={() => router.push({ pathname: '/reminder-editor', params: { id: reminder.id } })}
        />
      </Column>
      <IconButton
        label={`Delete ${title}`}
        glyph={Trash}
        color="secondaryText"
        onPress={confirmDeletion}
      />
    </Row>
  );
}
