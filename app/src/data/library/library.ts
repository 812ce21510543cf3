import { createChangeSet } from '@tracker/core/library/create-change-set';
import type { LibraryAction } from '@tracker/core/library/edit';
import { invertEdit } from '@tracker/core/library/invert-edit';
import { findExceededLimit, type PlanLimit } from '@tracker/core/library/plan-limits';
import type { LibraryState } from '@tracker/core/library/state';
import { getPlan, type Plan } from '@tracker/core/plan';
import { countRows, ROW_KINDS, type ChangeSet } from '@tracker/core/sync/change-set';
import { createStore } from 'zustand/vanilla';
import type { DeviceServices } from '../../platform/device-services.ts';
import type { SqlDatabase } from '../../platform/sql-database.ts';
import { runTransaction } from '../sqlite/connection.ts';
import { recordRestoredStamps } from './clock-correction.ts';
import { computeMerge, writeMerge, type LibraryStorage } from './storage.ts';
import { readAllRows } from './tables.ts';

export type ActionResult =
  | { outcome: 'committed'; undo: () => Promise<ActionResult> }
  | { outcome: 'blocked'; limit: PlanLimit };

export type Library = ReturnType<typeof createLibrary>;

export function createLibrary(
  storage: LibraryStorage,
  device: Pick<DeviceServices, 'getTime' | 'createId'>,
  onCommit: () => void,
) {
  const { database, enqueueTask, stateStore, checkpointStore } = storage;
  const lastActionStore = createStore<{ before: LibraryState; after: LibraryState } | null>(
    () => null,
  );

  function getCorrectedTime(): number {
    return device.getTime() + (checkpointStore.getState().clockOffset ?? 0);
  }

  function getCurrentPlan(): Plan {
    return getPlan(checkpointStore.getState().proExpiresAt, getCorrectedTime());
  }

  async function commitAction(action: LibraryAction, plan: Plan): Promise<ActionResult> {
    const before = stateStore.getState();
    const context = { now: getCorrectedTime(), createId: device.createId };
    const edit = action(before, context);
    const merge = await computeMerge(database, before, createChangeSet(before, edit, context));
    const after = merge.state;

    const limit = findExceededLimit(before, after, merge.changes, plan);
    if (limit) return { outcome: 'blocked', limit };

    if (countRows(merge.changes) > 0) {
      await runTransaction(database, () => writeMerge(database, merge));
      stateStore.setState(after, true);
      lastActionStore.setState({ before, after }, true);
      onCommit();
    }
    const inverse: LibraryAction = (current) => invertEdit(edit, { before, after, current });
    // Undo returns to a state that the reader already had, so the free limits do not apply.
    return { outcome: 'committed', undo: () => enqueueTask(() => commitAction(inverse, 'pro')) };
  }

  async function commitBackup(backup: ChangeSet): Promise<void> {
    const merge = await computeMerge(database, stateStore.getState(), backup);
    await runTransaction(database, async () => {
      await writeMerge(database, merge);
      if (checkpointStore.getState().clockOffset === null) {
        await recordRestoredStamps(database, backup);
      }
    });
    stateStore.setState(merge.state, true);
    onCommit();
  }

  return {
    stateStore,
    checkpointStore,
    /** The latest action committed on this device; a sync or a restore does not change it. */
    lastActionStore,
    getState: stateStore.getState,
    getTime: getCorrectedTime,
    getPlan: getCurrentPlan,

    /** Commits `action` in one transaction. Rejects, with nothing changed, if the write fails. */
    runAction: (action: LibraryAction) => enqueueTask(() => commitAction(action, getCurrentPlan())),

    /** Merges already stamped rows as a sync does, whatever the plan. */
    restoreBackup: (backup: ChangeSet) => enqueueTask(() => commitBackup(backup)),

    /** Every record and event, removal markers included. */
    exportRows: () => enqueueTask(() => readAllRows(database, ROW_KINDS)),

    /** For queries over chapter events, which are not kept in memory. */
    runQuery: <Result>(query: (database: SqlDatabase) => Promise<Result>) =>
      enqueueTask(() => query(database)),
  };
}
