import { HOUR_MS } from '@golden-hour/domain/time';
import type { Providers } from '@golden-hour/server/src/build-app';
import { searchSampleLocations } from './sample-locations';
import { encodeTile, getSampleElevationM, sampleTile } from './sample-terrain';
import { createSampleForecast } from './sample-weather';

export function createFakeProviders(): Providers {
  return {
    forecast: {
      async fetchForecast(location) {
        const forecast = createSampleForecast(location, Date.now());
        const updatedAt = new Date(forecast.updatedAt);
        return {
          status: 'modified',
          forecast,
          lastModified: updatedAt.toUTCString(),
          expiresAtMs: updatedAt.getTime() + HOUR_MS,
          isDeprecated: false,
        };
      },
    },
    geocoding: { searchLocations: async (queryText) => searchSampleLocations(queryText) },
    terrain: {
      attribution: 'Sample terrain',
      fetchTile: async (tileId) => encodeTile(sampleTile(tileId, getSampleElevationM)),
    },
  };
}
