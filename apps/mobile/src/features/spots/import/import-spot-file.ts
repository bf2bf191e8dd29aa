import {
  MAX_FILE_BYTE_COUNT,
  parseSpotFile,
  SpotFileError,
  type SpotFile,
  type SpotFileFailure,
} from '@golden-hour/domain/spot-files';
import type { Store } from 'tinybase';
import type { Services } from '../../../services/services';
import { importSpots } from '../../../store/import-spots';
import type { Spot } from '../../../store/schema';

export type ImportSuccess = { status: 'imported'; file: SpotFile; addedSpots: Spot[] };
export type ImportFailure =
  { status: 'rejected'; failure: SpotFileFailure } | { status: 'unreadable'; cause: string };

type ImportOptions = { signal: AbortSignal; onProgress: (fraction: number) => Promise<void> };

/** The share of the progress bar for parsing. Saving takes the rest. */
const PARSE_SHARE = 0.6;

/** Never rejects. Nothing is saved unless the status is `imported`. */
export async function importSpotFile(
  store: Store,
  { files, clock }: Pick<Services, 'files' | 'clock'>,
  uri: string,
  { signal, onProgress }: ImportOptions,
): Promise<ImportSuccess | ImportFailure> {
  try {
    if ((await files.getByteCount(uri)) > MAX_FILE_BYTE_COUNT) {
      return { status: 'rejected', failure: 'tooLarge' };
    }
    const file = await parseSpotFile(await files.readBytes(uri), {
      signal,
      onProgress: (fraction) => onProgress(fraction * PARSE_SHARE),
    });
    const addedSpots = await importSpots(store, file.spots, clock.getNowMs(), {
      signal,
      onProgress: (fraction) => onProgress(PARSE_SHARE + fraction * (1 - PARSE_SHARE)),
    });
    return { status: 'imported', file, addedSpots };
  } catch (error) {
    return error instanceof SpotFileError
      ? { status: 'rejected', failure: error.failure }
      : { status: 'unreadable', cause: String(error) };
  }
}
