import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { THEME_COLORS, type ThemeName } from '../../ui/colors';

/** OpenFreeMap, or a server with the same paths. */
const MAP_URL = process.env.EXPO_PUBLIC_MAP_URL ?? 'https://tiles.openfreemap.org';

/** A font that the map server has glyphs for. */
export const LABEL_FONT = ['Noto Sans Regular'];

const { red } = THEME_COLORS;

/** No published style is all red, so this one draws the main OpenMapTiles layers itself. */
const RED_STYLE: StyleSpecification = {
  version: 8,
  glyphs: `${MAP_URL}/fonts/{fontstack}/{range}.pbf`,
  sources: { planet: { type: 'vector', url: `${MAP_URL}/planet` } },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': red.surface } },
    {
      id: 'water',
      type: 'fill',
      source: 'planet',
      'source-layer': 'water',
      paint: { 'fill-color': red.background, 'fill-outline-color': red.phases.blue },
    },
    {
      id: 'buildings',
      type: 'fill',
      source: 'planet',
      'source-layer': 'building',
      paint: { 'fill-color': red.border },
    },
    {
      id: 'roads',
      type: 'line',
      source: 'planet',
      'source-layer': 'transportation',
      paint: { 'line-color': red.phases.nautical },
    },
    {
      id: 'settlements',
      type: 'symbol',
      source: 'planet',
      'source-layer': 'place',
      layout: { 'text-field': ['get', 'name'], 'text-font': LABEL_FONT, 'text-size': 12 },
      paint: { 'text-color': red.secondaryText },
    },
  ],
};

export const MAP_STYLES: Record<ThemeName, string | StyleSpecification> = {
  light: `${MAP_URL}/styles/liberty`,
  dark: `${MAP_URL}/styles/dark`,
  red: RED_STYLE,
};
