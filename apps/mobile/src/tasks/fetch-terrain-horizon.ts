import { MAX_TERRAIN_LATITUDE_DEG } from '@golden-hour/api-contract';
import type { Store } from 'tinybase';
import type { ApiFailure } from '../services/api-result';
import type { Services } from '../services/services';
import { saveHorizonProfile } from '../store/horizon-profiles';
import { spotsTable, type Spot } from '../store/schema';
import { updateSpot } from '../store/spots';

/** `spotChanged`: the spot was moved or deleted while the request ran. */
export type TerrainHorizonFailure = ApiFailure | 'outOfRange' | 'spotChanged';

/** Saves the terrain profile of `spot`, and its ground elevation unless it has one. */
export async function fetchTerrainHorizon(
  store: Store,
  { clock, terrainSource }: Pick<Services, 'clock' | 'terrainSource'>,
  { id: spotId, lat, lon, elevationM: knownElevationM }: Spot,
): Promise<'saved' | TerrainHorizonFailure> {
  if (Math.abs(lat) > MAX_TERRAIN_LATITUDE_DEG) return 'outOfRange';
  const result = await terrainSource.fetchHorizon({ lat, lon }, knownElevationM);
  if (result.status !== 'ok') return result.status;

  const spot = spotsTable.getRow(store, spotId);
  if (spot?.lat !== lat || spot.lon !== lon) return 'spotChanged';

  const { points, attribution, elevationM } = result.data;
  store.transaction(() => {
    if (spot.elevationM === null) updateSpot(store, spot, { elevationM }, clock.getNowMs());
    saveHorizonProfile(store, {
      spotId,
      source: 'terrain',
      points,
      attribution,
      groundElevationM: elevationM,
    });
  });
  return 'saved';
}
