import { createUpstreamClient, type UpstreamOptions } from '../upstream/upstream-client';
import type { TerrainProvider } from './terrain-provider';

/** One horizon needs about 15 to 55 tiles. */
const REQUESTS_PER_SECOND = 200;

/** After the summary come the credits that docs/attribution.md in tilezen/joerd requires. */
const ATTRIBUTION_LINES = [
  'From USGS, NOAA and others',
  'ArcticDEM terrain data DEM(s) were created from DigitalGlobe, Inc., imagery and funded under National Science Foundation awards 1043681, 1559691, and 1542736',
  'Australia terrain data © Commonwealth of Australia (Geoscience Australia) 2017',
  'Austria terrain data © offene Daten Österreichs – Digitales Geländemodell (DGM) Österreich',
  'Canada terrain data contains information licensed under the Open Government Licence – Canada',
  'Europe terrain data produced using Copernicus data and information funded by the European Union - EU-DEM layers',
  'Global ETOPO1 terrain data U.S. National Oceanic and Atmospheric Administration',
  'Mexico terrain data source: INEGI, Continental relief, 2016',
  'New Zealand terrain data Copyright 2011 Crown copyright (c) Land Information New Zealand and the New Zealand Government (All rights reserved)',
  'Norway terrain data © Kartverket',
  'United Kingdom terrain data © Environment Agency copyright and/or database right 2015. All rights reserved',
  'United States 3DEP (formerly NED) and global GMTED2010 and SRTM terrain data courtesy of the U.S. Geological Survey',
  'The horizon is computed from these sources, as combined in Mapzen Terrain Tiles.',
];

export function createTerrainTilesProvider(options: UpstreamOptions): TerrainProvider {
  const client = createUpstreamClient('Terrain Tiles', {
    requestsPerSecond: REQUESTS_PER_SECOND,
    ...options,
  });
  return {
    attribution: ATTRIBUTION_LINES.join('\n'),
    fetchTile: async (tileId) => (await client.fetchPath(`/${tileId}.png`)).body,
  };
}
