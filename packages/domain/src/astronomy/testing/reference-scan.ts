import { Body, Equator, Horizon, KM_PER_AU, Observer } from 'astronomy-engine';
import fc from 'fast-check';

const ENGINE_BODIES = { sun: Body.Sun, moon: Body.Moon };
const RADII_KM = { sun: 695_700, moon: 1737.4 };

export const LONDON = { lat: 51.5, lon: -0.12 };
export const REINE = { lat: 67.93, lon: 13.09 };
export const TROMSO = { lat: 69.65, lon: 18.96 };

export const bodyArbitrary = fc.constantFrom('sun', 'moon');

/** Half of the latitudes are above 60°, where rises and sets are hardest to find. */
export const locationArbitrary = fc.noBias(
  fc.record({
    lat: fc
      .oneof(fc.integer({ min: -8900, max: 8900 }), fc.integer({ min: 6000, max: 8900 }))
      .map((hundredths) => hundredths / 100),
    lon: fc.integer({ min: -180, max: 180 }),
  }),
);

/** Whole minutes from 2020 to 2040. */
export const timeArbitrary = fc
  .noBias(fc.integer({ min: 0, max: 20 * 365 * 1440 }))
  .map((minuteIndex) => Date.UTC(2020, 0, 1) + minuteIndex * 60_000);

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

/** An asymmetric matcher for a Unix time within `toleranceSec` of `expectedTime`. */
export function matchTime(expectedTime, toleranceSec = 60) {
  const expectedDate = new Date(expectedTime);
  return {
    $$typeof: Symbol.for('jest.asymmetricMatcher'),
    asymmetricMatch: (timeMs) => Math.abs(timeMs - expectedDate.getTime()) <= toleranceSec * 1000,
    toAsymmetricMatcher: () =>
      `${expectedDate.getTime()} (${expectedDate.toISOString()}) ± ${toleranceSec} s`,
  };
}
