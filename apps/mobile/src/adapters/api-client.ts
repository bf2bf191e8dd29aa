import type { z } from 'zod';
import type { ApiResult } from '../services/api-result';

const DEFAULT_TIMEOUT_MS = 8000;
const BUSY_STATUS_CODES = [429, 503];

type ApiRequest = Pick<RequestInit, 'method' | 'headers' | 'body'> & {
  path: string;
  query?: Record<string, string>;
};

export type ApiResponse = { statusCode: number; headers: Headers; bodyText: string };

export type ApiClient = {
  /** `parseResponse` receives a response with a status below 400, and throws if it is invalid. */
  sendRequest: <Data>(
    request: ApiRequest,
    parseResponse: (response: ApiResponse) => Data,
  ) => Promise<ApiResult<Data>>;
};

export function createJsonParser<Data>(schema: z.ZodType<Data>): (response: ApiResponse) => Data {
  return ({ bodyText }) => schema.parse(JSON.parse(bodyText));
}

export function createApiClient(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): ApiClient {
  async function fetchResponse({ path, query, ...init }: ApiRequest): Promise<ApiResponse> {
    const url = new URL(baseUrl.replace(/\/$/, '') + path);
    url.search = new URLSearchParams(query).toString();
    const response = await fetch(url.toString(), {
      ...init,
      // A load balancer's cookie would link the requests with a location to those with an id.
      credentials: 'omit',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const bodyText = await response.text();
    return { statusCode: response.status, headers: response.headers, bodyText };
  }

  return {
    async sendRequest(request, parseResponse) {
      const response = await fetchResponse(request).catch(() => null);
      if (!response) return { status: 'unreachable' };
      if (BUSY_STATUS_CODES.includes(response.statusCode)) return { status: 'busy' };
      if (response.statusCode >= 400) return { status: 'failed' };
      try {
        return { status: 'ok', data: parseResponse(response) };
      } catch {
        return { status: 'failed' };
      }
    },
  };
}
