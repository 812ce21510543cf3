import { errorResponseSchema } from '@tracker/core/api/error';
import type { z } from 'zod';
import type { DeviceServices } from '../../platform/device-services.ts';
import { ApiError, NetworkError } from './errors.ts';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest<Result> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | null | undefined>;
  body?: unknown;
  /** An empty response body is parsed as null. */
  schema: z.ZodType<Result>;
  timeoutMs?: number;
}

export type HttpDependencies = Pick<DeviceServices, 'fetch'> & { serverUrl: string };

function buildQueryString(query: ApiRequest<unknown>['query'] = {}): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== null && value !== undefined) parameters.set(name, String(value));
  }
  const queryString = parameters.toString();
  return queryString && `?${queryString}`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text || 'null');
  } catch {
    return undefined;
  }
}

async function fetchBody(
  { fetch, serverUrl }: HttpDependencies,
  { method = 'GET', path, query, body, timeoutMs = DEFAULT_TIMEOUT_MS }: ApiRequest<unknown>,
  token?: string,
) {
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (body !== undefined) headers['content-type'] = 'application/json';

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(serverUrl + path + buildQueryString(query), {
      method,
      headers,
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return { response, json: parseJson(await response.text()) };
  } catch (cause) {
    throw new NetworkError(`${method} ${path} received no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

export async function sendHttpRequest<Result>(
  dependencies: HttpDependencies,
  request: ApiRequest<Result>,
  token?: string,
): Promise<Result> {
  const { response, json } = await fetchBody(dependencies, request, token);
  if (!response.ok) {
    const error = errorResponseSchema.safeParse(json).data?.error;
    const message = error?.message ?? `${request.path} answered ${response.status}`;
    throw new ApiError(response.status, error?.code ?? 'unknown', message);
  }
  if (json === undefined) throw new NetworkError(`${request.path} did not answer with JSON`);
  const result = request.schema.safeParse(json);
  if (result.success) return result.data;
  // On Android, expo/fetch resolves an interrupted body with the bytes received, possibly none.
  if (json === null) throw new NetworkError(`${request.path} answered with an empty body`);
  throw new ApiError(response.status, 'invalid_response', result.error.message);
}
