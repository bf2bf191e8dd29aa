import { searchSampleLocations } from '@golden-hour/dev-server/fakes/sample-locations';
import type { Geocoder } from '@golden-hour/mobile/src/services/geocoder';
import type { FakeConnectivity } from './connectivity';

export function createFakeGeocoder({ createResult }: FakeConnectivity): Geocoder {
  return { searchLocations: (queryText) => createResult(() => searchSampleLocations(queryText)) };
}
