import {
  formatMoonIllumination,
  formatMoonPhaseName,
  getLightPhaseAt,
  getMoonIllumination,
  LIGHT_PHASE_NAMES,
  type CelestialBody,
} from '@golden-hour/domain/astronomy';
import type { GeoLocation } from '@golden-hour/domain/geo';

/** "Blue hour", or for the moon "Blue hour · Full moon, 100% lit" */
export function formatSky(body: CelestialBody, location: GeoLocation, timeMs: number): string {
  const phaseName = LIGHT_PHASE_NAMES[getLightPhaseAt(location, timeMs)];
  if (body === 'sun') return phaseName;
  const illumination = getMoonIllumination(timeMs);
  return `${phaseName} · ${formatMoonPhaseName(illumination)}, ${formatMoonIllumination(illumination)}`;
}
