import { getNightDate } from '@golden-hour/domain/astronomy';
import type { RatedSubject } from '@golden-hour/domain/forecast';
import { getDistanceM } from '@golden-hour/domain/geo';
import { addDays, formatDate, formatIsoDate, formatTimeRange } from '@golden-hour/domain/time';
import { formatDistance } from '@golden-hour/domain/units';
import { useTimeFormat } from '../../../hooks/use-clock';
import { useRowTimeZoneText } from '../../../hooks/use-row-time-zone';
import { useSelectedLocation } from '../../../hooks/use-selected-location';
import { unitsSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import type { SpotWindow } from './use-ranking';

type WindowTexts = {
  /** "Fri 9 Apr, 19:33 – 20:25" */
  timeText: string;
  reasonText: string;
  /** "12 km away · Less certain" */
  detailText: string;
};

/** "Sat night to Sun 11 Apr", which is right before and after midnight. */
function formatNight(isoDate: string): string {
  return `${formatIsoDate(isoDate, 'dayName')} night to ${formatIsoDate(addDays(isoDate, 1))}`;
}

export function useWindowTexts(window: SpotWindow, subject: RatedSubject): WindowTexts {
  const { location, interval, reasons, isUncertain } = window;
  const { timeZone } = location;
  const origin = useSelectedLocation();
  const timeZoneText = useRowTimeZoneText(timeZone, interval.startMs);
  const timeFormat = useTimeFormat(timeZone);
  const [units] = useSetting(unitsSetting);

  const isNight = subject === 'milkyWay';
  const dateText = isNight
    ? formatNight(getNightDate(interval.startMs, timeZone))
    : formatDate(interval.startMs, timeZone);
  const details = [
    origin.spot?.id === location.spot.id
      ? 'Selected spot'
      : `${formatDistance(getDistanceM(origin, location), units)} away`,
    isUncertain && 'Less certain',
    timeZoneText,
  ];
  return {
    timeText: `${dateText}, ${formatTimeRange(interval, timeFormat)}`,
    reasonText: reasons[0] ?? '',
    detailText: details.filter(Boolean).join(' · '),
  };
}
