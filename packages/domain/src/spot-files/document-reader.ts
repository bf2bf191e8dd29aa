import sax from 'sax';
import { findPointField, type PointField, type RawPoint, type XmlElement } from './point-fields';
import { SpotFileError } from './spot-file-error';

/** What a file can hold besides points. */
export type OtherContent = 'tracks' | 'routes' | 'networkLinks' | 'overlays';

const ROOT_NAMES = ['gpx', 'kml', 'document', 'folder', 'placemark'];
const OTHER_CONTENT_BY_NAME = new Map<string, OtherContent>([
  ['trk', 'tracks'],
  ['rte', 'routes'],
  ['networklink', 'networkLinks'],
  ['groundoverlay', 'overlays'],
  ['photooverlay', 'overlays'],
]);

type DocumentHandlers = {
  onPoint: (point: RawPoint) => void;
  onOtherContent: (content: OtherContent) => void;
};

/** Both methods throw a `SpotFileError` for a document that must be rejected. */
type DocumentReader = { writeText: (text: string) => void; verifyEnd: () => void };

type OpenElement = XmlElement & { point?: RawPoint; field?: PointField };

function isPointElement({ name }: XmlElement): boolean {
  return name === 'wpt' || name === 'placemark';
}

function createOpenElement({ name, attributes }: sax.Tag, parent?: OpenElement): OpenElement {
  const element: OpenElement = { name: name.slice(name.indexOf(':') + 1), attributes };
  if (isPointElement(element)) {
    const { lat = '', lon = '' } = attributes;
    element.point = element.name === 'wpt' ? { lat, lon } : {};
  } else if (parent?.point) {
    element.point = parent.point;
    // Markup inside a field, such as <b> in a name, continues that field.
    element.field = parent.field ?? findUnreadField(parent.point, parent, element);
  }
  return element;
}

/** The first value of a field wins, so a `MultiGeometry` yields its first point. */
function findUnreadField(
  point: RawPoint,
  parent: XmlElement,
  element: XmlElement,
): PointField | undefined {
  const field = findPointField(parent, element);
  return field && point[field] === undefined ? field : undefined;
}

/** Reads one GPX or KML document in chunks, without building a tree. */
export function createDocumentReader({
  onPoint,
  onOtherContent,
}: DocumentHandlers): DocumentReader {
  // Real files have bare ampersands and undeclared prefixes, which strict mode rejects.
  const isStrict = false;
  const parser = sax.parser(isStrict, { lowercase: true, noscript: true });
  const openElements: OpenElement[] = [];
  let hasRoot = false;

  parser.onopentag = (tag: sax.Tag) => {
    const element = createOpenElement(tag, openElements.at(-1));
    if (!hasRoot && !ROOT_NAMES.includes(element.name)) throw new SpotFileError('unknownFormat');
    hasRoot = true;
    openElements.push(element);
    const otherContent = OTHER_CONTENT_BY_NAME.get(element.name);
    if (otherContent) onOtherContent(otherContent);
  };
  parser.ontext = parser.oncdata = (text) => {
    const { point, field } = openElements.at(-1) ?? {};
    if (point && field) point[field] = (point[field] ?? '') + text;
  };
  parser.onclosetag = () => {
    const element = openElements.pop();
    if (element?.point && isPointElement(element)) onPoint(element.point);
  };
  // Outside strict mode, the only error is a comment or an attribute over 64 KB, which is valid.
  parser.onerror = () => void parser.resume();

  return {
    writeText: (text) => void parser.write(text),
    verifyEnd() {
      if (!hasRoot) throw new SpotFileError('unknownFormat');
      if (openElements.length > 0) throw new SpotFileError('truncated');
    },
  };
}
