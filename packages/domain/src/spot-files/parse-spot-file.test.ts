import { zipSync } from 'fflate';
import { parseSpotFile } from '.';
import { buildGpx, buildKml, buildPoint, parseText } from './testing/samples';

const GPX = buildGpx('<name>Höhbalmen</name>');
const KML_BYTES = Buffer.from(buildKml(buildPoint('7.75,46.02')));
const OVER_25_MB = 25 * 1024 * 1024 + 1;

const declareEncoding = (encoding) => `<?xml version="1.0" encoding="${encoding}"?>${GPX}`;
const buildLongGpx = (count, content = '') =>
  `<gpx>${`<wpt lat="1" lon="2">${content}</wpt>`.repeat(count)}</gpx>`;

/** Returns a KMZ whose directory declares `byteCount` as the unzipped size. */
function buildKmzWithDeclaredSize(byteCount) {
  const archive = Buffer.from(zipSync({ 'doc.kml': KML_BYTES }));
  const sizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(byteCount, sizeOffset);
  return archive;
}

describe('encodings', () => {
  it.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${GPX}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${GPX}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${GPX}`, 'utf16le').swap16()],
    ['ISO-8859-1', Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
  ])('reads %s', async (_encoding, bytes) => {
    expect((await parseSpotFile(bytes)).spots[0].name).toBe('Höhbalmen');
  });

  it('reads characters that span two chunks', async () => {
    const { spots } = await parseText(buildLongGpx(3000, '<name>富士山の日の出&amp;湖</name>'));

    expect(new Set(spots.map(({ name }) => name))).toEqual(new Set(['富士山の日の出&湖']));
  });
});

describe('KMZ archives', () => {
  it('reads every document', async () => {
    const archive = zipSync({ 'doc.kml': KML_BYTES, 'files/More.KML': KML_BYTES });

    expect((await parseSpotFile(archive)).spots).toHaveLength(2);
  });

  it('ignores the metadata that the Finder adds', async () => {
    const archive = zipSync({ '__MACOSX/._doc.kml': Buffer.of(0, 255), 'doc.kml': KML_BYTES });

    expect((await parseSpotFile(archive)).spots).toHaveLength(1);
  });
});

it('keeps both points when the first lacks its closing tag', async () => {
  const text = '<gpx><wpt lat="1" lon="2"><wpt lat="3" lon="4"></wpt></gpx>';

  expect((await parseText(text)).spots).toHaveLength(2);
});

it.each([
  ['tracks', '<gpx><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>'],
  ['routes', '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>'],
  ['networkLinks', '<kml><NetworkLink/></kml>'],
])('reports a file that has only %s', async (content, text) => {
  expect(await parseText(text)).toMatchObject({ spots: [], otherContent: new Set([content]) });
});

it.each([
  ['an empty file', 'unknownFormat', Buffer.of()],
  ['a CSV file', 'unknownFormat', Buffer.from('name,lat,lon\nPier,1,2')],
  ['a web page', 'unknownFormat', Buffer.from('<!DOCTYPE html><html></html>')],
  ['an archive of photos', 'unknownFormat', zipSync({ 'photo.jpg': Buffer.of(1) })],
  ['undeclared Latin-1', 'invalidEncoding', Buffer.from(GPX, 'latin1')],
  ['a document without its end', 'truncated', Buffer.from(GPX.replace('</gpx>', ''))],
  ['an archive without its end', 'damagedArchive', zipSync({ 'doc.kml': KML_BYTES }).slice(0, -30)],
  ['an archive that understates its size', 'damagedArchive', buildKmzWithDeclaredSize(10)],
  ['an archive that overstates its size', 'damagedArchive', buildKmzWithDeclaredSize(1000)],
  ['a file over 25 MB', 'tooLarge', Buffer.alloc(OVER_25_MB)],
  ['20,001 points', 'tooManyPoints', Buffer.from(buildLongGpx(20_001))],
])('rejects %s as %s', async (_case, failure, bytes) => {
  await expect(parseSpotFile(bytes)).rejects.toMatchObject({ failure });
});

it('rejects an archive that unzips to over 25 MB', async () => {
  const archive = zipSync({ 'doc.kml': Buffer.alloc(OVER_25_MB) }, { level: 1 });

  await expect(parseSpotFile(archive)).rejects.toMatchObject({ failure: 'tooLarge' });
});

it('accepts 20,000 points', async () => {
  expect((await parseText(buildLongGpx(20_000))).spots).toHaveLength(20_000);
});

it('refuses too many points before parsing any', async () => {
  const onProgress = jest.fn();

  await Promise.allSettled([parseText(buildLongGpx(21_000), { onProgress })]);

  expect(onProgress).toHaveBeenLastCalledWith(0);
});

describe('progress', () => {
  it('ends at 1', async () => {
    const onProgress = jest.fn();

    await parseText(buildLongGpx(2000), { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('stops when the signal aborts', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(parseText(buildLongGpx(2000), options)).rejects.toThrow('signal was aborted');
  });
});
