import type { GeoLocation } from '@golden-hour/domain/geo';

export type PositionFailure = 'denied' | 'disabled' | 'unavailable';

export type PositionResult =
  { status: 'found'; location: GeoLocation } | { status: PositionFailure };

export type Geolocation = {
  /** Asks for permission when necessary. Without a fix in 10 s, the status is `unavailable`. */
  requestPosition: () => Promise<PositionResult>;
  /** Like `requestPosition`, but never shows a prompt. */
  getPositionIfPermitted: () => Promise<PositionResult>;
};
