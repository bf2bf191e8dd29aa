import { getUniqueId, type Store } from 'tinybase';
import { getHorizonProfileId } from './horizon-profiles';
import { createManualSelection, createSpotSelection } from './planning-location';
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

/** Terrain data describes one position, so a move deletes its profile and its elevation. */
export function updateSpot(
  store: Store,
  spot: Spot,
  fields: Partial<SpotFields>,
  nowMs: number,
): Spot {
  const updatedSpot = { ...spot, ...fields, updatedAt: new Date(nowMs).toISOString() };
  const isMoved = updatedSpot.lat !== spot.lat || updatedSpot.lon !== spot.lon;
  const terrainProfileId = getHorizonProfileId(spot.id, 'terrain');
  const terrainElevationM = horizonProfilesTable.getRow(store, terrainProfileId)?.groundElevationM;
  if (isMoved && updatedSpot.elevationM === terrainElevationM) updatedSpot.elevationM = null;

  store.transaction(() => {
    spotsTable.setRow(store, updatedSpot);
    if (!isMoved) return;
    horizonProfilesTable.deleteRow(store, terrainProfileId);
    const selection = lastLocationSetting.getValue(store);
    if (selection?.kind === 'spot' && selection.spotId === spot.id)
      lastLocationSetting.setValue(store, createSpotSelection(updatedSpot));
  });
  return updatedSpot;
}

export function deleteSpot(store: Store, spot: Spot): void {
  deleteSpots(store, [spot.id]);
}

/** Deletes spots with every row that they own. If one is selected, its position stays selected. */
export function deleteSpots(store: Store, spotIds: readonly string[]): void {
  const deletedIds = new Set<string | null>(spotIds);
  store.transaction(() => {
    const selection = lastLocationSetting.getValue(store);
    if (selection?.kind === 'spot' && deletedIds.has(selection.spotId)) {
      const { lat, lon, name, timeZone } =
        spotsTable.getRow(store, selection.spotId) ?? createManualSelection(selection);
      lastLocationSetting.setValue(store, { kind: 'manual', lat, lon, name, timeZone });
    }

    for (const table of SPOT_OWNED_TABLES) {
      for (const { id, spotId } of table.getContent(store).rows) {
        if (deletedIds.has(spotId)) table.deleteRow(store, id);
      }
    }
    spotsTable.deleteRows(store, spotIds);
  });
}
