import {
  findCorrectedRiseSetEvents,
  formatRiseSetName,
  type CelestialBody,
  type CorrectedRiseSetEvent,
} from '@golden-hour/domain/astronomy';
import type { Interval } from '@golden-hour/domain/time';
import { useMemo } from 'react';
import type { PlanningLocation } from '../../store/planning-location';
import { useColors } from '../../ui/theme';

export type RiseSetDirection = CorrectedRiseSetEvent & { name: string; color: string };

const BODIES: CelestialBody[] = ['sun', 'moon'];
const COLOR_NAMES = {
  sun: { rise: 'maybe', set: 'sunset' },
  moon: { rise: 'moon', set: 'milkyWay' },
} as const;

/** Returns the rises and sets of the sun during `day`, followed by those of the moon. */
export function useRiseSetDirections(
  location: PlanningLocation,
  day: Interval,
): RiseSetDirection[] {
  const colors = useColors();
  return useMemo(
    () =>
      BODIES.flatMap((body) =>
        findCorrectedRiseSetEvents(body, location, day, location.horizonPoints).map((event) => ({
          ...event,
          name: formatRiseSetName(body, event.type),
          color: colors[COLOR_NAMES[body][event.type]],
        })),
      ),
    [location, day, colors],
  );
}
