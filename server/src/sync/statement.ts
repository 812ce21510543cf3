import type { ColumnType, TableKind } from '@tracker/core/sync/columns';
import { TABLES } from '@tracker/core/sync/columns';
import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../database/connection.ts';

interface Statement {
  name: string;
  text: string;
}

export type StatementRunner = <Row extends object>(
  statement: Statement,
  values: unknown[],
) => Promise<Row[]>;

export const SQL_TYPES: Record<ColumnType, string> = {
  text: 'text',
  integer: 'bigint',
  real: 'double precision',
  boolean: 'boolean',
  json: 'jsonb',
};

/** Runs named prepared statements, which Kysely cannot; planning costs more than running them. */
export function createPoolRunner(pool: Pool): StatementRunner {
  return async <Row extends object>(statement: Statement, values: unknown[]) =>
    (await pool.query<Row>({ ...statement, values })).rows;
}

export function createTransactionRunner(transaction: Database): StatementRunner {
  return async <Row extends object>({ text }: Statement, values: unknown[]) =>
    (await transaction.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** Builds a statement once for each combination of tables that requests touch. */
export function defineStatement<Kind extends TableKind>(
  namePrefix: string,
  buildText: (kinds: readonly Kind[]) => string,
): (kinds: readonly Kind[]) => Statement {
  const statements = new Map<string, Statement>();
  return (kinds) => {
    const key = kinds.join();
    let statement = statements.get(key);
    if (!statement) {
      statement = { name: `${namePrefix}-${statements.size}`, text: buildText(kinds) };
      statements.set(key, statement);
    }
    return statement;
  };
}

/** The columns of `kind`, aliased to their wire names. */
export function buildSelectList(kind: TableKind): string {
  return TABLES[kind].columns.map(({ name, field }) => `${name} as "${field}"`).join(', ');
}
