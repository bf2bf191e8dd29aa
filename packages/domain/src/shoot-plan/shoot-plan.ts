import {
  BODY_NAMES,
  findEnclosingLightPhase,
  getBodyPosition,
  LIGHT_PHASE_NAMES,
  type CelestialBody,
} from '../astronomy';
import { formatAltitude, formatBearing, formatCoordinates, type GeoLocation } from '../geo';
import {
  formatDate,
  formatTime,
  formatTimeRange,
  formatTimeZone,
  HOUR_MS,
  MINUTE_MS,
  roundToMinute,
  type Interval,
} from '../time';

export type ShootPlan = {
  title: string;
  location: GeoLocation & { name: string | null; timeZone: string };
  /** The chosen minute, inside `interval`. */
  timeMs: number;
  interval: Interval;
  /** "Face 231° SW" */
  directionText: string;
};

export type CalendarEvent = Interval & {
  title: string;
  locationText: string;
  notes: string;
  timeZone: string;
};

/** A longer interval, such as all of daylight, becomes a session that starts at the chosen minute. */
const MAX_EVENT_MS = 3 * HOUR_MS;
const SESSION_MS = HOUR_MS;
const MIN_EVENT_MS = 15 * MINUTE_MS;
/** About a metre, which an alignment needs. */
const COORDINATE_FRACTION_DIGITS = 5;

function formatDirection(body: CelestialBody, location: GeoLocation, timeMs: number): string {
  const { azimuthDeg, altitudeDeg } = getBodyPosition(body, location, timeMs);
  return `${BODY_NAMES[body]} at ${formatBearing(azimuthDeg)}, ${formatAltitude(altitudeDeg, 0)}`;
}

/** Returns the plan for the light at `timeMs`. */
export function createMomentPlan(location: ShootPlan['location'], timeMs: number): ShootPlan {
  const interval = findEnclosingLightPhase(location, timeMs);
  const hasMoon =
    interval.phase !== 'day' && getBodyPosition('moon', location, timeMs).altitudeDeg > 0;
  const bodies: CelestialBody[] = hasMoon ? ['sun', 'moon'] : ['sun'];
  const directionText = bodies.map((body) => formatDirection(body, location, timeMs)).join('\n');
  return { title: LIGHT_PHASE_NAMES[interval.phase], location, timeMs, interval, directionText };
}

function formatHeading({ title, location }: ShootPlan): string {
  return location.name === null ? title : `${title} at ${location.name}`;
}

/** Always names the time zone, because the reader can be in another one. */
export function formatShootPlan(plan: ShootPlan, uses24HourClock: boolean): string {
  const { location, timeMs, interval, directionText } = plan;
  const { lat, lon, timeZone } = location;
  const timeFormat = { timeZone, uses24HourClock };
  return [
    formatHeading(plan),
    `${formatDate(timeMs, timeZone, 'full')}, ${formatTime(timeMs, timeFormat)}, ${formatTimeZone(timeZone, timeMs)}`,
    `Window: ${formatTimeRange(interval, timeFormat)}`,
    directionText,
    formatCoordinates(location, COORDINATE_FRACTION_DIGITS),
    `https://www.openstreetmap.org/?mlat=${lat.toFixed(COORDINATE_FRACTION_DIGITS)}&mlon=${lon.toFixed(COORDINATE_FRACTION_DIGITS)}`,
  ].join('\n');
}

export function createCalendarEvent(plan: ShootPlan, uses24HourClock: boolean): CalendarEvent {
  const { location, timeMs, interval } = plan;
  const isLong = interval.endMs - interval.startMs > MAX_EVENT_MS;
  const startMs = roundToMinute(isLong ? timeMs : interval.startMs);
  return {
    title: formatHeading(plan),
    startMs,
    endMs: isLong
      ? startMs + SESSION_MS
      : Math.max(startMs + MIN_EVENT_MS, roundToMinute(interval.endMs)),
    timeZone: location.timeZone,
    locationText: formatCoordinates(location, COORDINATE_FRACTION_DIGITS),
    notes: formatShootPlan(plan, uses24HourClock),
  };
}
