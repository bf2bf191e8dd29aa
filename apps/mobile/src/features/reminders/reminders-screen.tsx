import { REMINDER_EVENTS, type Reminder } from '@golden-hour/domain/reminders';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { InvalidRowsNotice } from '../../components/invalid-rows-notice';
import { useNowMs } from '../../hooks/use-clock';
import { reminderDeliverySetting, remindersTable, spotsTable } from '../../store/schema';
import { useSetting, useStore, useTable } from '../../store/store-hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { VirtualList } from '../../ui/virtual-list';
import { DeliveryNotice } from './delivery-notice';
import { NextReminderCard } from './next-reminder-card';
import { ReminderRow } from './reminder-row';

/** In the order of a day, so that a row stays in place when it fires or is switched off. */
function compareReminders(first: Reminder, second: Reminder): number {
  const eventOrder = REMINDER_EVENTS.indexOf(first.event) - REMINDER_EVENTS.indexOf(second.event);
  return eventOrder || first.offsetMin - second.offsetMin;
}

export function RemindersScreen(): ReactElement {
  const store = useStore();
  const nowMs = useNowMs();
  const { rows, invalidRowIds } = useTable(remindersTable);
  const [delivery] = useSetting(reminderDeliverySetting);
  const isSilent = delivery === 'denied' || delivery === 'undetermined';
  const items = [...rows].sort(compareReminders).flatMap((reminder) => {
    const spot = spotsTable.getRow(store, reminder.spotId);
    return spot ? { reminder, spot, fireAtMs: Date.parse(reminder.nextFireAt ?? '') } : [];
  });
  const orphanedIds = rows.flatMap(({ id, spotId }) =>
    spotsTable.getRow(store, spotId) ? [] : id,
  );
  const [nextItem] = items
    .filter(({ reminder, fireAtMs }) => reminder.enabled && fireAtMs > nowMs)
    .sort((first, second) => first.fireAtMs - second.fireAtMs);

  const header = (
    <>
      {nextItem && !isSilent && (
        <NextReminderCard
          rule={nextItem.reminder}
          location={nextItem.spot}
          fireAtMs={nextItem.fireAtMs}
        />
      )}
      {items.length > 0 && <DeliveryNotice delivery={delivery} />}
      {items.length === 0 && (
        <EmptyState
          glyph={Bell}
          title="No reminders yet"
          message="Get an alert before sunset, blue hour or the Milky Way. Its time follows the season."
        />
      )}
    </>
  );
  const footer = (
    <>
      <Button label="New reminder" glyph={Plus} onPress={() => router.push('/reminder-editor')} />
      <InvalidRowsNotice
        rowIds={[...invalidRowIds, ...orphanedIds]}
        itemName="reminder"
        deleteRows={remindersTable.deleteRows}
      />
    </>
  );
  return (
    <Screen title="Reminders">
      <VirtualList
        header={header}
        items={items}
        getKey={({ reminder }) => reminder.id}
        renderRow={({ reminder, spot }) => (
          <ReminderRow reminder={reminder} spot={spot} nowMs={nowMs} isSilent={isSilent} />
        )}
        footer={footer}
      />
    </Screen>
  );
}
