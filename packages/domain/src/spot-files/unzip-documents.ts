import { Unzip, UnzipInflate, unzipSync, type UnzipFile } from 'fflate';
import { MAX_FILE_BYTE_COUNT } from './limits';
import { SpotFileError } from './spot-file-error';

/** KML compresses about twentyfold, so a small input chunk keeps each step short. */
const CHUNK_BYTE_COUNT = 4096;

/** The Finder adds a "._doc.kml" with binary metadata for each file that it zips. */
const DOCUMENT_PATH = /(^|\/)(?!\._)[^/]*\.(kml|gpx)$/i;

type Entry = { bytes: Uint8Array; writtenByteCount: number };

export function isZipArchive(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 2)) === 'PK';
}

function readArchive<Result>(runFflate: () => Result): Result {
  try {
    return runFflate();
  } catch (cause) {
    throw new SpotFileError('damagedArchive', { cause });
  }
}

/** Reads only the archive's directory, so that an oversized document is never inflated. */
function allocateEntries(archive: Uint8Array): Map<string, Entry> {
  const byteCounts = new Map<string, number>();
  readArchive(() =>
    unzipSync(archive, {
      filter({ name, originalSize }) {
        if (DOCUMENT_PATH.test(name)) byteCounts.set(name, originalSize);
        return false;
      },
    }),
  );
  const totalByteCount = [...byteCounts.values()].reduce((sum, count) => sum + count, 0);
  if (totalByteCount === 0) throw new SpotFileError('unknownFormat');
  if (totalByteCount > MAX_FILE_BYTE_COUNT) throw new SpotFileError('tooLarge');
  return new Map(
    [...byteCounts].map(([name, byteCount]) => [
      name,
      { bytes: new Uint8Array(byteCount), writtenByteCount: 0 },
    ]),
  );
}

function inflateEntry(file: UnzipFile, entry: Entry): void {
  file.ondata = (error, chunk) => {
    if (error) throw error;
    // Throws when the entry is longer than the directory declares.
    entry.bytes.set(chunk, entry.writtenByteCount);
    entry.writtenByteCount += chunk.length;
  };
  file.start();
}

/** Returns every document of a KMZ archive, and awaits `onChunk` between steps. */
export async function unzipDocuments(
  archive: Uint8Array,
  onChunk: () => Promise<void>,
): Promise<Uint8Array[]> {
  const entriesByName = allocateEntries(archive);
  const entries = [...entriesByName.values()];
  const unzip = new Unzip((file) => {
    const entry = entriesByName.get(file.name);
    if (entry) inflateEntry(file, entry);
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTE_COUNT) {
    readArchive(() => unzip.push(archive.subarray(offset, offset + CHUNK_BYTE_COUNT)));
    const isComplete = entries.every((entry) => entry.writtenByteCount === entry.bytes.length);
    if (isComplete) return entries.map(({ bytes }) => bytes);
    await onChunk();
  }
  throw new SpotFileError('damagedArchive');
}
