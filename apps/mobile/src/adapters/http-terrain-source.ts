import { terrainHorizonSchema } from '@golden-hour/api-contract';
import type { TerrainSource } from '../services/terrain-source';
import { createJsonParser, type ApiClient } from './api-client';
import { createLocationQuery } from './location-query';

export function createHttpTerrainSource(apiClient: ApiClient): TerrainSource {
  return {
    fetchHorizon(location, elevationM) {
      const isBelowSeaLevel = elevationM !== null && elevationM < 0;
      const query = {
        ...createLocationQuery(location),
        ...(isBelowSeaLevel && { elevationM: elevationM.toFixed(1) }),
      };
      return apiClient.sendRequest(
        { path: '/api/horizon', query },
        createJsonParser(terrainHorizonSchema),
      );
    },
  };
}
