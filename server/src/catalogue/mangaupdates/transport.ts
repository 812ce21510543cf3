import { setTimeout } from 'node:timers/promises';
import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { readLimitedBody } from '../read-limited-body.ts';

const REQUEST_CONCURRENCY = 8;
const REQUEST_TIMEOUT_MS = 20_000;
const MAX_RESPONSE_BYTES = 4 * 1024 * 1024;
const RETRY_COUNT = 4;
const MIN_BACKOFF_MS = 5;
const MAX_RETRY_AFTER_MS = 15 * 60_000;
const REQUEST_HEADERS = { accept: 'application/json', 'user-agent': 'WebtoonReadingTracker/1.0' };

export interface TransportOptions {
  baseUrl: string;
  /** Minimum time between the starts of two requests, retries included. */
  requestIntervalMs: number;
  timeoutMs?: number;
}

export class ResponseStatusError extends Error {
  readonly status: number;
  readonly retryAfterMs: number;

  constructor(path: string, { status, headers }: Response) {
    super(`MangaUpdates answered ${status} to ${path}`);
    this.status = status;
    // Retry-After is a number of seconds or a date.
    const retryAfter = headers.get('retry-after') ?? '';
    const delayMs = Number(retryAfter) * 1000 || Date.parse(retryAfter) - Date.now() || 0;
    this.retryAfterMs = Math.min(delayMs, MAX_RETRY_AFTER_MS);
  }
}

function isTemporaryError(error: Error): boolean {
  return !(error instanceof ResponseStatusError) || error.status === 429 || error.status >= 500;
}

/** Returns a function that sends spaced JSON requests and retries them with backoff. */
export function createTransport(options: TransportOptions) {
  const { baseUrl, requestIntervalMs, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const queue = new PQueue({
    concurrency: REQUEST_CONCURRENCY,
    ...(requestIntervalMs > 0 && { interval: requestIntervalMs, intervalCap: 1, strict: true }),
  });

  async function fetchJson(path: string, signal: AbortSignal, body?: object): Promise<unknown> {
    const response = await fetch(baseUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { ...REQUEST_HEADERS, ...(body && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
      signal: AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]),
    });
    const responseBody = await readLimitedBody(response, MAX_RESPONSE_BYTES);
    if (!response.ok) throw new ResponseStatusError(path, response);
    return JSON.parse(responseBody.toString());
  }

  /** Retry-After applies to every request, not only to the one that received it. */
  async function waitForRetryAfter(error: Error, signal: AbortSignal): Promise<void> {
    if (!(error instanceof ResponseStatusError) || error.retryAfterMs <= 0) return;
    queue.pause();
    await setTimeout(error.retryAfterMs, null, { signal }).finally(() => queue.start());
  }

  return function requestJson(path: string, signal: AbortSignal, body?: object) {
    return pRetry(() => queue.add(() => fetchJson(path, signal, body), { signal }), {
      retries: RETRY_COUNT,
      minTimeout: Math.max(2 * requestIntervalMs, MIN_BACKOFF_MS),
      randomize: true,
      signal,
      onFailedAttempt: ({ error }) => waitForRetryAfter(error, signal),
      shouldRetry: ({ error }) => isTemporaryError(error),
    });
  };
}
