/** The unvalidated text of one `wpt` or `Placemark` element. */
export type RawPoint = {
  name?: string;
  lat?: string;
  lon?: string;
  elevation?: string;
  /** A KML point: "lon,lat" or "lon,lat,altitude". */
  coordinates?: string;
  altitudeMode?: string;
  facingAzimuthDeg?: string;
  timeZone?: string;
};

export type PointField = keyof RawPoint;

/** The fields that neither format has. They keep these names in both formats' extensions. */
export const EXTENSION_FIELDS = ['facingAzimuthDeg', 'timeZone'] as const;

const EXTENSION_FIELDS_BY_NAME = new Map(
  EXTENSION_FIELDS.map((field) => [field.toLowerCase(), field]),
);

/** Keyed by "parent/element". Links and authors also have a name, and lines have coordinates. */
const FIELDS_BY_PATH = new Map<string, PointField>([
  ['wpt/name', 'name'],
  ['wpt/ele', 'elevation'],
  ['placemark/name', 'name'],
  ['point/coordinates', 'coordinates'],
  ['point/altitudemode', 'altitudeMode'],
]);

/** An element with a lower-case name that has no namespace prefix. */
export type XmlElement = { name: string; attributes: Record<string, string | undefined> };

function getExtensionName(parent: XmlElement, element: XmlElement): string | undefined {
  if (parent.name === 'extensions') return element.name;
  if (parent.name === 'data' && element.name === 'value') return parent.attributes.name;
  // GIS programs rewrite `Data` as `SimpleData`.
  return element.name === 'simpledata' ? element.attributes.name : undefined;
}

/** Returns the field whose value is the text of `element`, if there is one. */
export function findPointField(parent: XmlElement, element: XmlElement): PointField | undefined {
  const extensionName = getExtensionName(parent, element);
  return extensionName === undefined
    ? FIELDS_BY_PATH.get(`${parent.name}/${element.name}`)
    : EXTENSION_FIELDS_BY_NAME.get(extensionName.toLowerCase());
}
