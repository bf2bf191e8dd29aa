import { formatBearing, formatCoordinates } from '@golden-hour/domain/geo';
import { formatTimeZone } from '@golden-hour/domain/time';
import { formatLength } from '@golden-hour/domain/units';
import type { ReactElement } from 'react';
import { useNowMs } from '../../../hooks/use-clock';
import { unitsSetting, type Spot } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';

export function DetailsSection({ spot }: { spot: Spot }): ReactElement {
  const [units] = useSetting(unitsSetting);
  const nowMs = useNowMs();
  const { facingAzimuthDeg, elevationM, timeZone } = spot;
  return (
    <ListSection title="Details">
      <ListRow title="Position" value={formatCoordinates(spot)} />
      {facingAzimuthDeg !== null && (
        <ListRow title="Facing" value={formatBearing(facingAzimuthDeg)} />
      )}
      {elevationM !== null && <ListRow title="Elevation" value={formatLength(elevationM, units)} />}
      <ListRow title="Time zone" value={formatTimeZone(timeZone, nowMs)} />
    </ListSection>
  );
}
