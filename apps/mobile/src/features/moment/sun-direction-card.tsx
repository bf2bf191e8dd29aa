import { getBodyPosition, isOccludedByRidge } from '@golden-hour/domain/astronomy';
import { formatAltitude, formatAzimuth, formatCompassName } from '@golden-hour/domain/geo';
import {
  createCenteredInterval,
  formatIsoTime,
  formatTime,
  getLocalDate,
  getLocalTimeMs,
  MINUTE_MS,
} from '@golden-hour/domain/time';
import { useState, type ReactElement } from 'react';
import { CompassCard } from '../../components/compass-card';
import { useTimeFormat } from '../../hooks/use-clock';
import { useServices } from '../../services/services';
import type { PlanningLocation } from '../../store/planning-location';
import { TextButton } from '../../ui/button';
import { Text } from '../../ui/text';

type SunDirectionCardProps = {
  location: PlanningLocation;
  timeMs: number;
  onChangeTime: (timeMs: number) => void;
};

export function SunDirectionCard({
  location,
  timeMs,
  onChangeTime,
}: SunDirectionCardProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { timeZone } = location;
  const timeFormat = useTimeFormat(timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { azimuthDeg, altitudeDeg } = getBodyPosition('sun', location, timeMs);
  const moment = createCenteredInterval(timeMs, MINUTE_MS);

  function confirmTime(isoTime: string): void {
    setIsPickerOpen(false);
    onChangeTime(getLocalTimeMs(getLocalDate(timeMs, timeZone), isoTime, timeZone));
  }

  return (
    <CompassCard sunAzimuthDeg={azimuthDeg}>
      <Text variant="heading">At {formatTime(timeMs, timeFormat)}</Text>
      <Text color="secondaryText">
        Sun {formatAltitude(altitudeDeg, 0)}, in the {formatCompassName(azimuthDeg)} (
        {formatAzimuth(azimuthDeg)})
      </Text>
      {isOccludedByRidge('sun', location, moment, location.horizonPoints) && (
        <Text>Behind the ridge, so no direct sun</Text>
      )}
      <TextButton label="Change time" onPress={() => setIsPickerOpen(true)} />

      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          value={formatIsoTime(timeMs, timeZone)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </CompassCard>
  );
}
