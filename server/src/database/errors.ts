import pg from 'pg';

const SOCKET_ERROR_CODES = new Set(['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ENOTFOUND']);
// SQLSTATE: connection exception, too many connections, server shutting down or starting.
const UNAVAILABLE_SQL_STATE = /^(08...|53300|57P0[123])$/;
// SQLSTATE: lock timeout, deadlock, and a foreign key whose row was deleted during the request.
const CONFLICT_SQL_STATES = new Set(['55P03', '40P01', '23503']);
// node-postgres reports these without a code.
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.has(code) ||
    UNAVAILABLE_SQL_STATE.test(code) ||
    UNAVAILABLE_MESSAGE.test(error.message)
  );
}

export function isTransactionConflict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && CONFLICT_SQL_STATES.has(error.code ?? '');
}
