import type { Approach } from '@golden-hour/domain/astronomy';
import { formatAltitude, formatBearing } from '@golden-hour/domain/geo';
import { formatDate, formatTime, type TimeFormat } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { useShowOnToday } from '../../hooks/use-show-on-today';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

type ClosestApproachRowProps = { approach: Approach; timeFormat: TimeFormat };

export function ClosestApproachRow({
  approach,
  timeFormat,
}: ClosestApproachRowProps): ReactElement {
  const showOnToday = useShowOnToday();
  const { closestAtMs, position, offsetDeg } = approach;
  return (
    <ListSection title="Closest match">
      <ListRow
        title={formatDate(closestAtMs, timeFormat.timeZone, 'full')}
        value={formatTime(closestAtMs, timeFormat)}
        subtitle={`${formatBearing(position.azimuthDeg)}, ${formatAltitude(position.altitudeDeg)} · ${offsetDeg.toFixed(1)}° off`}
        onPress={() => showOnToday(closestAtMs)}
      />
    </ListSection>
  );
}
