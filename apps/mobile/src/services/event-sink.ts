import type { EventBatch, EventReceipt } from '@golden-hour/api-contract';
import type { ApiResult } from './api-result';

export type EventSink = {
  /** Idempotent, so a batch can be sent again when its response was lost. */
  sendEvents: (batch: EventBatch) => Promise<ApiResult<EventReceipt>>;
};
