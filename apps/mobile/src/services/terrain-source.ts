import type { TerrainHorizon } from '@golden-hour/api-contract';
import type { GeoLocation } from '@golden-hour/domain/geo';
import type { ApiResult } from './api-result';

export type TerrainSource = {
  /** `elevationM` matters only below sea level, where terrain data cannot tell land from sea. */
  fetchHorizon: (
    location: GeoLocation,
    elevationM: number | null,
  ) => Promise<ApiResult<TerrainHorizon>>;
};
