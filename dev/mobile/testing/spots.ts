import { saveHorizonProfile } from '@golden-hour/mobile/src/store/horizon-profiles';
import { createSpotSelection } from '@golden-hour/mobile/src/store/planning-location';
import { lastLocationSetting } from '@golden-hour/mobile/src/store/schema';
import { createSpot } from '@golden-hour/mobile/src/store/spots';

const WESTMINSTER = {
  name: 'Westminster',
  lat: 51.5,
  lon: -0.12,
  timeZone: 'Europe/London',
  elevationM: null,
  facingAzimuthDeg: null,
};

/** A beach 1.3 km from the default location. */
export const URSA = { name: 'Ursa', lat: 38.7905, lon: -9.4925, timeZone: 'Europe/Lisbon' };

/** Saves a spot at Westminster, unless `fields` say otherwise. */
export function addSpot(store, { horizonPoints, ...fields } = {}) {
  const spot = createSpot(store, { ...WESTMINSTER, ...fields }, Date.UTC(2027, 0, 1));
  if (horizonPoints) {
    saveHorizonProfile(store, {
      spotId: spot.id,
      source: 'measured',
      points: horizonPoints,
      attribution: null,
    });
  }
  return spot;
}

export function addSelectedSpot(store, fields) {
  const spot = addSpot(store, fields);
  lastLocationSetting.setValue(store, createSpotSelection(spot));
  return spot;
}

/** A level ridge over the given azimuths. */
export function createRidge(altitudeDeg, azimuthsDeg) {
  return azimuthsDeg.map((azimuthDeg) => ({ azimuthDeg, altitudeDeg }));
}
