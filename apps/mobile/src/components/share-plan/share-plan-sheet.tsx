import {
  createCalendarEvent,
  formatShootPlan,
  type ShootPlan,
} from '@golden-hour/domain/shoot-plan';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/use-clock';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function SharePlanSheet({
  plan,
  onClose,
}: {
  plan: ShootPlan;
  onClose: () => void;
}): ReactElement {
  const { externalLinks, sharing } = useServices();
  const { uses24HourClock } = useTimeFormat(plan.location.timeZone);
  const [errorText, setErrorText] = useState<string | null>(null);
  const [isCalendarDenied, setIsCalendarDenied] = useState(false);
  const planText = formatShootPlan(plan, uses24HourClock);
  const showError = (error: unknown): void => setErrorText(String(error));

  function addToCalendar(): void {
    sharing
      .openEventEditor(createCalendarEvent(plan, uses24HourClock))
      .then((result) => setIsCalendarDenied(result === 'denied'), showError);
  }

  return (
    <Sheet title="Share this plan" onClose={onClose}>
      <ScrollContent>
        <Card>
          <Text selectable>{planText}</Text>
        </Card>
        <Button
          label="Send as a message"
          glyph={Share}
          onPress={() => sharing.shareText(planText).catch(showError)}
        />
        <Button
          label="Add to calendar"
          variant="secondary"
          glyph={CalendarPlus}
          onPress={addToCalendar}
        />
        {isCalendarDenied && (
          <Notice
            isError
            message="Calendar access is off for this app."
            action={{ label: 'Open Settings', onPress: externalLinks.openAppSettings }}
          />
        )}
        {errorText !== null && <Notice isError title="That did not open" message={errorText} />}
      </ScrollContent>
    </Sheet>
  );
}
