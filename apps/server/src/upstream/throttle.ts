import { SECOND_MS } from '@golden-hour/domain/time';

/** Returns the delay before the next request may start, or null when it would be too long. */
type ReserveSlot = (nowMs: number) => number | null;

/** Spaces requests evenly. A request that would wait over `maxDelayMs` takes no slot. */
export function createThrottle(requestsPerSecond: number, maxDelayMs: number): ReserveSlot {
  let nextSlotMs = 0;
  return (nowMs) => {
    const delayMs = Math.max(0, nextSlotMs - nowMs);
    if (delayMs > maxDelayMs) return null;
    nextSlotMs = nowMs + delayMs + SECOND_MS / requestsPerSecond;
    return delayMs;
  };
}
