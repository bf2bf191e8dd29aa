import type { GeoLocation } from '@golden-hour/domain/geo';
import { useEffect, useState } from 'react';
import useSWR from 'swr';
import { useServices } from '../../../services/services';

/** Typed coordinates are valid after most keys, and each lookup costs the server a horizon. */
const DEBOUNCE_MS = 500;

type TerrainElevation = { status: 'idle' | 'loading' | 'failed' | 'found'; elevationM?: number };

export function useTerrainElevation(location: GeoLocation | null): TerrainElevation {
  const { terrainSource } = useServices();
  const key = location && `terrain ${location.lat},${location.lon}`;
  const [debouncedKey, setDebouncedKey] = useState(key);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedKey(key), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [key]);

  const { data: result } = useSWR(
    key === debouncedKey ? key : null,
    () => location && terrainSource.fetchHorizon(location, null),
    { revalidateOnFocus: false },
  );
  if (!result) return { status: location ? 'loading' : 'idle' };
  return result.status === 'ok'
    ? { status: 'found', elevationM: result.data.elevationM }
    : { status: 'failed' };
}
