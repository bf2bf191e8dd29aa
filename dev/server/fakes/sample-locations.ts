import type { GeocodeResponse, GeocodeResult } from '@golden-hour/api-contract';

const SAMPLE_LOCATIONS: GeocodeResult[] = [
  { name: 'Cabo da Roca', region: 'Sintra, Portugal', lat: 38.7804, lon: -9.4989 },
  { name: 'Lisbon', region: 'Portugal', lat: 38.7078, lon: -9.1366 },
  { name: 'London', region: 'England, United Kingdom', lat: 51.5074, lon: -0.1278 },
  { name: 'Tower Bridge', region: 'London, United Kingdom', lat: 51.5055, lon: -0.0754 },
  { name: 'Paris', region: 'Île-de-France, France', lat: 48.8535, lon: 2.3484 },
  { name: 'Paris', region: 'Texas, United States', lat: 33.6618, lon: -95.5555 },
  { name: 'Berlin', region: 'Germany', lat: 52.517, lon: 13.3889 },
  { name: 'Zermatt', region: 'Valais, Switzerland', lat: 46.0207, lon: 7.7491 },
  { name: 'Oslo', region: 'Norway', lat: 59.9133, lon: 10.739 },
  { name: 'Reine', region: 'Lofoten, Norway', lat: 67.9325, lon: 13.0896 },
  { name: 'Tromsø', region: 'Troms, Norway', lat: 69.6496, lon: 18.956 },
  { name: 'New York', region: 'United States', lat: 40.7127, lon: -74.006 },
  { name: 'San Francisco', region: 'California, United States', lat: 37.7793, lon: -122.4193 },
  { name: 'Yosemite Valley', region: 'California, United States', lat: 37.7456, lon: -119.5936 },
  { name: 'San Pedro de Atacama', region: 'Antofagasta, Chile', lat: -22.9108, lon: -68.2001 },
  { name: 'Cape Town', region: 'Western Cape, South Africa', lat: -33.9288, lon: 18.4172 },
  { name: 'Kathmandu', region: 'Nepal', lat: 27.7083, lon: 85.3206 },
  { name: 'Tokyo', region: 'Japan', lat: 35.6769, lon: 139.7639 },
  { name: 'Sydney', region: 'New South Wales, Australia', lat: -33.8698, lon: 151.2083 },
];

export function searchSampleLocations(queryText: string): GeocodeResponse {
  const searchText = queryText.trim().toLowerCase();
  const results = SAMPLE_LOCATIONS.filter(({ name, region }) =>
    `${name}, ${region}`.toLowerCase().includes(searchText),
  );
  return { results, attribution: 'Sample places' };
}
