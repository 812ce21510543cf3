import { getResponse, http, HttpResponse } from 'msw';

export const SERVER_URL = 'http://localhost:3000';
const USER_ID = '00000000-0000-4000-8000-000000000001';

export function createSyncResponse(overrides = {}) {
  return HttpResponse.json({
    cursor: { userId: USER_ID, epoch: 'epoch', version: 0 },
    reset: false,
    hasMore: false,
    changes: {},
    refused: [],
    plan: 'free',
    proExpiresAt: null,
    serverTime: Date.now(),
    ...overrides,
  });
}

const DEFAULT_HANDLERS = [
  http.post(`${SERVER_URL}/v1/sessions`, () =>
    HttpResponse.json({ token: 'token', userId: USER_ID }),
  ),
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
