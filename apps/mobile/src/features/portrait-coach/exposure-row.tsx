import { formatFNumber, formatShutterSpeed, formatStops } from '@golden-hour/domain/exposure';
import type { PortraitExposure } from '@golden-hour/domain/portrait';
import type { ReactElement } from 'react';
import { Column } from '../../ui/layout';
import { StatRow } from '../../ui/stat-row';
import { Text } from '../../ui/text';

function formatCompensation(compensationStops: number): string {
  const stopsText = formatStops(Number(Math.abs(compensationStops).toFixed(1)));
  return compensationStops > 0
    ? `Includes +${stopsText} for the light behind them`
    : `Includes −${stopsText} to keep detail in the lit cheek`;
}

export function ExposureRow({ exposure }: { exposure: PortraitExposure }): ReactElement {
  const { settings, compensationStops, isEstimate } = exposure;
  const stats = [
    { label: 'ISO', value: String(settings.iso) },
    { label: 'Shutter', value: formatShutterSpeed(settings.shutterSec) },
    { label: 'Aperture', value: formatFNumber(settings.fNumber) },
  ];
  return (
    <Column gap="none">
      <StatRow stats={stats} />
      {compensationStops !== 0 && (
        <Text variant="caption" color="secondaryText">
          {formatCompensation(compensationStops)}
        </Text>
      )}
      {isEstimate && (
        <Text variant="caption" color="maybe">
          An estimate from the sun’s height. Check your camera’s meter.
        </Text>
      )}
    </Column>
  );
}
