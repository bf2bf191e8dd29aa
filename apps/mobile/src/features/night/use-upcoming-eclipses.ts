import { searchUpcomingEclipses, type LunarEclipse } from '@golden-hour/domain/astronomy';
import type { GeoLocation } from '@golden-hour/domain/geo';
import { useEffect, useState } from 'react';

/**
 * Searches after the first frame, one eclipse per task. Returns null until the first search ends,
 * and the previous result during a later one, so that stepping through nights does not flicker.
 */
export function useUpcomingEclipses(location: GeoLocation, startMs: number): LunarEclipse[] | null {
  const [eclipses, setEclipses] = useState<LunarEclipse[] | null>(null);
  useEffect(() => {
    const search = searchUpcomingEclipses(location, startMs);
    let timeoutId = setTimeout(runStep);
    function runStep(): void {
      const step = search.next();
      if (step.done) setEclipses(step.value);
      else timeoutId = setTimeout(runStep);
    }
    return () => clearTimeout(timeoutId);
  }, [location, startMs]);
  return eclipses;
}
