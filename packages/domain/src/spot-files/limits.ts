export const MAX_FILE_SIZE_MB = 25;
/** Applies to a file, and again to the documents of a KMZ archive once unzipped. */
export const MAX_FILE_BYTE_COUNT = MAX_FILE_SIZE_MB * 1024 * 1024;
/** Includes skipped points. */
export const MAX_POINT_COUNT = 20_000;
