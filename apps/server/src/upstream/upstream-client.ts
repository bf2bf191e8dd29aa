import { setTimeout as sleep } from 'node:timers/promises';
import { clampValue } from '@golden-hour/domain/geo';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@golden-hour/domain/time';
import type { z } from 'zod';
import { createThrottle } from './throttle';
import { UpstreamError } from './upstream-error';

// Together they stay well below the app's timeout of 8 s.
const MAX_QUEUE_DELAY_MS = 2000;
const DEFAULT_TIMEOUT_MS = 3000;

const DEFAULT_REQUESTS_PER_SECOND = 5;
const MIN_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = HOUR_MS;

export type UpstreamOptions = {
  baseUrl: string;
  userAgent: string;
  requestsPerSecond?: number;
  timeoutMs?: number;
};

export type UpstreamResponse = { statusCode: number; headers: Headers; body: Buffer };

export type UpstreamClient = {
  /** Resolves for a status below 400, and otherwise rejects with an `UpstreamError`. */
  fetchPath: (path: string, headers?: Record<string, string>) => Promise<UpstreamResponse>;
  /** Throws an `UpstreamError` when the body is not JSON that matches `schema`. */
  parseJsonBody: <Data>(response: UpstreamResponse, schema: z.ZodType<Data>) => Data;
};

/** `Retry-After` is a number of seconds or a date. */
function getBackoffMs(headers: Headers): number {
  const retryAfter = headers.get('retry-after') ?? '';
  const requestedMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * SECOND_MS
    : Date.parse(retryAfter) - Date.now();
  return clampValue(requestedMs || 0, MIN_BACKOFF_MS, MAX_BACKOFF_MS);
}

/** An HTTP client that identifies the application, limits its rate, and pauses after a 429. */
export function createUpstreamClient(
  providerName: string,
  {
    baseUrl,
    userAgent,
    requestsPerSecond = DEFAULT_REQUESTS_PER_SECOND,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  }: UpstreamOptions,
): UpstreamClient {
  const reserveSlot = createThrottle(requestsPerSecond, MAX_QUEUE_DELAY_MS);
  let backoffUntilMs = 0;

  async function waitForSlot(): Promise<void> {
    const delayMs = reserveSlot(performance.now());
    if (delayMs === null) throw new UpstreamError(`The request queue for ${providerName} is full`);
    if (delayMs > 0) await sleep(delayMs);
    // Checked after the delay, so that a 429 also stops the requests that are already queued.
    if (Date.now() < backoffUntilMs)
      throw new UpstreamError(`Requests to ${providerName} are paused after status 429`);
  }

  async function sendRequest(path: string, headers = {}): Promise<UpstreamResponse> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const url = baseUrl.replace(/\/$/, '') + path;
      const response = await fetch(url, {
        headers: { ...headers, 'user-agent': userAgent },
        signal,
      });
      const body = Buffer.from(await response.arrayBuffer());
      return { statusCode: response.status, headers: response.headers, body };
    } catch (error) {
      const message = signal.aborted
        ? `${providerName} did not answer within ${timeoutMs} ms`
        : `The connection to ${providerName} failed`;
      throw new UpstreamError(message, { cause: error });
    }
  }

  return {
    async fetchPath(path, headers) {
      await waitForSlot();
      const response = await sendRequest(path, headers);
      const { statusCode } = response;
      if (statusCode === 429) backoffUntilMs = Date.now() + getBackoffMs(response.headers);
      if (statusCode >= 400)
        throw new UpstreamError(`${providerName} returned status ${statusCode}`);
      return response;
    },
    parseJsonBody({ body }, schema) {
      try {
        return schema.parse(JSON.parse(body.toString()));
      } catch (error) {
        throw new UpstreamError(`${providerName} returned an invalid body`, { cause: error });
      }
    },
  };
}
