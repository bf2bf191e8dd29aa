import type { GeoLocation } from '@golden-hour/domain/geo';
import { findNearestSpots } from '@golden-hour/domain/spots';
import { useCallback, useMemo } from 'react';
import type { Store } from 'tinybase';
import { getHorizonProfileId } from '../../../store/horizon-profiles';
import {
  createSpotSelection,
  resolvePlanningLocation,
  type PlanningLocation,
} from '../../../store/planning-location';
import { horizonProfilesTable, type HorizonProfile, type Spot } from '../../../store/schema';
import { useTableItems } from '../../../store/store-hooks';

const MAX_RANKED_SPOT_COUNT = 10;

export type SpotLocation = PlanningLocation & { spot: Spot };

function useProfiles(spots: Spot[], source: HorizonProfile['source']): (HorizonProfile | null)[] {
  const selectProfiles = useCallback(
    (store: Store) =>
      spots.map(({ id }) => horizonProfilesTable.getRow(store, getHorizonProfileId(id, source))),
    [spots, source],
  );
  return useTableItems(horizonProfilesTable, selectProfiles);
}

/** Returns the ten of `allSpots` that are nearest to `origin`, each with its horizon. */
export function useNearestLocations(
  allSpots: readonly Spot[],
  { lat, lon }: GeoLocation,
): SpotLocation[] {
  const spots = useMemo(
    () => findNearestSpots(allSpots, { lat, lon }, MAX_RANKED_SPOT_COUNT),
    [allSpots, lat, lon],
  );
  const measuredProfiles = useProfiles(spots, 'measured');
  const terrainProfiles = useProfiles(spots, 'terrain');
  return useMemo(
    () =>
      spots.map((spot, index) => {
        const spotRows = {
          spot,
          measuredProfile: measuredProfiles[index] ?? null,
          terrainProfile: terrainProfiles[index] ?? null,
        };
        return {
          ...resolvePlanningLocation(createSpotSelection(spot), spotRows, spot.timeZone),
          spot,
        };
      }),
    [spots, measuredProfiles, terrainProfiles],
  );
}
