import type { TerrainSource } from '@golden-hour/mobile/src/services/terrain-source';
import type { FakeConnectivity } from './connectivity';
import { getRidgeAltitudeDeg } from './sample-ridge';

export function createFakeTerrainSource({ createResult }: FakeConnectivity): TerrainSource {
  const points = Array.from({ length: 360 }, (_, azimuthDeg) => ({
    azimuthDeg,
    altitudeDeg: getRidgeAltitudeDeg(azimuthDeg),
  }));
  return {
    fetchHorizon: () =>
      createResult(() => ({ elevationM: 140, points, attribution: 'Sample terrain' })),
  };
}
