import { findLightWindows, findMilkyWayWindows } from '../astronomy';
import type { GeoLocation } from '../geo';
import { DAY_MS, expandInterval, overlapsInterval, type Interval } from '../time';
import type { RatedSubject } from './score-conditions';
import { rateInterval, SUBJECT_PHASES, type IntervalRating, type VerdictInput } from './verdicts';
import { getForecastInterval } from './weather';

export type RankedWindow<Location> = IntervalRating & { location: Location };

/** Returns the complete windows of `subject` that overlap `interval`. */
function findSubjectWindows(
  subject: RatedSubject,
  location: GeoLocation,
  interval: Interval,
): Interval[] {
  if (subject !== 'milkyWay')
    return findLightWindows(location, interval).filter(
      ({ phase }) => phase === SUBJECT_PHASES[subject],
    );

  return findMilkyWayWindows(location, expandInterval(interval, DAY_MS / 2)).filter((window) =>
    overlapsInterval(window, interval),
  );
}

function rateWindows<Location extends GeoLocation>(
  input: VerdictInput & { location: Location },
  subject: RatedSubject,
  startMs: number,
): RankedWindow<Location>[] {
  const { location } = input;
  const { endMs } = getForecastInterval(input.hours);
  if (endMs <= startMs) return [];

  return findSubjectWindows(subject, location, { startMs, endMs }).flatMap((interval) => {
    const rating = rateInterval(input, subject, interval);
    return rating ? { ...rating, location } : [];
  });
}

/** Numbers the mornings and evenings, or the nights, so that nearby locations share an index. */
function getPeriodIndex(
  { location, interval }: RankedWindow<GeoLocation>,
  subject: RatedSubject,
): number {
  const solarDays = interval.startMs / DAY_MS + location.lon / 360;
  return subject === 'milkyWay' ? Math.round(solarDays) : Math.floor(2 * solarDays);
}

/**
 * Returns every window of `subject` from `startMs` to the end of each forecast, best first. Equal
 * windows of one morning, evening or night keep the order of `inputs`.
 */
export function rankWindows<Location extends GeoLocation>(
  inputs: readonly (VerdictInput & { location: Location })[],
  subject: RatedSubject,
  startMs: number,
): RankedWindow<Location>[] {
  return inputs
    .flatMap((input) => rateWindows<Location>(input, subject, startMs))
    .sort(
      (first, second) =>
        second.score - first.score ||
        getPeriodIndex(first, subject) - getPeriodIndex(second, subject),
    );
}
