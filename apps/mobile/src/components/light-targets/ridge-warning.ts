import type { Approach } from '@golden-hour/domain/astronomy';
import { createHorizonLookup } from '@golden-hour/domain/horizon';
import type { PlanningLocation } from '../../store/planning-location';

/** Returns one line when the body has risen but the spot's horizon hides it, and otherwise none. */
export function listRidgeWarnings(
  { horizonPoints }: PlanningLocation,
  { position }: Approach,
): string[] {
  const upperLimbDeg = position.altitudeDeg + position.angularRadiusDeg;
  const ridgeAltitudeDeg = createHorizonLookup(horizonPoints)(position.azimuthDeg) ?? 0;
  return upperLimbDeg >= 0 && upperLimbDeg < ridgeAltitudeDeg ? ['Behind the ridge from here'] : [];
}
