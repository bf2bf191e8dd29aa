import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database/database';
import type { ForecastCacheRow } from '../database/tables';

/** A database failure is logged and treated as a miss, so that forecasts outlast an outage. */
export type ForecastRepository = {
  findRow: (cellId: string) => Promise<ForecastCacheRow | undefined>;
  saveRow: (row: ForecastCacheRow) => Promise<void>;
};

export function createForecastRepository(
  database: Database,
  log: FastifyBaseLogger,
): ForecastRepository {
  function logFailure(error: unknown): undefined {
    log.error({ err: error }, 'A query on forecast_cache failed');
  }

  return {
    findRow: (cellId) =>
      database
        .selectFrom('forecast_cache')
        .selectAll()
        .where('cell_id', '=', cellId)
        .executeTakeFirst()
        .catch(logFailure),
    async saveRow(row) {
      await database
        .insertInto('forecast_cache')
        .values(row)
        .onConflict((conflict) => conflict.column('cell_id').doUpdateSet(row))
        .execute()
        .catch(logFailure);
    },
  };
}
