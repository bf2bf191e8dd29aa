import {
  createNewSpotFilter,
  reportProgress,
  type ImportedSpot,
  type ProgressOptions,
} from '@golden-hour/domain/spot-files';
import { findTimeZone } from '@golden-hour/domain/time';
import type { Store } from 'tinybase';
import { spotsTable, type Spot } from './schema';
import { buildSpot } from './spots';

/** One batch takes about a frame to prepare without a JIT. */
const BATCH_SIZE = 150;

/**
 * Adds the spots that are not saved yet, and resolves to them. All are written in one final
 * transaction, so an aborted import adds nothing.
 */
export async function importSpots(
  store: Store,
  spots: readonly ImportedSpot[],
  nowMs: number,
  options: ProgressOptions,
): Promise<Spot[]> {
  const isNewSpot = createNewSpotFilter(spotsTable.getSnapshot(store).rows);
  const newSpots: Spot[] = [];
  const writes: ((store: Store) => void)[] = [];

  for (let offset = 0; offset < spots.length; offset += BATCH_SIZE) {
    for (const spot of spots.slice(offset, offset + BATCH_SIZE).filter(isNewSpot)) {
      const newSpot = buildSpot({ ...spot, timeZone: spot.timeZone ?? findTimeZone(spot) }, nowMs);
      newSpots.push(newSpot);
      writes.push(spotsTable.prepareRow(newSpot));
    }
    await reportProgress(offset / spots.length, options);
  }

  store.transaction(() => writes.forEach((writeRow) => writeRow(store)));
  return newSpots;
}
