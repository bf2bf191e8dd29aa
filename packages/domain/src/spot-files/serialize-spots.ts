import { EXTENSION_FIELDS } from './point-fields';
import type { ImportedSpot } from './validate-point';

type ExportedSpot = Omit<ImportedSpot, 'timeZone'> & { timeZone?: string | null };

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const GPX_EXTENSION_NAMESPACE = 'urn:golden-hour-planner:gpx:1';

/** XML 1.0 cannot hold these, not even as character references. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeText(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

/** JavaScript writes a number below 0.000001 with an exponent, which a GPX decimal cannot have. */
function formatNumber(value: number): string {
  const text = String(value);
  return text.includes('e') ? value.toFixed(12) : text;
}

function listExtensions(spot: ExportedSpot): { name: string; text: string }[] {
  return EXTENSION_FIELDS.flatMap((name) => {
    const value = spot[name] ?? null;
    if (value === null) return [];
    return { name, text: typeof value === 'number' ? formatNumber(value) : escapeText(value) };
  });
}

/** Returns no element for empty `content`. */
function formatElement(name: string, content: string): string {
  return content === '' ? '' : `<${name}>${content}</${name}>`;
}

function formatWaypoint(spot: ExportedSpot): string {
  const extensions = listExtensions(spot).map(({ name, text }) =>
    formatElement(`gh:${name}`, text),
  );
  return [
    `  <wpt lat="${formatNumber(spot.lat)}" lon="${formatNumber(spot.lon)}">`,
    spot.elevationM === null ? '' : formatElement('ele', formatNumber(spot.elevationM)),
    formatElement('name', escapeText(spot.name)),
    formatElement('extensions', extensions.join('')),
    '</wpt>',
  ].join('');
}

function formatPlacemark(spot: ExportedSpot): string {
  const extensions = listExtensions(spot).map(
    ({ name, text }) => `<Data name="${name}"><value>${text}</value></Data>`,
  );
  const coordinates = [spot.lon, spot.lat, spot.elevationM].filter((value) => value !== null);
  return [
    '    <Placemark>',
    formatElement('name', escapeText(spot.name)),
    formatElement('ExtendedData', extensions.join('')),
    '<Point>',
    // A clamped pin never sinks below the terrain, but its altitude of 0 means "unknown".
    spot.elevationM === 0 ? formatElement('altitudeMode', 'absolute') : '',
    formatElement('coordinates', coordinates.map(formatNumber).join(',')),
    '</Point></Placemark>',
  ].join('');
}

export function serializeGpx(spots: readonly ExportedSpot[]): string {
  return `${XML_DECLARATION}
<gpx version="1.1" creator="Golden Hour Planner" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gh="${GPX_EXTENSION_NAMESPACE}">
${spots.map(formatWaypoint).join('\n')}
</gpx>
`;
}

export function serializeKml(spots: readonly ExportedSpot[]): string {
  return `${XML_DECLARATION}
<kml xmlns="http://www.opengis.net/kml/2.2">
  <Document>
    <name>Golden Hour spots</name>
${spots.map(formatPlacemark).join('\n')}
  </Document>
</kml>
`;
}
