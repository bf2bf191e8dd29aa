import { findNextOccurrences, type ReminderRule } from '@golden-hour/domain/reminders';
import { router } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useNowMs } from '../../hooks/use-clock';
import { useConfirmedBack } from '../../hooks/use-discard-confirmation';
import { usePlanningLocation } from '../../hooks/use-selected-location';
import { useServices } from '../../services/services';
import { saveReminder } from '../../store/reminders';
import type { LocationSelection, Spot } from '../../store/schema';
import { useStore } from '../../store/store-hooks';
import { Button } from '../../ui/button';
import { ScrollContent } from '../../ui/scroll-content';
import { NextReminderCard } from './next-reminder-card';
import { OccurrenceList } from './occurrence-list';
import { requestReminderPermissions } from './request-permissions';
import { RuleFields } from './rule-fields';
import { SpotField } from './spot-field';

const PREVIEW_COUNT = 5;

type ReminderFormProps = {
  /** Undefined for a new reminder. */
  reminderId: string | undefined;
  initialRule: ReminderRule;
  initialSelection: LocationSelection;
};

export function ReminderForm({
  reminderId,
  initialRule,
  initialSelection,
}: ReminderFormProps): ReactElement {
  const services = useServices();
  const store = useStore();
  const nowMs = useNowMs();
  const [rule, setRule] = useState(initialRule);
  const [editedSelection, setEditedSelection] = useState<LocationSelection | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const selection = editedSelection ?? initialSelection;
  const location = usePlanningLocation(selection);
  const { spot } = location;

  // The search can span months, so it does not hold up the slider.
  const previewRule = useDeferredValue(rule);
  const occurrences = useMemo(
    () => findNextOccurrences(previewRule, location, nowMs, PREVIEW_COUNT),
    [previewRule, location, nowMs],
  );

  const isRuleEdited = rule.event !== initialRule.event || rule.offsetMin !== initialRule.offsetMin;
  useConfirmedBack(!isSaved && (isRuleEdited || editedSelection !== null));
  // Leaves after the render that lifts the confirmation.
  useEffect(() => {
    if (isSaved) router.dismissTo('/reminders');
  }, [isSaved]);

  function submitForm({ id: spotId }: Spot): void {
    saveReminder(store, { spotId, event: rule.event, offsetMin: rule.offsetMin }, reminderId);
    services.haptics.playSuccess();
    setIsSaved(true);
    void requestReminderPermissions(store, services);
  }

  return (
    <ScrollContent>
      <NextReminderCard
        rule={previewRule}
        location={location}
        fireAtMs={occurrences[0]?.fireAtMs ?? null}
      />
      <RuleFields rule={rule} onChange={setRule} />
      <SpotField selection={selection} onChange={setEditedSelection} />
      {spot && (
        <Button
          label="Save reminder"
          isDisabled={occurrences.length === 0}
          onPress={() => submitForm(spot)}
        />
      )}
      {occurrences.length > 0 && (
        <OccurrenceList
          event={previewRule.event}
          occurrences={occurrences}
          timeZone={location.timeZone}
        />
      )}
    </ScrollContent>
  );
}
