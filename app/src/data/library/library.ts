import { createChangeSetInBatches, invertEditInBatches } from '@tracker/core/library/batched-edit';
import type { LibraryAction } from '@tracker/core/library/edit';
import { findExceededLimit, type PlanLimit } from '@tracker/core/library/plan-limits';
import type { LibraryState } from '@tracker/core/library/state';
import { getPlan, type Plan } from '@tracker/core/plan';
import { ignoreProgress, scaleProgress, type ReportProgress } from '@tracker/core/progress';
import { countRows, ROW_KINDS, type ChangeSet } from '@tracker/core/sync/change-set';
import { createStore } from 'zustand/vanilla';
import type { DeviceServices } from '../../platform/device-services.ts';
import type { SqlDatabase } from '../../platform/sql-database.ts';
import { runTransaction } from '../sqlite/connection.ts';
import { recordRestoredStamps } from './clock-correction.ts';
import { computeActionMerge, computeMerge, writeMerge, type LibraryStorage } from './storage.ts';
import { readAllRows } from './tables.ts';

export type ActionResult =
  | { outcome: 'committed'; undo: (reportProgress?: ReportProgress) => Promise<ActionResult> }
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

  async function commitAction(
    action: LibraryAction,
    plan: Plan,
    reportProgress: ReportProgress,
  ): Promise<ActionResult> {
    const before = stateStore.getState();
    const context = { now: getCorrectedTime(), createId: device.createId };
    const edit = action(before, context);
    const changes = await createChangeSetInBatches(
      before,
      edit,
      context,
      scaleProgress(reportProgress, 0, 0.3),
    );
    const merge = await computeActionMerge(
      before,
      changes,
      scaleProgress(reportProgress, 0.3, 0.5),
    );
    const after = merge.state;

    const limit = findExceededLimit(before, after, merge.changes, plan);
    if (limit) return { outcome: 'blocked', limit };

    if (countRows(merge.changes) > 0) {
      await runTransaction(database, () =>
        writeMerge(database, merge, scaleProgress(reportProgress, 0.5, 1)),
      );
      stateStore.setState(after, true);
      lastActionStore.setState({ before, after }, true);
      onCommit();
    }
    const undo = (reportUndoProgress = ignoreProgress) =>
      enqueueTask(async () => {
        const history = { before, after, current: stateStore.getState() };
        const inverse = await invertEditInBatches(
          edit,
          history,
          scaleProgress(reportUndoProgress, 0, 0.2),
        );
        // Undo returns to a state that the reader already had, so the free limits do not apply.
        return commitAction(inverse, 'pro', scaleProgress(reportUndoProgress, 0.2, 1));
      });
    return { outcome: 'committed', undo };
  }

  async function commitBackup(backup: ChangeSet, reportProgress: ReportProgress): Promise<void> {
    const merge = await computeMerge(
      database,
      stateStore.getState(),
      backup,
      scaleProgress(reportProgress, 0, 0.4),
    );
    await runTransaction(database, async () => {
      await writeMerge(database, merge, scaleProgress(reportProgress, 0.4, 1));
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

    /**
     * Commits `action` in one transaction. Rejects, with nothing changed, if the write fails.
     * A large action passes `reportProgress`, which is awaited between batches of rows.
     */
    runAction: (action: LibraryAction, reportProgress = ignoreProgress) =>
      enqueueTask(() => commitAction(action, getCurrentPlan(), reportProgress)),

    /** Merges already stamped rows as a sync does, whatever the plan. */
    restoreBackup: (backup: ChangeSet, reportProgress = ignoreProgress) =>
      enqueueTask(() => commitBackup(backup, reportProgress)),

    /** Every record and event, removal markers included. */
    exportRows: () => enqueueTask(() => readAllRows(database, ROW_KINDS)),

    /** For queries over chapter events, which are not kept in memory. */
    runQuery: <Result>(query: (database: SqlDatabase) => Promise<Result>) =>
      enqueueTask(() => query(database)),
  };
}
