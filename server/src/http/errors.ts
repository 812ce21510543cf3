import type { ErrorResponse } from '@tracker/core/api/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable, isTransactionConflict } from '../database/errors.ts';

const MAX_MESSAGE_LENGTH = 1_000;

export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** Maps any error to one that is safe to show, and logs the unexpected ones. */
export function classifyError(error: unknown, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode < 500) {
    return new HttpError(statusCode, 'invalid_request', message.slice(0, MAX_MESSAGE_LENGTH));
  }
  request.log.error({ err: error }, 'Request failed');
  if (isTransactionConflict(error)) {
    return new HttpError(
      503,
      'unavailable',
      'A concurrent request uses the same rows; retry later',
    );
  }
  return isDatabaseUnavailable(error)
    ? new HttpError(503, 'unavailable', 'The database is unavailable; retry later')
    : new HttpError(500, 'internal_error', 'Internal server error');
}

export function sendJsonError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message } = classifyError(error, request);
  return reply.code(statusCode).send({ error: { code, message } } satisfies ErrorResponse);
}
