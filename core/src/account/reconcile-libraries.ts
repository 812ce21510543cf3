import type { LibraryChoice } from '../api/account.ts';
import { createChangeSet } from '../library/create-change-set.ts';
import type { EditContext } from '../library/edit.ts';
import {
  findEntry,
  getChapter,
  getProfile,
  listEntries,
  listHeadEvents,
  listLinkedSeriesIds,
  resolveSeriesId,
} from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';
import { MAX_PINS } from '../limits.ts';
import { addRow, type ChangeSet } from '../sync/change-set.ts';
import { getFurthestChapter } from '../sync/chapter-progress.ts';
import { mergeRecords } from '../sync/merge.ts';
import {
  createEmptyRecord,
  PROFILE_ID,
  type RecordKind,
  type SyncRecord,
} from '../sync/records.ts';
import { stampFields } from '../sync/stamps.ts';

const REMOVABLE_KINDS = ['entries', 'notes', 'lists', 'listItems'] as const;

/** Collects in `corrections` the rows that make `winner` prevail over `loser`. */
interface Reconciliation {
  winner: LibraryState;
  loser: LibraryState;
  context: EditContext;
  corrections: ChangeSet;
}

function mergeCopies({ winner, loser }: Reconciliation, kind: RecordKind, id: string): SyncRecord {
  const copies = [winner, loser].flatMap<SyncRecord>((state) => state[kind].get(id) ?? []);
  return copies.reduce<SyncRecord>(mergeRecords, createEmptyRecord(kind, id));
}

/** Stamps the fields of `expected` that the sync merge of both copies would resolve differently. */
function overrideRecord(
  reconciliation: Reconciliation,
  kind: RecordKind,
  id: string,
  expected: object,
): void {
  const { context, corrections } = reconciliation;
  const merged = mergeCopies(reconciliation, kind, id);
  const differences = Object.entries(expected).filter(
    ([field, value]) =>
      field !== 'id' &&
      field !== 'stamps' &&
      JSON.stringify(value) !== JSON.stringify(merged[field]),
  );
  if (differences.length === 0) return;
  addRow(corrections, kind, stampFields(merged, Object.fromEntries(differences), context.now));
}

/** Adds an event that sets the winner's chapter and replaces the head events of both libraries. */
function overrideChapter(
  { winner, loser, context, corrections }: Reconciliation,
  seriesId: string,
): void {
  const loserHeads = listLinkedSeriesIds(winner, seriesId).flatMap((id) =>
    listHeadEvents(loser, id),
  );
  const from = getFurthestChapter(loserHeads);
  const to = getChapter(winner, seriesId);
  if (loserHeads.length === 0 || from === to) return;

  const edit = { chapterChanges: [{ seriesId, to, source: 'set' as const }] };
  for (const event of createChangeSet(winner, edit, context).events ?? []) {
    const replaces = [...new Set([...event.replaces, ...loserHeads.map(({ id }) => id)])];
    (corrections.events ??= []).push({ ...event, from, replaces });
  }
}

/** A setting that the winner never chose keeps the loser's value. */
function overrideProfile(reconciliation: Reconciliation): void {
  const profile = getProfile(reconciliation.winner);
  const { pins, topFive, topFiveLabel } = profile;
  const chosenFields = Object.entries(profile).filter(([field]) => field in profile.stamps);
  const expected = { ...Object.fromEntries(chosenFields), pins, topFive, topFiveLabel };
  overrideRecord(reconciliation, 'profiles', PROFILE_ID, expected);
}

function discardLoser(reconciliation: Reconciliation): void {
  const { winner, loser } = reconciliation;
  for (const customSeries of winner.customSeries.values()) {
    overrideRecord(reconciliation, 'customSeries', customSeries.id, customSeries);
  }
  for (const kind of REMOVABLE_KINDS) {
    for (const id of loser[kind].keys()) {
      // A redirect hides its entry, and would carry a removal marker over to its target.
      const staysRedirected = resolveSeriesId(loser, id) !== id && !winner.customSeries.has(id);
      if (staysRedirected) continue;
      const expected = winner[kind].get(resolveSeriesId(winner, id)) ?? { removed: true };
      overrideRecord(reconciliation, kind, id, expected);
    }
  }
  for (const { id } of listEntries(winner)) overrideChapter(reconciliation, id);
  overrideProfile(reconciliation);
}

/** Keeps the loser's removal markers from removing or changing what the winner still holds. */
function overrideRemovals(reconciliation: Reconciliation): void {
  const { winner, loser } = reconciliation;
  for (const kind of REMOVABLE_KINDS) {
    for (const { id, removed } of loser[kind].values()) {
      const expected = winner[kind].get(resolveSeriesId(winner, id));
      if (!removed || !expected || expected.removed) continue;
      overrideRecord(reconciliation, kind, id, expected);
      if (findEntry(winner, id)) overrideChapter(reconciliation, id);
    }
  }
}

/** A redirect that only one library knows would join a removed entry to one that is kept. */
function overrideRedirectedRemovals(reconciliation: Reconciliation): void {
  const libraries = [reconciliation.winner, reconciliation.loser];
  const targetIds = new Set(libraries.flatMap((state) => [...state.redirectSources.keys()]));
  for (const targetId of targetIds) {
    const linkedIds = [
      ...new Set(libraries.flatMap((state) => listLinkedSeriesIds(state, targetId))),
    ];
    const isKept = libraries.some((state) => linkedIds.some((id) => findEntry(state, id)));
    if (!isKept) continue;
    for (const id of linkedIds) overrideRecord(reconciliation, 'entries', id, { removed: false });
  }
}

function combinePins(reconciliation: Reconciliation): void {
  const { winner, loser } = reconciliation;
  const pins = [...new Set([...getProfile(winner).pins, ...getProfile(loser).pins])];
  overrideRecord(reconciliation, 'profiles', PROFILE_ID, { pins: pins.slice(0, MAX_PINS) });
}

/**
 * Returns the rows that, merged with every row of both libraries, give the outcome of `choice`.
 * Devices never drop a row and upload all of them to the surviving account, so a discarded value
 * has to be superseded; leaving it out is not enough.
 */
export function reconcileLibraries(
  thisLibrary: LibraryState,
  thatLibrary: LibraryState,
  choice: LibraryChoice,
  context: EditContext,
): ChangeSet {
  const corrections: ChangeSet = {};
  const thisWins = { winner: thisLibrary, loser: thatLibrary, context, corrections };
  const thatWins = { winner: thatLibrary, loser: thisLibrary, context, corrections };
  if (choice === 'merge') {
    overrideRemovals(thisWins);
    overrideRemovals(thatWins);
    overrideRedirectedRemovals(thatWins);
    combinePins(thatWins);
  } else {
    discardLoser(choice === 'keep_this' ? thisWins : thatWins);
  }
  return corrections;
}
