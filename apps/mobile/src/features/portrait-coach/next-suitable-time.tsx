import {
  findNextSuitableTime,
  type PortraitLook,
  type SuitableTimeQuery,
} from '@golden-hour/domain/portrait';
import { formatRelativeDate, formatTimeRange } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { TimeZoneLabel } from '../../components/time-zone-label';
import { useTimeFormat } from '../../hooks/use-clock';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const LABELS: Record<PortraitLook, string> = {
  soft: 'Next soft light',
  dramatic: 'Next dramatic light',
  backlight: 'Next backlight',
};

export function NextSuitableTime({
  look,
  location,
  nowMs,
  forecastHours,
  timeZone,
}: SuitableTimeQuery & { timeZone: string }): ReactElement {
  const timeFormat = useTimeFormat(timeZone);
  const time = useMemo(
    () => findNextSuitableTime({ look, location, nowMs, forecastHours }),
    [look, location, nowMs, forecastHours],
  );
  if (!time) return <Text>The sun does not suit this look here within a year.</Text>;

  const label = time.isWeatherUnknown ? `${LABELS[look]}, if the sun is out` : LABELS[look];
  const dateText = formatRelativeDate(time.startMs, nowMs, timeZone);
  return (
    <Column gap="none">
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Row gap="none" isWrapping>
        <Text variant="title">{dateText}, </Text>
        <Text variant="title">{formatTimeRange(time, timeFormat)}</Text>
      </Row>
      <TimeZoneLabel timeZone={timeZone} timeMs={time.startMs} />
    </Column>
  );
}
