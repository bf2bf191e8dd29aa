/**
 * A provider gave no usable response. The route answers 503 with this message and logs it, so it
 * must hold no part of the request or of the response body.
 */
export class UpstreamError extends Error {
  override name = 'UpstreamError';
}
