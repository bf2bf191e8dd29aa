import { createHash } from 'node:crypto';
import { DEFAULT_TREATMENTS, treatmentsSchema, type Treatments } from '@golden-hour/api-contract';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import type { Database } from '../database/database';

/** Maps `installId` uniformly to [0, 1). */
function hashToFraction(installId: string): number {
  return createHash('sha256').update(installId).digest().readUInt32BE() / 2 ** 32;
}

/** Divides [0, 1) among `rows` by allocation, and returns the row that holds the id's hash. */
export function selectAllocatedRow<Row extends { allocation: number }>(
  rows: Row[],
  installId: string,
): Row | undefined {
  const totalAllocation = rows.reduce((sum, { allocation }) => sum + allocation, 0);
  let offset = hashToFraction(installId) * totalAllocation;
  for (const row of rows) {
    if (offset < row.allocation) return row;
    offset -= row.allocation;
  }
  return undefined;
}

/** Returns the defaults when no row has an allocation, or when the assigned row is invalid. */
export async function assignTreatments(
  database: Database,
  installId: string,
  log: FastifyBaseLogger,
): Promise<Treatments> {
  const rows = await database
    .selectFrom('treatments')
    .select([
      'name',
      'allocation',
      'verdict_weights as verdictWeights',
      'paywall_copy as paywallCopy',
    ])
    .orderBy('name')
    .execute();
  const row = selectAllocatedRow(rows, installId);
  if (!row) return DEFAULT_TREATMENTS;

  const result = treatmentsSchema.safeParse(row);
  if (result.success) return result.data;
  log.error(`Treatment "${row.name}" is invalid: ${z.prettifyError(result.error)}`);
  return DEFAULT_TREATMENTS;
}
