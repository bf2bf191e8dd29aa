import { buildGpx, buildKml, buildPoint, parseText } from './testing/samples';

const POINT = buildPoint('7.75,46.02');

const parseFirstSpot = async (text) => (await parseText(text)).spots[0];

describe('coordinates', () => {
  it.each([
    ['decimal commas', buildGpx('', 'lat="46,020" lon="7,750"')],
    ['exponents', buildGpx('', 'lat="4.602e1" lon="775E-2"')],
    ['loose spacing', buildGpx('', "lon = ' 7.75 '\r\n\tlat = '+46.02'")],
    ['upper-case markup', '<GPX><WPT LAT="46.02" LON="7.75"/></GPX>'],
    ['spaces in a KML point', buildKml(buildPoint('\r\n 7.75 , 46.02 , 0\r\n'))],
    ['several points', buildKml(`<MultiGeometry>${POINT}${buildPoint('1,2')}</MultiGeometry>`)],
    ['namespace prefixes', buildKml(POINT).replace(/<(\/?)/g, '<$1kml:')],
  ])('reads %s', async (_case, text) => {
    expect(await parseFirstSpot(text)).toMatchObject({ lat: 46.02, lon: 7.75 });
  });

  it.each([
    ['invalidCoordinates', buildGpx('', 'lat="" lon=""')],
    ['invalidCoordinates', buildGpx('', 'lon="7.75"')],
    ['invalidCoordinates', buildGpx('', 'lat="46.02S" lon="7.75"')],
    ['invalidCoordinates', buildGpx('', 'lat="0x10" lon="7.75"')],
    ['invalidCoordinates', buildKml(buildPoint('7,75 46,02'))],
    ['outOfRange', buildGpx('', 'lat="95" lon="7.75"')],
    ['decimalCommas', buildKml(buildPoint('7,75,46,02'))],
    ['notAPoint', buildKml('<LineString><coordinates>1,2 3,4</coordinates></LineString>')],
  ])('skips a point for %s: %s', async (reason, text) => {
    expect((await parseText(text)).skippedPoints).toEqual([{ name: '', reason }]);
  });
});

describe('names', () => {
  it.each([
    ['entities', '<name>R&amp;R &#x1F304;</name>', 'R&R 🌄'],
    ['a bare ampersand', '<name>Fish & Chips</name>', 'Fish & Chips'],
    ['CDATA', '<name><![CDATA[A <b> C]]></name>', 'A <b> C'],
    ['line breaks', '<name>\r\n  Old\r\n  Pier\r\n</name>', 'Old Pier'],
    ['a nested name', '<link><name>Site</name></link><name>Pier</name>', 'Pier'],
    ['no name', '', '46.0200° N, 7.7500° E'],
    ['a long name', `<name>${'x'.repeat(61)}</name>`, `${'x'.repeat(59)}…`],
    ['an emoji at the limit', `<name>${'x'.repeat(58)}🌄🌄</name>`, `${'x'.repeat(58)}…`],
  ])('reads a point with %s', async (_case, content, expected) => {
    expect((await parseFirstSpot(buildGpx(content))).name).toBe(expected);
  });
});

describe('elevations', () => {
  it.each([
    ['a GPX value with a decimal comma', buildGpx('<ele>1608,5</ele>'), 1608.5],
    ['an empty GPX value', buildGpx('<ele> </ele>'), null],
    ['a clamped KML altitude', buildKml(buildPoint('7,46,1608')), 1608],
    ['a clamped KML altitude of 0', buildKml(buildPoint('7,46,0')), null],
    ['an absolute KML altitude of 0', buildKml(buildPoint('7,46,0', 'absolute')), 0],
    ['a KML height above the ground', buildKml(buildPoint('7,46,50', 'relativeToGround')), null],
  ])('reads %s', async (_case, text, expectedM) => {
    expect((await parseFirstSpot(text)).elevationM).toBe(expectedM);
  });

  it.each(['1,608', '1e25', '5200 ft'])('reports the unusable value "%s"', async (text) => {
    expect((await parseText(buildGpx(`<ele>${text}</ele>`))).incompleteCount).toBe(1);
  });
});

describe('facing directions', () => {
  it('reads SimpleData', async () => {
    const data = '<SchemaData><SimpleData name="facingAzimuthDeg">85</SimpleData></SchemaData>';

    const spot = await parseFirstSpot(buildKml(`<ExtendedData>${data}</ExtendedData>${POINT}`));

    expect(spot.facingAzimuthDeg).toBe(85);
  });

  it('ignores the heading of a LookAt', async () => {
    const spot = await parseFirstSpot(buildKml(`<LookAt><heading>85</heading></LookAt>${POINT}`));

    expect(spot.facingAzimuthDeg).toBeNull();
  });
});
