import { findHandheldSettings, type ExposureSettings, type Lens } from '../exposure';
import { clampValue } from '../geo';
import { estimateExposureValue } from './daylight';
import type { FaceLight } from './face-light';
import type { PortraitLook } from './looks';
import { getSunAngleDeg, type PortraitScene } from './portrait-scene';

export type PortraitExposure = {
  settings: ExposureSettings;
  /** At ISO 100, before compensation. */
  exposureValue: number;
  /** In thirds. Positive brightens a backlit face, and negative recovers a clipped one. */
  compensationStops: number;
  /** Whether `exposureValue` comes from the sun's altitude instead of the still's tags. */
  isEstimate: boolean;
};

/** A wide aperture blurs the background; a narrower one keeps the texture that side light shows. */
const PREFERRED_F_NUMBERS: Record<PortraitLook, number> = { soft: 2, dramatic: 4, backlight: 2.8 };

const MIN_BACKLIT_SUN_ANGLE_DEG = 135;
const SUN_BEHIND_STOPS = 2 / 3;
const GLARE_STOPS = 2 / 3;
/** Above this luminance, the red channel of skin clips. */
const MAX_SKIN_LUMINANCE = 0.6;
/** A smaller clipped area is a specular highlight. */
const MIN_CLIPPED_FRACTION = 0.05;
const MAX_CLIPPING_STOPS = 1;

/** Uses no brightness of the face, which cannot tell dark skin from shadow. */
function computeBacklightStops(scene: PortraitScene): number {
  const sunAngleDeg = Math.abs(getSunAngleDeg(scene) ?? 0);
  const isSunBehind = sunAngleDeg >= MIN_BACKLIT_SUN_ANGLE_DEG && !scene.isOvercast;
  const hasGlare = scene.measurement.background?.hasGlare;
  return (isSunBehind ? SUN_BEHIND_STOPS : 0) + (hasGlare ? GLARE_STOPS : 0);
}

function computeCompensationStops(scene: PortraitScene, light: FaceLight): number {
  if (light.clippedFraction >= MIN_CLIPPED_FRACTION)
    return -Math.ceil(3 * MAX_CLIPPING_STOPS * light.clippedFraction) / 3;

  const headroomStops = Math.log2(MAX_SKIN_LUMINANCE / light.brightCheekLuminance);
  return clampValue(Math.floor(3 * headroomStops) / 3, 0, computeBacklightStops(scene));
}

/** Returns null when the light is too dim to hand-hold `lens`. */
export function suggestExposure(
  scene: PortraitScene,
  look: PortraitLook,
  lens: Lens,
): PortraitExposure | null {
  const { subject, exposureValue: taggedValue } = scene.measurement;
  const exposureValue =
    taggedValue ?? estimateExposureValue(scene.sun.altitudeDeg, scene.isOvercast);
  const compensationStops =
    subject.status === 'found' ? computeCompensationStops(scene, subject.light) : 0;
  const settings = findHandheldSettings(
    exposureValue - compensationStops,
    lens,
    PREFERRED_F_NUMBERS[look],
  );
  return (
    settings && { settings, exposureValue, compensationStops, isEstimate: taggedValue === null }
  );
}
