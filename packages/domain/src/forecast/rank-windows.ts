import { findLightWindows, findMilkyWayWindows } from '../astronomy';
import type { Direction, GeoLocation } from '../geo';
import { DAY_MS, expandInterval, type Interval } from '../time';
import { createOcclusionTest } from './ridge-occlusion';
import type { RatedSubject, VerdictLabel } from './score-conditions';
import { rateInterval, SUBJECT_PHASES, type IntervalRating, type VerdictInput } from './verdicts';
import { getForecastInterval } from './weather';

type RankedLocation = GeoLocation & { horizonPoints: readonly Direction[] };

export type RankedWindow<Location> = Pick<
  IntervalRating,
  'score' | 'label' | 'interval' | 'isUncertain'
> & {
  location: Location;
  /** Null when the ridge is all that needs saying. */
  mainReason: string | null;
  /** The sun, or for the Milky Way the core, stays behind the ridge for the whole window. */
  isBehindRidge: boolean;
};

const LABEL_RANKS: Record<VerdictLabel, number> = { go: 0, maybe: 1, skip: 2 };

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
  return findMilkyWayWindows(location, expandInterval(interval, DAY_MS / 2)).filter(
    ({ startMs, endMs }) => startMs < interval.endMs && endMs > interval.startMs,
  );
}

function rateWindows<Location extends RankedLocation>(
  input: VerdictInput & { location: Location },
  subject: RatedSubject,
  startMs: number,
): RankedWindow<Location>[] {
  const { location } = input;
  const { endMs } = getForecastInterval(input.hours);
  if (endMs <= startMs) return [];
  const object = subject === 'milkyWay' ? 'galacticCore' : 'sun';
  const isOccluded = createOcclusionTest(object, location, location.horizonPoints);

  return findSubjectWindows(subject, location, { startMs, endMs }).flatMap((interval) => {
    const rating = rateInterval(input, subject, interval);
    if (!rating) return [];
    const { score, label, isUncertain, reasons } = rating;
    const isBehindRidge = isOccluded(interval);
    const mainReason = reasons[0] ?? null;
    return applyRidge(
      { location, interval, score, label, isUncertain, mainReason, isBehindRidge },
      subject,
    );
  });
}

/** Without the core there is no picture. Without the sun, the sky still has its colour. */
function applyRidge<Location>(
  window: RankedWindow<Location>,
  subject: RatedSubject,
): RankedWindow<Location> {
  if (!window.isBehindRidge) return window;
  if (subject === 'milkyWay') return { ...window, score: 0, label: 'skip', mainReason: null };
  // A benefit such as "Low, warm sun from the west" would be false.
  return window.label === 'go' ? { ...window, mainReason: null } : window;
}

/** Numbers the mornings and evenings, or the nights, so that nearby locations share an index. */
function getPeriodIndex(
  { location, interval }: RankedWindow<GeoLocation>,
  subject: RatedSubject,
): number {
  const solarDays = interval.startMs / DAY_MS + location.lon / 360;
  return subject === 'milkyWay' ? Math.round(solarDays) : Math.floor(2 * solarDays);
}

function compareWindows(
  first: RankedWindow<GeoLocation>,
  second: RankedWindow<GeoLocation>,
  subject: RatedSubject,
): number {
  return (
    LABEL_RANKS[first.label] - LABEL_RANKS[second.label] ||
    Number(first.isBehindRidge) - Number(second.isBehindRidge) ||
    second.score - first.score ||
    getPeriodIndex(first, subject) - getPeriodIndex(second, subject)
  );
}

/**
 * Returns every window of `subject` from `startMs` to the end of each forecast, best first. Equal
 * windows of one morning, evening or night keep the order of `inputs`.
 */
export function rankWindows<Location extends RankedLocation>(
  inputs: readonly (VerdictInput & { location: Location })[],
  subject: RatedSubject,
  startMs: number,
): RankedWindow<Location>[] {
  return inputs
    .flatMap((input) => rateWindows<Location>(input, subject, startMs))
    .sort((first, second) => compareWindows(first, second, subject));
}
