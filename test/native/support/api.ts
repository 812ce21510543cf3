import { getResponse, http } from 'msw';
import { createSessionResponse, createSyncResponse } from '../../support/responses.ts';

export const SERVER_URL = 'http://localhost:3000';

const DEFAULT_HANDLERS = [
  http.post(`${SERVER_URL}/v1/sessions`, () => createSessionResponse()),
  http.post(`${SERVER_URL}/v1/sync`, () => createSyncResponse()),
];

/** Sessions and sync succeed; a request that `handlers` do not answer fails as if offline. */
export function createMockFetch(handlers) {
  return async (url, init) => {
    const response = await getResponse([...handlers, ...DEFAULT_HANDLERS], new Request(url, init));
    if (!response) throw new TypeError('Network request failed');
    return response;
  };
}
