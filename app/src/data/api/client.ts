import { ApiError } from './errors.ts';
import { sendHttpRequest, type ApiRequest, type HttpDependencies } from './http.ts';
import type { SessionManager } from './session.ts';

export interface ApiClient {
  /** Rejects with a NetworkError or an ApiError. */
  sendRequest: <Result>(request: ApiRequest<Result>) => Promise<Result>;
}

export function createApiClient(
  dependencies: HttpDependencies,
  session: SessionManager,
): ApiClient {
  return {
    async sendRequest(request) {
      const { token } = await session.getSession();
      try {
        return await sendHttpRequest(dependencies, request, token);
      } catch (error) {
        if (!(error instanceof ApiError && error.status === 401)) throw error;
        session.discardToken(token);
        const renewed = await session.getSession();
        return sendHttpRequest(dependencies, request, renewed.token);
      }
    },
  };
}
