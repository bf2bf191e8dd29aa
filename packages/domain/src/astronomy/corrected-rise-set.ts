import type { Direction, GeoLocation } from '../geo';
import { containsTime, expandInterval, HOUR_MS, SECOND_MS, type Interval } from '../time';
import { findHourAngleTimes } from './diurnal-motion';
import { findRiseSetEvents, type RiseSetEvent } from './rise-set';
import type { SkyObject } from './sky-objects';

/** How a horizon profile changed a rise or a set. */
export type HorizonCorrection =
  | { kind: 'none' }
  | { kind: 'shifted'; flatTimeMs: number }
  /** A ridge crossing that has no counterpart on a flat horizon. */
  | { kind: 'ridgeOnly' }
  /** An event of the flat horizon that cannot be seen from the location. */
  | { kind: 'flatOnly' };

export type CorrectedRiseSetEvent = RiseSetEvent & { correction: HorizonCorrection };

/** Exceeds the moon's longest time between two lower transits. */
const MAX_PASS_MS = 26 * HOUR_MS;
const MIN_SHIFT_MS = 30 * SECOND_MS;

/** Within one pass, the first rise and the last set correspond to the flat events. */
function correctPassEvents(
  flatEvents: readonly RiseSetEvent[],
  ridgeEvents: readonly RiseSetEvent[],
): CorrectedRiseSetEvent[] {
  const unpairedEvents = new Set(ridgeEvents);
  const pairedEvents = flatEvents.map((flatEvent): CorrectedRiseSetEvent => {
    const candidates = [...unpairedEvents].filter(({ type }) => type === flatEvent.type);
    const event = candidates.at(flatEvent.type === 'rise' ? 0 : -1);
    if (!event) return { ...flatEvent, correction: { kind: 'flatOnly' } };
    unpairedEvents.delete(event);
    return Math.abs(event.timeMs - flatEvent.timeMs) < MIN_SHIFT_MS
      ? { ...flatEvent, correction: { kind: 'none' } }
      : { ...event, correction: { kind: 'shifted', flatTimeMs: flatEvent.timeMs } };
  });
  return pairedEvents.concat(
    [...unpairedEvents].map((event) => ({ ...event, correction: { kind: 'ridgeOnly' } })),
  );
}

/** Returns the rises and sets over `horizonPoints`, each related to its flat-horizon time. */
export function findCorrectedRiseSetEvents(
  object: SkyObject,
  location: GeoLocation,
  interval: Interval,
  horizonPoints: readonly Direction[],
): CorrectedRiseSetEvent[] {
  const lowerTransitsMs = findHourAngleTimes(
    object,
    location,
    expandInterval(interval, MAX_PASS_MS),
    0.5,
  );
  // The passes that overlap `interval`.
  const bounds = {
    startMs: Math.max(...lowerTransitsMs.filter((timeMs) => timeMs <= interval.startMs)),
    endMs: Math.min(...lowerTransitsMs.filter((timeMs) => timeMs >= interval.endMs)),
  };
  const flatEvents = findRiseSetEvents(object, location, bounds);
  const ridgeEvents = findRiseSetEvents(object, location, bounds, horizonPoints);

  return lowerTransitsMs
    .flatMap((startMs, index) => {
      const pass = { startMs, endMs: lowerTransitsMs[index + 1] ?? bounds.endMs };
      const isInPass = ({ timeMs }: RiseSetEvent): boolean => containsTime(pass, timeMs);
      return correctPassEvents(flatEvents.filter(isInPass), ridgeEvents.filter(isInPass));
    })
    .filter(({ timeMs }) => containsTime(interval, timeMs))
    .sort((first, second) => first.timeMs - second.timeMs);
}
