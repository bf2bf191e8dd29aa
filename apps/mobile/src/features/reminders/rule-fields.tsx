import {
  formatOffset,
  MAX_OFFSET_MIN,
  MIN_OFFSET_MIN,
  type ReminderRule,
} from '@golden-hour/domain/reminders';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Separator } from '../../ui/list-section';
import { Slider } from '../../ui/slider';
import { Stepper } from '../../ui/stepper';
import { EventChooser } from './event-chooser';

const SLIDER_STEP_MIN = 5;

type RuleFieldsProps = { rule: ReminderRule; onChange: (rule: ReminderRule) => void };

export function RuleFields({ rule, onChange }: RuleFieldsProps): ReactElement {
  const { event, offsetMin } = rule;
  return (
    <Card>
      <EventChooser
        event={event}
        onChange={(selectedEvent) => onChange({ event: selectedEvent, offsetMin })}
      />
      <Separator />
      <Column gap="none">
        <Stepper
          stepName="minute"
          valueText={formatOffset(offsetMin)}
          hasPrevious={offsetMin > MIN_OFFSET_MIN}
          hasNext={offsetMin < MAX_OFFSET_MIN}
          onStep={(direction) => onChange({ event, offsetMin: offsetMin + direction })}
        />
        <Slider
          label="Reminder time"
          valueText={formatOffset(offsetMin)}
          value={offsetMin}
          min={MIN_OFFSET_MIN}
          max={MAX_OFFSET_MIN}
          step={SLIDER_STEP_MIN}
          onChange={(selectedMin) => onChange({ event, offsetMin: selectedMin })}
        />
      </Column>
    </Card>
  );
}
