import { Body, Equator, Horizon, KM_PER_AU, Observer } from 'astronomy-engine';

const ENGINE_BODIES = { sun: Body.Sun, moon: Body.Moon };
const RADII_KM = { sun: 695_700, moon: 1737.4 };

/** Computes a position with astronomy-engine alone, without the ephemeris cache. */
export function computeReferencePosition(body, { lat, lon }, timeMs) {
  const date = new Date(timeMs);
  const observer = new Observer(lat, lon, 0);
  const { ra, dec, dist } = Equator(ENGINE_BODIES[body], date, observer, true, true);
  const { azimuth, altitude } = Horizon(date, observer, ra, dec);
  const angularRadiusDeg = (RADII_KM[body] / (dist * KM_PER_AU)) * (180 / Math.PI);
  return { azimuthDeg: azimuth, geometricAltitudeDeg: altitude, angularRadiusDeg };
}

/** Evaluates `getState` at every minute, and returns each change with the middle of its minute. */
export function scanStateChanges({ startMs, endMs }, getState) {
  const changes = [];
  let previousState = getState(startMs);
  for (let timeMs = startMs + 60_000; timeMs <= endMs; timeMs += 60_000) {
    const state = getState(timeMs);
    if (state !== previousState) changes.push({ state, timeMs: timeMs - 30_000 });
    previousState = state;
  }
  return changes;
}
