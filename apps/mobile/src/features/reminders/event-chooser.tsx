import { REMINDER_EVENT_NAMES, type ReminderEvent } from '@golden-hour/domain/reminders';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const EVENT_GROUPS: Record<string, ReminderEvent[]> = {
  Morning: ['blueStartAM', 'goldenStartAM', 'sunrise'],
  Evening: ['goldenStartPM', 'sunset', 'blueStartPM'],
  Night: ['moonrise', 'mwStart'],
};

/** Without the word that the title of their group gives. */
const SHORT_NAMES: Partial<Record<ReminderEvent, string>> = {
  blueStartAM: 'Blue hour',
  goldenStartAM: 'Golden hour',
  goldenStartPM: 'Golden hour',
  blueStartPM: 'Blue hour',
};

type EventChooserProps = { event: ReminderEvent; onChange: (event: ReminderEvent) => void };

export function EventChooser({ event, onChange }: EventChooserProps): ReactElement {
  return (
    <Column gap="sm">
      {Object.entries(EVENT_GROUPS).map(([title, options]) => (
        <Column key={title} gap="none">
          <Text variant="caption" color="secondaryText">
            {title}
          </Text>
          <Row gap="xs" isWrapping>
            {options.map((option) => (
              <Chip
                key={option}
                label={REMINDER_EVENT_NAMES[option]}
                isSelected={option === event}
                onPress={() => onChange(option)}
              >
                {SHORT_NAMES[option]}
              </Chip>
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}
