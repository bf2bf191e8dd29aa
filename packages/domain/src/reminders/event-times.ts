import {
  findMilkyWayWindows,
  findPrimaryRiseSetEvents,
  findSunAltitudeCrossings,
  getBodyPosition,
  getLightPhase,
  PHASE_MIN_ALTITUDE_DEG,
  type CelestialBody,
  type CorrectedRiseSetEvent,
  type LightPhase,
  type ObserverLocation,
} from '../astronomy';
import { createCenteredInterval, MINUTE_MS, type Interval } from '../time';
import { RISE_SET_EVENTS, type ReminderEvent } from './reminder';

/** `riseSet` is null unless the event is a rise or a set. */
export type EventTime = { eventAtMs: number; riseSet: CorrectedRiseSetEvent | null };

type EventSearch = (location: ObserverLocation, interval: Interval) => EventTime[];

function createThresholdSearch(direction: 'rising' | 'setting', altitudeDeg: number): EventSearch {
  return (location, interval) =>
    findSunAltitudeCrossings(location, interval, altitudeDeg)
      .filter(({ isRising }) => isRising === (direction === 'rising'))
      .map(({ timeMs }) => ({ eventAtMs: timeMs, riseSet: null }));
}

function createRiseSetSearch(body: CelestialBody, type: 'rise' | 'set'): EventSearch {
  return (location, interval) =>
    findPrimaryRiseSetEvents(body, location, interval)
      .filter((riseSet) => riseSet.type === type)
      .map((riseSet) => ({ eventAtMs: riseSet.timeMs, riseSet }));
}

function findMilkyWayStarts(location: ObserverLocation, interval: Interval): EventTime[] {
  // A window that is in progress is cut at the start of `interval`, which is not its own start.
  return findMilkyWayWindows(location, interval)
    .filter(({ startMs }) => startMs > interval.startMs)
    .map(({ startMs }) => ({ eventAtMs: startMs, riseSet: null }));
}

const EVENT_SEARCHES: Record<ReminderEvent, EventSearch> = {
  blueStartAM: createThresholdSearch('rising', PHASE_MIN_ALTITUDE_DEG.blue),
  goldenStartAM: createThresholdSearch('rising', PHASE_MIN_ALTITUDE_DEG.golden),
  sunrise: createRiseSetSearch('sun', 'rise'),
  goldenStartPM: createThresholdSearch('setting', PHASE_MIN_ALTITUDE_DEG.day),
  sunset: createRiseSetSearch('sun', 'set'),
  blueStartPM: createThresholdSearch('setting', PHASE_MIN_ALTITUDE_DEG.golden),
  moonrise: createRiseSetSearch('moon', 'rise'),
  mwStart: findMilkyWayStarts,
};

export function findEventTimes(
  event: ReminderEvent,
  location: ObserverLocation,
  interval: Interval,
): EventTime[] {
  return EVENT_SEARCHES[event](location, interval);
}

const PHASE_EVENTS: Record<LightPhase, Record<'morning' | 'evening', ReminderEvent>> = {
  day: { morning: 'sunrise', evening: 'goldenStartPM' },
  golden: { morning: 'goldenStartAM', evening: 'goldenStartPM' },
  blue: { morning: 'blueStartAM', evening: 'blueStartPM' },
  nautical: { morning: 'blueStartAM', evening: 'blueStartPM' },
  astronomical: { morning: 'blueStartAM', evening: 'mwStart' },
  night: { morning: 'mwStart', evening: 'mwStart' },
};

/** Returns the rise or set at `timeMs`, or else the event that is closest to the light then. */
export function suggestReminderEvent(location: ObserverLocation, timeMs: number): ReminderEvent {
  const moment = createCenteredInterval(timeMs, MINUTE_MS);
  const riseSetEvent = RISE_SET_EVENTS.find(
    (event) => findEventTimes(event, location, moment).length > 0,
  );
  if (riseSetEvent) return riseSetEvent;
  const { azimuthDeg, geometricAltitudeDeg } = getBodyPosition('sun', location, timeMs);
  const period = azimuthDeg < 180 ? 'morning' : 'evening';
  return PHASE_EVENTS[getLightPhase(geometricAltitudeDeg)][period];
}
