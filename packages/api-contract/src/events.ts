import { z } from 'zod';
import { randomIdSchema } from './random-id';

export const MAX_EVENT_BATCH_SIZE = 50;

/** Strict, and without free text, so that an event cannot carry a location. */
export const analyticsEventSchema = z.strictObject({
  /** The server ignores an id that it has already stored. */
  id: randomIdSchema,
  name: z.enum(['trial_started', 'paywall_shown', 'purchase_done']),
  occurredAt: z.iso.datetime().refine((time) => Date.parse(time) >= 0, 'must be in 1970 or later'),
});
export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;

export const eventBatchSchema = z.strictObject({
  installId: randomIdSchema,
  events: z.array(analyticsEventSchema).min(1).max(MAX_EVENT_BATCH_SIZE),
});
export type EventBatch = z.infer<typeof eventBatchSchema>;

/** `storedCount` leaves out the events that the server already had. */
export const eventReceiptSchema = z.object({ storedCount: z.int() });
export type EventReceipt = z.infer<typeof eventReceiptSchema>;
