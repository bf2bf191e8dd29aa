import type { GeoLocation } from '@golden-hour/domain/geo';

type ExifFields = {
  localDateTime?: string;
  utcOffset?: string;
  location?: GeoLocation;
  magneticHeadingDeg?: number;
};
type Entry = { tag: number; type: number; count: number; bytes: number[] };

const ROOT_OFFSET_BYTES = 8;
const EXIF_OFFSET_BYTES = 64;
const GPS_OFFSET_BYTES = 192;
const FILE_SIZE_BYTES = 384;

function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);
}

function createTextEntry(tag: number, text: string): Entry {
  const bytes = [...`${text}\0`].map((character) => character.charCodeAt(0));
  return { tag, type: 2, count: bytes.length, bytes };
}

function createRationalEntry(tag: number, values: number[]): Entry {
  const bytes = values.flatMap((value) => [
    ...encodeInteger(Math.round(value * 1e6), 4),
    ...encodeInteger(1e6, 4),
  ]);
  return { tag, type: 5, count: values.length, bytes };
}

function encodeDirectory(entries: Entry[], offset: number): number[] {
  const valuesOffset = offset + 2 + 12 * entries.length + 4;
  const values: number[] = [];
  const table = entries.flatMap(({ tag, type, count, bytes }) => {
    const field =
      bytes.length <= 4
        ? [...bytes, 0, 0, 0].slice(0, 4)
        : encodeInteger(valuesOffset + values.length, 4);
    values.push(...bytes);
    return [
      ...encodeInteger(tag, 2),
      ...encodeInteger(type, 2),
      ...encodeInteger(count, 4),
      ...field,
    ];
  });
  return [...encodeInteger(entries.length, 2), ...table, ...encodeInteger(0, 4), ...values];
}

/** Encodes a little-endian TIFF file, the container of DNG, with tags but no pixels. */
export function encodeExif({
  localDateTime = '',
  utcOffset = '',
  location,
  magneticHeadingDeg,
}: ExifFields): Uint8Array {
  const rootEntries = [
    { tag: 0x8769, type: 4, count: 1, bytes: encodeInteger(EXIF_OFFSET_BYTES, 4) },
    { tag: 0x8825, type: 4, count: 1, bytes: encodeInteger(GPS_OFFSET_BYTES, 4) },
  ];
  const exifEntries = [createTextEntry(0x9003, localDateTime), createTextEntry(0x9011, utcOffset)];
  const gpsEntries: Entry[] = [];
  if (location) {
    const { lat, lon } = location;
    gpsEntries.push(
      createTextEntry(1, lat < 0 ? 'S' : 'N'),
      createRationalEntry(2, [Math.abs(lat), 0, 0]),
    );
    gpsEntries.push(
      createTextEntry(3, lon < 0 ? 'W' : 'E'),
      createRationalEntry(4, [Math.abs(lon), 0, 0]),
    );
  }
  if (magneticHeadingDeg !== undefined)
    gpsEntries.push(createTextEntry(16, 'M'), createRationalEntry(17, [magneticHeadingDeg]));

  const bytes = new Uint8Array(FILE_SIZE_BYTES);
  bytes.set([0x49, 0x49, 42, 0, ROOT_OFFSET_BYTES]);
  bytes.set(encodeDirectory(rootEntries, ROOT_OFFSET_BYTES), ROOT_OFFSET_BYTES);
  bytes.set(encodeDirectory(exifEntries, EXIF_OFFSET_BYTES), EXIF_OFFSET_BYTES);
  bytes.set(encodeDirectory(gpsEntries, GPS_OFFSET_BYTES), GPS_OFFSET_BYTES);
  return bytes;
}
