import { formatCoordinates, type Direction, type GeoLocation } from '@golden-hour/domain/geo';
import { mergeHorizonProfiles } from '@golden-hour/domain/horizon';
import { findTimeZone } from '@golden-hour/domain/time';
import type { Store } from 'tinybase';
import { getHorizonProfileId } from './horizon-profiles';
import {
  horizonProfilesTable,
  spotsTable,
  type HorizonProfile,
  type LocationSelection,
  type Spot,
} from './schema';

/** A location with everything that light times need. */
export type PlanningLocation = GeoLocation & {
  name: string;
  timeZone: string;
  /** Null unless the location is a saved spot. */
  spot: Spot | null;
  /** Empty for a flat horizon. */
  horizonPoints: Direction[];
};

/** The rows that a selected spot refers to. All are null for any other selection. */
export type SpotRows = {
  spot: Spot | null;
  measuredProfile: HorizonProfile | null;
  terrainProfile: HorizonProfile | null;
};

type ManualSelection = Extract<LocationSelection, { kind: 'manual' }>;

const DEVICE_LOCATION_NAME = 'My location';
const NAME_FRACTION_DIGITS = 2;

/** False when the name is one that the app made up: "My location", or the coordinates. */
export function hasCustomName(location: GeoLocation & { name: string | null }): boolean {
  const generatedNames = [DEVICE_LOCATION_NAME, formatCoordinates(location, NAME_FRACTION_DIGITS)];
  return location.name !== null && !generatedNames.includes(location.name);
}

export function createManualSelection({ lat, lon }: GeoLocation, name?: string): ManualSelection {
  const timeZone = findTimeZone({ lat, lon });
  return {
    kind: 'manual',
    lat,
    lon,
    name: name ?? formatCoordinates({ lat, lon }, NAME_FRACTION_DIGITS),
    timeZone,
  };
}

export function createSpotSelection({ id, lat, lon }: Spot): LocationSelection {
  return { kind: 'spot', spotId: id, lat, lon };
}

export function resolvePlanningLocation(
  selection: LocationSelection,
  { spot, measuredProfile, terrainProfile }: SpotRows,
  deviceTimeZone: string,
): PlanningLocation {
  if (spot) {
    const { lat, lon, name, timeZone } = spot;
    const horizonPoints = mergeHorizonProfiles(
      measuredProfile?.points ?? [],
      terrainProfile?.points ?? [],
    );
    return { lat, lon, name, timeZone, spot, horizonPoints };
  }
  const flatLocation = { lat: selection.lat, lon: selection.lon, spot: null, horizonPoints: [] };
  if (selection.kind === 'device')
    return { ...flatLocation, name: DEVICE_LOCATION_NAME, timeZone: deviceTimeZone };
  // A selected spot whose row is unreadable falls back to its coordinates.
  const { name, timeZone } =
    selection.kind === 'manual' ? selection : createManualSelection(selection);
  return { ...flatLocation, name, timeZone };
}

/** The counterpart of `usePlanningLocation` for code outside React. */
export function readPlanningLocation(
  store: Store,
  selection: LocationSelection,
  deviceTimeZone: string,
): PlanningLocation {
  const spot = selection.kind === 'spot' ? spotsTable.getRow(store, selection.spotId) : null;
  const readProfile = (source: HorizonProfile['source']): HorizonProfile | null =>
    spot && horizonProfilesTable.getRow(store, getHorizonProfileId(spot.id, source));
  const spotRows = {
    spot,
    measuredProfile: readProfile('measured'),
    terrainProfile: readProfile('terrain'),
  };
  return resolvePlanningLocation(selection, spotRows, deviceTimeZone);
}
