import { getBodyPosition } from '@golden-hour/domain/astronomy';
import { clampValue } from '@golden-hour/domain/geo';
import type { Clock } from '@golden-hour/mobile/src/services/clock';
import type { LaunchOptions } from '../../launch-options';
import { FACE_BOXES, type SyntheticScene } from './render-still';

const MAX_SUN_TO_SKY_RATIO = 6;
const SUNLESS_WEATHER: LaunchOptions['weather'][] = ['overcast', 'fog', 'rain', 'drizzle'];

/** Returns the scene that a camera with `headingDeg` sees now, under the real sun. */
export function getSyntheticScene(
  { location, weather, faces, skin }: LaunchOptions,
  clock: Clock,
  headingDeg: number,
): SyntheticScene {
  const sun = getBodyPosition('sun', location, clock.getNowMs());
  // The sun fades over its last degrees above the horizon.
  const clearSkyRatio = clampValue(sun.altitudeDeg, 0, MAX_SUN_TO_SKY_RATIO);
  const sunToSkyRatio = SUNLESS_WEATHER.includes(weather) ? 0 : clearSkyRatio;
  return { sun, headingDeg, sunToSkyRatio, skin, faceBoxes: FACE_BOXES[faces] };
}
