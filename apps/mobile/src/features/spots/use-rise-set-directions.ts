import {
  findCorrectedRiseSetEvents,
  type CelestialBody,
  type CorrectedRiseSetEvent,
} from '@golden-hour/domain/astronomy';
import type { Interval } from '@golden-hour/domain/time';
import { useMemo } from 'react';
import type { PlanningLocation } from '../../store/planning-location';
import { useColors } from '../../ui/theme';

export type RiseSetDirection = CorrectedRiseSetEvent & { name: string; color: string };

const BODIES: CelestialBody[] = ['sun', 'moon'];
const EVENT_STYLES = {
  sun: {
    rise: { name: 'Sunrise', colorName: 'maybe' },
    set: { name: 'Sunset', colorName: 'sunset' },
  },
  moon: {
    rise: { name: 'Moonrise', colorName: 'moon' },
    set: { name: 'Moonset', colorName: 'milkyWay' },
  },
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
        findCorrectedRiseSetEvents(body, location, day, location.horizonPoints).map((event) => {
          const { name, colorName } = EVENT_STYLES[body][event.type];
          return { ...event, name, color: colors[colorName] };
        }),
      ),
    [location, day, colors],
  );
}
