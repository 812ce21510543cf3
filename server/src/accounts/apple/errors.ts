import { APPLE_UNAVAILABLE, INVALID_APPLE_TOKEN } from '@tracker/core/api/account';
import { HttpError } from '../../http/errors.ts';

/** Not a 401, which would make the app renew its session and send the same token again. */
export function createInvalidTokenError(reason: string): HttpError {
  return new HttpError(403, INVALID_APPLE_TOKEN, `The Apple token was refused: ${reason}`);
}

export function createUnavailableError(reason: string): HttpError {
  return new HttpError(503, APPLE_UNAVAILABLE, `The request to Apple failed: ${reason}`);
}

export function createDisabledError(): HttpError {
  return new HttpError(409, 'apple_sign_in_disabled', 'Sign in with Apple is off on this server');
}
