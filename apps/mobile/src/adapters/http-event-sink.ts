import { eventReceiptSchema } from '@golden-hour/api-contract';
import type { EventSink } from '../services/event-sink';
import { createJsonParser, type ApiClient } from './api-client';

export function createHttpEventSink(apiClient: ApiClient): EventSink {
  return {
    sendEvents: (batch) =>
      apiClient.sendRequest(
        {
          path: '/api/events',
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(batch),
        },
        createJsonParser(eventReceiptSchema),
      ),
  };
}
