import { REMINDER_EVENTS } from '@golden-hour/domain/reminders';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { z } from 'zod';
import { createSpotSelection } from '../../store/planning-location';
import { lastLocationSetting, remindersTable, spotsTable } from '../../store/schema';
import { useRow, useSetting } from '../../store/store-hooks';
import { Screen } from '../../ui/screen';
import { ReminderForm } from './reminder-form';

/** Enough to reach a nearby spot and set up. */
const DEFAULT_OFFSET_MIN = -30;

const paramsSchema = z.object({
  id: z.string().nullable().catch(null),
  event: z.enum(REMINDER_EVENTS).catch('goldenStartPM'),
});

/** Edits the reminder `id`, or else creates one for `event` at the selected location. */
export function ReminderEditorScreen(): ReactElement {
  const { id, event } = paramsSchema.parse(useLocalSearchParams());
  const reminder = useRow(remindersTable, id);
  const spot = useRow(spotsTable, reminder?.spotId ?? null);
  const [lastLocation] = useSetting(lastLocationSetting);
  const selection = useMemo(
    () => (spot ? createSpotSelection(spot) : lastLocation),
    [spot, lastLocation],
  );
  return (
    <Screen title={reminder ? 'Edit reminder' : 'New reminder'}>
      {selection && (
        <ReminderForm
          reminderId={reminder?.id}
          initialRule={reminder ?? { event, offsetMin: DEFAULT_OFFSET_MIN }}
          initialSelection={selection}
        />
      )}
    </Screen>
  );
}
