import type { Alignment } from '@golden-hour/domain/astronomy';
import { formatBearing } from '@golden-hour/domain/geo';
import type { ShootPlan } from '@golden-hour/domain/shoot-plan';
import { formatDate, formatTime, formatTimeRange } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/use-clock';
import { useShowOnToday } from '../../hooks/use-show-on-today';
import type { PlanningLocation } from '../../store/planning-location';
import { ListRow } from '../../ui/list-row';
import { SharePlanButton } from '../share-plan/share-plan-button';
import { listRidgeWarnings } from './ridge-warning';

type AlignmentRowProps = {
  location: PlanningLocation;
  alignment: Alignment;
  /** Follows the time range in the subtitle. */
  detailText: string;
  planTitle: string;
  facingAzimuthDeg: number;
};

export function AlignmentRow({
  location,
  alignment,
  detailText,
  planTitle,
  facingAzimuthDeg,
}: AlignmentRowProps): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const showOnToday = useShowOnToday();
  const timeMs = alignment.closestAtMs;

  function createPlan(): ShootPlan {
    const directionText = `Face ${formatBearing(facingAzimuthDeg)}`;
    return { title: planTitle, location, timeMs, interval: alignment, directionText };
  }

  return (
    <ListRow
      title={formatDate(timeMs, location.timeZone, 'full')}
      value={formatTime(timeMs, timeFormat)}
      subtitle={[
        `${formatTimeRange(alignment, timeFormat)} · ${detailText}`,
        ...listRidgeWarnings(location, alignment),
      ].join('\n')}
      onPress={() => showOnToday(timeMs)}
      accessory={<SharePlanButton isCompact createPlan={createPlan} />}
    />
  );
}
