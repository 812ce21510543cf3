import { ROW_KINDS, type ChangeSet, type RowKind } from '@tracker/core/sync/change-set';
import { TABLES } from '@tracker/core/sync/columns';
import { buildSelectList, type StatementRunner } from './statement.ts';

function buildRangeQuery(kind: RowKind): string {
  return `(
    select json_agg(changed) from (
      select ${buildSelectList(kind)} from ${TABLES[kind].name}
      where user_id = $1 and version > 0 and version > $2 and version <= $3
      order by version
    ) as changed
  ) as "${kind}"`;
}

const STATEMENT = {
  name: 'sync-pull',
  text: `select ${ROW_KINDS.map(buildRangeQuery).join(', ')}`,
};

/** Reads the rows whose version is in (`afterVersion`, `lastVersion`]. */
export async function readChanges(
  runStatement: StatementRunner,
  userId: string,
  afterVersion: number,
  lastVersion: number,
): Promise<ChangeSet> {
  const [rowsByKind = {}] = await runStatement(STATEMENT, [userId, afterVersion, lastVersion]);
  return Object.fromEntries(Object.entries(rowsByKind).filter(([, rows]) => rows !== null));
}
