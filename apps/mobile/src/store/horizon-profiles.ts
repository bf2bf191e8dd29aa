import type { Store } from 'tinybase';
import { horizonProfilesTable, spotsTable, type HorizonProfile } from './schema';

/** A spot has at most one profile per source, so the id follows from both. */
export function getHorizonProfileId(spotId: string, source: HorizonProfile['source']): string {
  return `${spotId}:${source}`;
}

function linkMeasuredProfile(store: Store, spotId: string, horizonProfileId: string | null): void {
  const spot = spotsTable.getRow(store, spotId);
  if (spot) spotsTable.setRow(store, { ...spot, horizonProfileId });
}

/** Replaces the spot's profile from the same source. */
export function saveHorizonProfile(store: Store, profile: Omit<HorizonProfile, 'id'>): void {
  const id = getHorizonProfileId(profile.spotId, profile.source);
  store.transaction(() => {
    horizonProfilesTable.setRow(store, { ...profile, id });
    if (profile.source === 'measured') linkMeasuredProfile(store, profile.spotId, id);
  });
}

export function deleteHorizonProfile(store: Store, profile: HorizonProfile): void {
  store.transaction(() => {
    horizonProfilesTable.deleteRow(store, profile.id);
    if (profile.source === 'measured') linkMeasuredProfile(store, profile.spotId, null);
  });
}
