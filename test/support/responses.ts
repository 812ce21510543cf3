const USER_ID = '00000000-0000-4000-8000-000000000001';

export function createSessionResponse() {
  return Response.json({ token: 'token', userId: USER_ID });
}

export function createSyncResponse(overrides = {}) {
  return Response.json({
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
