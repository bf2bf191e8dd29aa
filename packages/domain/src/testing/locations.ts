function createLocation(name, lat, lon, timeZone) {
  return { name, lat, lon, timeZone, horizonPoints: [] };
}

export const CABO_DA_ROCA = createLocation('Cabo da Roca', 38.7804, -9.4989, 'Europe/Lisbon');
export const LONDON = createLocation('London', 51.5, -0.12, 'Europe/London');
export const REINE = createLocation('Reine', 67.93, 13.09, 'Europe/Oslo');
export const TROMSO = createLocation('Tromsø', 69.65, 18.96, 'Europe/Oslo');

/** A level ridge over the given azimuths. */
export function createRidge(altitudeDeg, azimuthsDeg) {
  return azimuthsDeg.map((azimuthDeg) => ({ azimuthDeg, altitudeDeg }));
}

/** A ridge of 5° in the west. */
export const RIDGE_LOCATION = { ...CABO_DA_ROCA, horizonPoints: createRidge(5, [240, 270, 300]) };
