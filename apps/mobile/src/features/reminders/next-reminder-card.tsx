import {
  formatOffset,
  REMINDER_EVENT_NAMES,
  type ReminderEvent,
  type ReminderRule,
} from '@golden-hour/domain/reminders';
import { formatRelativeDate, formatTime } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { TimeZoneLabel } from '../../components/time-zone-label';
import { useNowMs, useTimeFormat } from '../../hooks/use-clock';
import type { HeroTone } from '../../ui/colors';
import { HeroCard } from '../../ui/hero-card';

const EVENT_TONES: Record<ReminderEvent, HeroTone> = {
  blueStartAM: 'blue',
  goldenStartAM: 'golden',
  sunrise: 'golden',
  goldenStartPM: 'golden',
  sunset: 'golden',
  blueStartPM: 'blue',
  moonrise: 'night',
  mwStart: 'night',
};

type NextReminderCardProps = {
  rule: ReminderRule;
  location: { name: string; timeZone: string };
  /** Null when the event never occurs at `location`. */
  fireAtMs: number | null;
};

export function NextReminderCard({
  rule,
  location,
  fireAtMs,
}: NextReminderCardProps): ReactElement {
  const { name, timeZone } = location;
  const timeFormat = useTimeFormat(timeZone);
  const nowMs = useNowMs();
  const heading =
    fireAtMs === null
      ? { overline: 'No date within a year', headline: 'Never here' }
      : {
          overline: `Next reminder · ${formatRelativeDate(fireAtMs, nowMs, timeZone)}`,
          headline: formatTime(fireAtMs, timeFormat),
        };
  return (
    <>
      <HeroCard
        tone={EVENT_TONES[rule.event]}
        {...heading}
        lines={[`${REMINDER_EVENT_NAMES[rule.event]} · ${name}`, formatOffset(rule.offsetMin)]}
      />
      <TimeZoneLabel timeZone={timeZone} timeMs={fireAtMs ?? nowMs} />
    </>
  );
}
