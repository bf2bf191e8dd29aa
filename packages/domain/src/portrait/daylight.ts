import { clampValue } from '../geo';

/** Typical exposure values at ISO 100 under a clear sky, which end at the "sunny 16" rule. */
const NIGHT_EXPOSURE_VALUE = -6;
const DAYLIGHT_SEGMENTS = [
  { startDeg: -12, endDeg: -6, gainStops: 7 },
  { startDeg: -6, endDeg: 0, gainStops: 8 },
  { startDeg: 0, endDeg: 6, gainStops: 3 },
  { startDeg: 6, endDeg: 20, gainStops: 2 },
  { startDeg: 20, endDeg: 45, gainStops: 1 },
];
const OVERCAST_LOSS_STOPS = 2;

/** Estimates the exposure value at ISO 100 of a subject in the open. */
export function estimateExposureValue(sunAltitudeDeg: number, isOvercast: boolean): number {
  const clearSkyValue = DAYLIGHT_SEGMENTS.reduce((sum, { startDeg, endDeg, gainStops }) => {
    const fraction = clampValue((sunAltitudeDeg - startDeg) / (endDeg - startDeg), 0, 1);
    return sum + fraction * gainStops;
  }, NIGHT_EXPOSURE_VALUE);
  return isOvercast ? clearSkyValue - OVERCAST_LOSS_STOPS : clearSkyValue;
}
