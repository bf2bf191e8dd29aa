import { getUniqueId, type Store } from 'tinybase';
import { getHorizonProfileId } from './horizon-profiles';
import { createSpotSelection } from './planning-location';
import {
  horizonProfilesTable,
  lastLocationSetting,
  SPOT_OWNED_TABLES,
  spotsTable,
  type Spot,
} from './schema';

export type SpotFields = Omit<Spot, 'id' | 'horizonProfileId' | 'createdAt' | 'updatedAt'>;

/** Returns a new spot without saving it. */
export function buildSpot(fields: SpotFields, nowMs: number): Spot {
  const createdAt = new Date(nowMs).toISOString();
  return { ...fields, id: getUniqueId(), horizonProfileId: null, createdAt, updatedAt: createdAt };
}

export function createSpot(store: Store, fields: SpotFields, nowMs: number): Spot {
  const spot = buildSpot(fields, nowMs);
  spotsTable.setRow(store, spot);
  return spot;
}

/** A terrain profile describes one position, so moving the spot deletes it. */
export function updateSpot(
  store: Store,
  spot: Spot,
  fields: Partial<SpotFields>,
  nowMs: number,
): Spot {
  const updatedSpot = { ...spot, ...fields, updatedAt: new Date(nowMs).toISOString() };
  const isMoved = updatedSpot.lat !== spot.lat || updatedSpot.lon !== spot.lon;
  store.transaction(() => {
    spotsTable.setRow(store, updatedSpot);
    if (!isMoved) return;
    horizonProfilesTable.deleteRow(store, getHorizonProfileId(spot.id, 'terrain'));
    const selection = lastLocationSetting.getValue(store);
    if (selection?.kind === 'spot' && selection.spotId === spot.id)
      lastLocationSetting.setValue(store, createSpotSelection(updatedSpot));
  });
  return updatedSpot;
}

export function deleteSpot(store: Store, spot: Spot): void {
  deleteSpots(store, [spot]);
}

/** Deletes `spots` with every row that they own. If one is selected, its position stays selected. */
export function deleteSpots(store: Store, spots: readonly Spot[]): void {
  const spotsById = new Map<string | null, Spot>(spots.map((spot) => [spot.id, spot]));
  store.transaction(() => {
    for (const table of SPOT_OWNED_TABLES) {
      for (const { id, spotId } of table.getContent(store).rows) {
        if (spotsById.has(spotId)) table.deleteRow(store, id);
      }
    }
    for (const { id } of spots) spotsTable.deleteRow(store, id);

    const selection = lastLocationSetting.getValue(store);
    const selectedSpot = selection?.kind === 'spot' && spotsById.get(selection.spotId);
    if (selectedSpot) {
      const { lat, lon, name, timeZone } = selectedSpot;
      lastLocationSetting.setValue(store, { kind: 'manual', lat, lon, name, timeZone });
    }
  });
}
