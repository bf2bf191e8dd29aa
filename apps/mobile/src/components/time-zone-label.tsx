import { formatTimeZone } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { useDeviceTimeZone } from '../hooks/use-clock';
import { Text } from '../ui/text';

type TimeZoneLabelProps = { timeZone: string; timeMs: number };

/** Names `timeZone` with its offset at `timeMs`, when it is not the device's zone. */
export function TimeZoneLabel({ timeZone, timeMs }: TimeZoneLabelProps): ReactElement | null {
  if (useDeviceTimeZone() === timeZone) return null;
  return (
    <Text variant="caption" color="secondaryText">
      Times are in {formatTimeZone(timeZone, timeMs)}
    </Text>
  );
}
