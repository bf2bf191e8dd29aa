import { LIGHT_PHASE_NAMES } from '@golden-hour/domain/astronomy';
import { getDistanceM, type GeoLocation } from '@golden-hour/domain/geo';
import { formatDate, formatTimeRange, formatTimeZone } from '@golden-hour/domain/time';
import { formatDistance } from '@golden-hour/domain/units';
import { memo, type ReactElement } from 'react';
import { useDeviceTimeZone, useTimeFormat } from '../../../hooks/use-clock';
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
  const deviceTimeZone = useDeviceTimeZone();
  const timeFormat = useTimeFormat(timeZone);
  const { day, isToday } = useSelectedDate(timeZone);
  const lightWindow = useNextLightWindow(spot);

  const { phase, startMs } = lightWindow;
  const subtitleParts = [
    `${LIGHT_PHASE_NAMES[phase]} ${formatTimeRange(lightWindow, timeFormat)}`,
    (!isToday || startMs >= day.endMs) && formatDate(startMs, timeZone),
    timeZone !== deviceTimeZone && formatTimeZone(timeZone, startMs),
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
