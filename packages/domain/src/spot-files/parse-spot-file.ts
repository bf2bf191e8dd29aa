import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';
import { createDocumentReader, type OtherContent } from './document-reader';
import { MAX_FILE_BYTE_COUNT, MAX_POINT_COUNT } from './limits';
import type { RawPoint } from './point-fields';
import { reportProgress, type ProgressOptions } from './progress';
import { SpotFileError } from './spot-file-error';
import { isZipArchive, unzipDocuments } from './unzip-documents';
import { truncateName, validatePoint, type ImportedSpot, type SkipReason } from './validate-point';

/** `name` is empty for an unnamed point. */
export type SkippedPoint = { name: string; reason: SkipReason };

export type SpotFile = {
  spots: ImportedSpot[];
  skippedPoints: SkippedPoint[];
  skippedCount: number;
  /** Spots whose elevation or facing direction was unusable, and is left out. */
  incompleteCount: number;
  otherContent: Set<OtherContent>;
};

// One chunk takes about a frame to parse, or to count, without a JIT.
const PARSE_CHUNK_BYTE_COUNT = 16_384;
const COUNT_CHUNK_BYTE_COUNT = 131_072;
const POINT_CLOSING_TAG = /<\/(?:wpt|placemark)>/gi;

function* decodeChunks(
  bytes: Uint8Array,
  chunkByteCount: number,
): Generator<{ text: string; byteCount: number }> {
  try {
    const decoder = new TextDecoder(sniffEncoding(bytes, { xml: true }), { fatal: true });
    for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
      const chunk = bytes.subarray(offset, offset + chunkByteCount);
      yield { text: decoder.decode(chunk, { stream: true }), byteCount: chunk.length };
    }
  } catch (cause) {
    throw new SpotFileError('invalidEncoding', { cause });
  }
}

/** Counts closing tags, which refuses an oversized file long before parsing reaches the limit. */
async function verifyPointCount(documents: Uint8Array[], options: ProgressOptions): Promise<void> {
  let pointCount = 0;
  for (const document of documents) {
    for (const { text } of decodeChunks(document, COUNT_CHUNK_BYTE_COUNT)) {
      pointCount += text.match(POINT_CLOSING_TAG)?.length ?? 0;
      if (pointCount > MAX_POINT_COUNT) throw new SpotFileError('tooManyPoints');
      await reportProgress(0, options);
    }
  }
}

function addPoint(file: SpotFile, point: RawPoint): void {
  const pointCount = file.spots.length + file.skippedCount;
  if (pointCount === MAX_POINT_COUNT) throw new SpotFileError('tooManyPoints');
  const result = validatePoint(point);
  if (result.kind === 'skipped') {
    file.skippedPoints.push({ name: truncateName(point.name), reason: result.reason });
    file.skippedCount += 1;
    return;
  }

  file.spots.push(result.spot);
  if (result.isIncomplete) file.incompleteCount += 1;
}

/**
 * Reads the points of a GPX, KML or KMZ file, whose format it detects from the content. Rejects
 * with a `SpotFileError` when the file as a whole is unusable.
 */
export async function parseSpotFile(
  bytes: Uint8Array,
  options: ProgressOptions = {},
): Promise<SpotFile> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) throw new SpotFileError('tooLarge');
  const documents = isZipArchive(bytes)
    ? await unzipDocuments(bytes, () => reportProgress(0, options))
    : [bytes];
  await verifyPointCount(documents, options);
  const totalByteCount = documents.reduce((sum, { length }) => sum + length, 0);
  let readByteCount = 0;
  const file: SpotFile = {
    spots: [],
    skippedPoints: [],
    skippedCount: 0,
    incompleteCount: 0,
    otherContent: new Set(),
  };

  for (const document of documents) {
    const reader = createDocumentReader({
      onPoint: (point) => addPoint(file, point),
      onOtherContent: (content) => file.otherContent.add(content),
    });
    for (const { text, byteCount } of decodeChunks(document, PARSE_CHUNK_BYTE_COUNT)) {
      reader.writeText(text);
      readByteCount += byteCount;
      await reportProgress(readByteCount / totalByteCount, options);
    }
    reader.verifyEnd();
  }
  return file;
}
