import {
  findPolarPeriod,
  findPrimaryRiseSetEvents,
  type HorizonCorrection,
  type ObserverLocation,
} from '../astronomy';
import {
  DAY_MS,
  formatDate,
  formatTime,
  roundToMinute,
  type Interval,
  type TimeFormat,
} from '../time';
import type { TimelineSun } from './timeline-schema';

/** From a sunrise to the next sunset, or the reverse. The texts describe the event at its end. */
export type SunPeriod = Interval & { isUp: boolean; timeText: string; horizonText: string | null };

const DAY_LABELS = { timer: 'Daylight left', time: 'Daylight until', date: 'Daylight until' };
const NIGHT_LABELS = { timer: 'Sunrise in', time: 'Sunrise at', date: 'Sunrise on' };

function formatCorrection(correction: HorizonCorrection, timeFormat: TimeFormat): string | null {
  if (correction.kind === 'flatOnly') return 'Sun behind the ridge';
  if (correction.kind !== 'shifted') return null;
  return `${formatTime(correction.flatTimeMs, timeFormat)} on a flat horizon`;
}

/** Returns consecutive periods that cover `interval`. The first is cut at its start. */
export function listSunPeriods(
  location: ObserverLocation,
  interval: Interval,
  timeFormat: TimeFormat,
): SunPeriod[] {
  const ends = findPrimaryRiseSetEvents('sun', location, interval).map((event) => ({
    timeMs: event.timeMs,
    isUp: event.type === 'set',
    horizonText: formatCorrection(event.correction, timeFormat),
  }));
  // The first event after `interval`, which is months away during polar day and polar night.
  const lastPeriod = findPolarPeriod(location, { startMs: interval.endMs, endMs: interval.endMs });
  if (lastPeriod) {
    ends.push({
      timeMs: lastPeriod.endMs,
      isUp: lastPeriod.kind === 'polarDay',
      horizonText: null,
    });
  }
  return ends.map(({ timeMs, isUp, horizonText }, index) => ({
    startMs: roundToMinute(ends[index - 1]?.timeMs ?? interval.startMs),
    endMs: roundToMinute(timeMs),
    isUp,
    timeText: formatTime(timeMs, timeFormat),
    horizonText,
  }));
}

/** Describes the period of `sunPeriods` that contains `timeMs`. */
export function createTimelineSun(
  sunPeriods: SunPeriod[],
  timeMs: number,
  timeZone: string,
): TimelineSun {
  const period = sunPeriods.find(({ endMs }) => endMs > timeMs);
  if (!period) throw new RangeError(`sunPeriods end before timeMs ${timeMs}`);
  const { startMs, endMs, isUp, timeText, horizonText } = period;
  const labels = isUp ? DAY_LABELS : NIGHT_LABELS;
  if (endMs - timeMs > DAY_MS) {
    return { isUp, label: labels.date, timeText: formatDate(endMs, timeZone, 'short') };
  }
  const sun = {
    isUp,
    label: labels.time,
    timeText,
    timer: { startMs, endMs, label: labels.timer },
  };
  return horizonText === null ? sun : { ...sun, horizonText };
}
