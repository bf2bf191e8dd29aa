import {
  findHighestCorePosition,
  findRiseSetEvents,
  findVisibleIntervals,
  formatMoonIllumination,
  getBodyPosition,
  getMoonIllumination,
} from '@golden-hour/domain/astronomy';
import { formatAltitude, formatAzimuth, formatCompassName } from '@golden-hour/domain/geo';
import {
  expandInterval,
  formatIntervalDuration,
  formatTime,
  getMidpointMs,
  roundToMinute,
  SECOND_MS,
  type Interval,
  type TimeFormat,
} from '@golden-hour/domain/time';
import type { PlanningLocation } from '../../store/planning-location';

/** "Face south-east, then south" and "Bearing 139° to 170°, up to 22° high" */
export function formatCorePath(location: PlanningLocation, window: Interval): string[] {
  const azimuthsDeg = [window.startMs, window.endMs].map(
    (timeMs) => getBodyPosition('galacticCore', location, timeMs).azimuthDeg,
  );
  const compassNames = [...new Set(azimuthsDeg.map(formatCompassName))];
  const bearings = [...new Set(azimuthsDeg.map(formatAzimuth))];
  const { altitudeDeg } = findHighestCorePosition(location, window);
  return [
    `Face ${compassNames.join(', then ')}`,
    `Bearing ${bearings.join(' to ')}, up to ${formatAltitude(altitudeDeg, 0)}`,
  ];
}

/** Returns one line for each time that the core crosses the ridge during `window`. */
export function formatRidgeCrossings(
  location: PlanningLocation,
  window: Interval,
  timeFormat: TimeFormat,
): string[] {
  const { horizonPoints } = location;
  if (findVisibleIntervals('galacticCore', location, window, horizonPoints).length === 0) {
    return ['The core stays behind the ridge here'];
  }
  return findRiseSetEvents('galacticCore', location, window, horizonPoints).map(
    ({ type, timeMs, isAtProfileEdge }) => {
      const actionText = type === 'rise' ? 'Clears the ridge' : 'Goes behind the ridge';
      const edgeText = isAtProfileEdge ? ', at the edge of your horizon scan' : '';
      return `${actionText} at ${formatTime(timeMs, timeFormat)}${edgeText}`;
    },
  );
}

/** `nowMs` is null for any night but tonight. */
export function formatWindowDuration(window: Interval, nowMs: number | null): string {
  if (nowMs === null || nowMs < window.startMs) return `Lasts ${formatIntervalDuration(window)}`;
  if (nowMs >= roundToMinute(window.endMs)) return 'Over for tonight';
  return `${formatIntervalDuration({ ...window, startMs: nowMs })} left`;
}

export function formatMoonlight(location: PlanningLocation, window: Interval): string {
  // A window can begin at moonset or end at moonrise, which must not count as a risen moon.
  const innerWindow = expandInterval(window, -SECOND_MS);
  if (findVisibleIntervals('moon', location, innerWindow).length === 0) return 'The moon is down';
  return `The moon is only ${formatMoonIllumination(getMoonIllumination(getMidpointMs(window)))}`;
}
