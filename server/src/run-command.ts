import pg from 'pg';
import { CommandError } from './command-error.ts';
import { isDatabaseUnavailable } from './database/errors.ts';

function describeFailure(error: unknown): unknown {
  if (error instanceof CommandError) return error.message;
  if (isDatabaseUnavailable(error)) {
    return 'PostgreSQL does not answer at DATABASE_URL. Start it, or correct the setting.';
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at DATABASE_URL answered: ${error.message} (SQLSTATE ${error.code})`;
  }
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') {
    return 'PORT is already in use. Stop the process that uses it, or set another PORT.';
  }
  if (syscall === 'listen') return `The server cannot listen on HOST and PORT (${code}).`;
  return error;
}

/** Runs an entry point, and reports an operator's mistake without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
