/**
 * - `unreachable`: no connection, or no complete response within the timeout.
 * - `busy`: status 429 or 503.
 * - `failed`: another error status, or an invalid body.
 */
export type ApiFailure = 'unreachable' | 'busy' | 'failed';

/** The outcome of a request to the app's server. A promise of it never rejects. */
export type ApiResult<Data> = { status: 'ok'; data: Data } | { status: ApiFailure };
