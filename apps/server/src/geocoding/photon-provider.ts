import { latitudeSchema, longitudeSchema, type GeocodeResult } from '@golden-hour/api-contract';
import { z } from 'zod';
import { createUpstreamClient, type UpstreamOptions } from '../upstream/upstream-client';
import type { GeocodingProvider } from './geocoding-provider';

const MAX_RESULT_COUNT = 8;
const ATTRIBUTION = '© OpenStreetMap contributors';

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([longitudeSchema, latitudeSchema]) }),
  properties: z
    .object({
      name: z.string(),
      housenumber: z.string(),
      street: z.string(),
      city: z.string(),
      county: z.string(),
      state: z.string(),
      country: z.string(),
    })
    .partial(),
});

const bodySchema = z.object({ features: z.array(featureSchema) });

/** The most specific name is the result's name, and the others are its region. */
function convertFeature({ geometry, properties }: z.infer<typeof featureSchema>): GeocodeResult[] {
  const { housenumber, street, city, county, state, country } = properties;
  const address = [housenumber, street].filter(Boolean).join(' ');
  const names = [properties.name, address, city ?? county, state, country].filter(Boolean);
  const [name, ...regionNames] = new Set(names);
  const [lon, lat] = geometry.coordinates;
  return name ? [{ name, region: regionNames.join(', '), lat, lon }] : [];
}

/** OpenStreetMap often holds one town as a point and as several boundaries. */
function removeDuplicates(results: GeocodeResult[]): GeocodeResult[] {
  return results.filter(
    ({ name, region }, index) =>
      results.findIndex((other) => other.name === name && other.region === region) === index,
  );
}

export function createPhotonProvider(options: UpstreamOptions): GeocodingProvider {
  const client = createUpstreamClient('Photon', options);
  return {
    async searchLocations(queryText) {
      const query = new URLSearchParams({ q: queryText, limit: `${MAX_RESULT_COUNT}`, lang: 'en' });
      const response = await client.fetchPath(`/api?${query.toString()}`);
      const { features } = client.parseJsonBody(response, bodySchema);
      return {
        results: removeDuplicates(features.flatMap(convertFeature)),
        attribution: ATTRIBUTION,
      };
    },
  };
}
