import type { AnalyticsEvent, GeocodeResponse } from '@golden-hour/api-contract';
import type { Generated, JSONColumnType } from 'kysely';

export type ForecastCacheRow = {
  /** "lat,lon" on the 0.01° grid. */
  cell_id: string;
  /** The response body, so that a hit needs no validation, serialisation or compression. */
  body_gzip: Buffer;
  /** The provider's header, unchanged. */
  last_modified: string;
  expires_at: Date;
};

export type Tables = {
  forecast_cache: ForecastCacheRow;
  geocode_cache: {
    /** SHA-256 of the normalised search text. */
    query_hash: string;
    response: JSONColumnType<GeocodeResponse>;
    expires_at: Date;
  };
  terrain_tiles: {
    /** "z/x/y" */
    tile_id: string;
    /** 32-bit floats, because zlib restores them off the main thread, and a PNG decoder cannot. */
    elevations_gzip: Buffer;
    fetched_at: Generated<Date>;
  };
  treatments: {
    name: string;
    /** The row's share of installations is its allocation divided by the sum of all. */
    allocation: number;
    /** Written by an operator, so it is validated when read. */
    verdict_weights: Generated<unknown>;
    paywall_copy: Generated<unknown>;
  };
  events: {
    id: string;
    install_id: string;
    name: AnalyticsEvent['name'];
    treatment_name: string;
    occurred_at: Date;
    received_at: Generated<Date>;
  };
};
