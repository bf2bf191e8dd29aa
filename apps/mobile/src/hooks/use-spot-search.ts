import type { GeoLocation } from '@golden-hour/domain/geo';
import { filterSpotsByName, sortSpotsByDistance, sortSpotsByName } from '@golden-hour/domain/spots';
import { useDeferredValue, useMemo } from 'react';
import { spotsTable, type Spot } from '../store/schema';
import { useTable } from '../store/store-hooks';

type SpotSearch = { spots: readonly Spot[]; allSpots: readonly Spot[]; invalidRowIds: string[] };

/** Returns the saved spots that match, nearest to `origin` first, or by name when it is null. */
export function useSpotSearch(queryText: string, origin: GeoLocation | null): SpotSearch {
  const { rows, invalidRowIds } = useTable(spotsTable);
  const deferredQueryText = useDeferredValue(queryText);
  const allSpots = useMemo(
    () => (origin ? sortSpotsByDistance(rows, origin) : sortSpotsByName(rows)),
    [rows, origin],
  );
  const spots = useMemo(
    () => filterSpotsByName(allSpots, deferredQueryText),
    [allSpots, deferredQueryText],
  );
  return { spots, allSpots, invalidRowIds };
}
