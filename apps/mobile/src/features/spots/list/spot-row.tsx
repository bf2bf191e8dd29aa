import { LIGHT_PHASE_NAMES } from '@golden-hour/domain/astronomy';
import { getDistanceM, type GeoLocation } from '@golden-hour/domain/geo';
import { formatDate, formatTimeRange } from '@golden-hour/domain/time';
import { formatDistance } from '@golden-hour/domain/units';
import { memo, type ReactElement } from 'react';
import { useTimeFormat } from '../../../hooks/use-clock';
import { useRowTimeZoneText } from '../../../hooks/use-row-time-zone';
import { useSelectedDate } from '../../../hooks/use-selected-date';
import { unitsSetting, type Spot } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { ListRow } from '../../../ui/list-row';
import { openSpot } from '../open-spot';
import { useNextLightWindow } from '../use-next-light-window';

type SpotRowProps = { spot: Spot; origin: GeoLocation };

/** Each row computes its own light window, so rows that are not rendered cost nothing. */
export const SpotRow = memo(function SpotRow({ spot, origin }: SpotRowProps): ReactElement {
  const { timeZone } = spot;
  const [units] = useSetting(unitsSetting);
  const timeFormat = useTimeFormat(timeZone);
  const { day, isToday } = useSelectedDate(timeZone);
  const lightWindow = useNextLightWindow(spot);

  const { phase, startMs } = lightWindow;
  const timeZoneText = useRowTimeZoneText(timeZone, startMs);
  const subtitleParts = [
    `${LIGHT_PHASE_NAMES[phase]} ${formatTimeRange(lightWindow, timeFormat)}`,
    (!isToday || startMs >= day.endMs) && formatDate(startMs, timeZone),
    timeZoneText,
  ];
  return (
    <ListRow
      title={spot.name}
      value={formatDistance(getDistanceM(origin, spot), units)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      onPress={() => openSpot(spot.id)}
    />
  );
});
