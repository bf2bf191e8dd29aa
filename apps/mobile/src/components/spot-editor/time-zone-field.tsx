import type { GeoLocation } from '@golden-hour/domain/geo';
import { listNearbyTimeZones, parseTimeZone } from '@golden-hour/domain/spots';
import { formatTimeZone } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { useDeviceTimeZone, useNowMs } from '../../hooks/use-clock';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { TextField } from '../../ui/text-field';

type TimeZoneFieldProps = {
  location: GeoLocation;
  text: string;
  onChangeText: (text: string) => void;
};

/** Offers the zones around `location` and the device's zone, so that typing is rarely needed. */
export function TimeZoneField({ location, text, onChangeText }: TimeZoneFieldProps): ReactElement {
  const nowMs = useNowMs();
  const deviceTimeZone = useDeviceTimeZone();
  const suggestions = [...new Set([...listNearbyTimeZones(location), deviceTimeZone])];
  const result = parseTimeZone(text);

  return (
    <Column gap="none">
      <TextField
        label="Time zone"
        autoCapitalize="none"
        value={text}
        onChangeText={onChangeText}
        hint={result.ok ? `Times are in ${formatTimeZone(result.value, nowMs)}` : undefined}
        errorMessage={result.ok ? undefined : result.message}
      />
      {suggestions.some((timeZone) => timeZone !== text) && (
        <Row gap="xs" isWrapping>
          {suggestions.map((timeZone) => (
            <Chip
              key={timeZone}
              label={formatTimeZone(timeZone, nowMs)}
              isSelected={timeZone === text}
              onPress={() => onChangeText(timeZone)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
