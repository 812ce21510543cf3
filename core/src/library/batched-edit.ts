import { groupBy } from '../group-by.ts';
import { forEachBatch, scaleProgress, type ReportProgress } from '../progress.ts';
import type { ChangeSet } from '../sync/change-set.ts';
import { appendChanges } from '../sync/split-change-set.ts';
import { createChangeSet } from './create-change-set.ts';
import { combineActions, type EditContext, type LibraryAction, type LibraryEdit } from './edit.ts';
import { invertEdit } from './invert-edit.ts';
import type { LibraryState } from './state.ts';

// An import edits thousands of rows. These variants report progress between batches of them.

/** The patches of one record stay in one part, because they share a stamp. */
async function forEachPart(
  edit: LibraryEdit,
  reportProgress: ReportProgress,
  processPart: (part: LibraryEdit) => void,
): Promise<void> {
  const patchGroups = [...groupBy(edit.patches ?? [], ({ kind, id }) => `${kind}/${id}`).values()];
  await forEachBatch(patchGroups, scaleProgress(reportProgress, 0, 0.5), (groups) =>
    processPart({ patches: groups.flat() }),
  );
  await forEachBatch(
    edit.chapterChanges ?? [],
    scaleProgress(reportProgress, 0.5, 1),
    (chapterChanges) => processPart({ chapterChanges }),
  );
}

export async function createChangeSetInBatches(
  state: LibraryState,
  edit: LibraryEdit,
  context: EditContext,
  reportProgress: ReportProgress,
): Promise<ChangeSet> {
  const changes: ChangeSet = {};
  await forEachPart(edit, reportProgress, (part) =>
    appendChanges(changes, createChangeSet(state, part, context)),
  );
  return changes;
}

/** The action that undoes `edit`. It must run against `history.current`. */
export async function invertEditInBatches(
  edit: LibraryEdit,
  history: Parameters<typeof invertEdit>[1],
  reportProgress: ReportProgress,
): Promise<LibraryAction> {
  const inverseParts: LibraryEdit[] = [];
  await forEachPart(
    edit,
    reportProgress,
    (part) => void inverseParts.push(invertEdit(part, history)),
  );
  return combineActions(inverseParts.map((part) => () => part));
}
