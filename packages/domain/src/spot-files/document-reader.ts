import { Parser } from 'htmlparser2';
import { findPointField, type PointField, type RawPoint, type XmlElement } from './point-fields';
import { SpotFileError } from './spot-file-error';

/** What a file can hold besides points. */
export type OtherContent = 'tracks' | 'routes' | 'networkLinks' | 'overlays';

/** Early versions of Google Earth wrote no `kml` element. */
const ROOT_NAMES = ['gpx', 'kml', 'document', 'folder', 'placemark'];
const OTHER_CONTENT_BY_NAME = new Map<string, OtherContent>([
  ['trk', 'tracks'],
  ['rte', 'routes'],
  ['networklink', 'networkLinks'],
  ['groundoverlay', 'overlays'],
  ['photooverlay', 'overlays'],
]);

/** This parser accepts the bare ampersands and undeclared prefixes of real files. */
const PARSER_OPTIONS = { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true };

type DocumentHandlers = {
  onPoint: (point: RawPoint) => void;
  onOtherContent: (content: OtherContent) => void;
};

/** Both methods throw a `SpotFileError` for a document that must be rejected. */
type DocumentReader = { writeText: (text: string) => void; verifyEnd: () => void };

/** The element's text belongs to `field` of `point`. */
type OpenElement = XmlElement & { point?: RawPoint; field?: PointField };

function isPointElement({ name }: XmlElement): boolean {
  return name === 'wpt' || name === 'placemark';
}

/** The first value of a field wins, so a `MultiGeometry` yields its first point. */
function findUnreadField(parent: OpenElement, element: XmlElement): PointField | undefined {
  const field = findPointField(parent, element);
  return field && parent.point?.[field] === undefined ? field : undefined;
}

function createOpenElement(
  qualifiedName: string,
  attributes: XmlElement['attributes'],
  parent?: OpenElement,
): OpenElement {
  const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
  const element: OpenElement = { name, attributes };
  if (isPointElement(element)) {
    const { lat = '', lon = '' } = attributes;
    element.point = name === 'wpt' ? { lat, lon } : {};
  } else if (parent?.point) {
    element.point = parent.point;
    // Markup inside a field, such as <b> in a name, continues that field.
    element.field = parent.field ?? findUnreadField(parent, element);
  }
  return element;
}

/** Reads one GPX or KML document in chunks, without building a tree. */
export function createDocumentReader({
  onPoint,
  onOtherContent,
}: DocumentHandlers): DocumentReader {
  const ancestors: OpenElement[] = [];
  let element: OpenElement | undefined;
  let hasRoot = false;

  function openElement(name: string, attributes: XmlElement['attributes']): void {
    if (element) ancestors.push(element);
    element = createOpenElement(name, attributes, element);
    if (!hasRoot && !ROOT_NAMES.includes(element.name)) throw new SpotFileError('unknownFormat');
    hasRoot = true;
    const otherContent = OTHER_CONTENT_BY_NAME.get(element.name);
    if (otherContent) onOtherContent(otherContent);
  }

  function appendText(text: string): void {
    if (!element?.point || !element.field) return;
    element.point[element.field] = (element.point[element.field] ?? '') + text;
  }

  function closeElement(): void {
    if (element?.point && isPointElement(element)) onPoint(element.point);
    element = ancestors.pop();
  }

  const handlers = { onopentag: openElement, ontext: appendText, onclosetag: closeElement };
  const parser = new Parser(handlers, PARSER_OPTIONS);
  return {
    writeText: (text) => parser.write(text),
    // `parser.end` would close the open elements, and so hide a truncation.
    verifyEnd() {
      if (!hasRoot) throw new SpotFileError('unknownFormat');
      if (element) throw new SpotFileError('truncated');
    },
  };
}
