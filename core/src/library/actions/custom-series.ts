import type { Entry, FieldsOf } from '../../sync/records.ts';
import type { CustomSeriesDetails } from '../custom-series-form.ts';
import { combineActions, type LibraryAction } from '../edit.ts';
import { findEntry } from '../selectors.ts';
import { setStatus, updateEntry } from './entries.ts';

export function updateCustomSeries(
  seriesId: string,
  fields: Partial<FieldsOf<'customSeries'>>,
): LibraryAction {
  return () => ({ patches: [{ kind: 'customSeries', id: seriesId, fields }] });
}

/** The entry starts as planned, so that the reading limit never refuses the form. */
export function addCustomSeries(seriesId: string, details: CustomSeriesDetails): LibraryAction {
  return combineActions([updateCustomSeries(seriesId, details), setStatus(seriesId, 'plan')]);
}

/** The fields to stamp again on the target, because the merge would otherwise lose them. */
function selectKeptFields(source?: Entry, target?: Entry): Partial<FieldsOf<'entries'>> {
  if (target) {
    const { status, heldByLimit, notifyAtChapter } = target;
    // `plan` is the initial status of a custom series, and not a choice of the reader.
    return source?.status === 'plan' ? { status, heldByLimit, notifyAtChapter } : {};
  }
  if (!source) return {};
  // The stamps of a removed target may be the newer ones.
  return {
    status: source.status,
    addedAt: source.addedAt,
    ...(source.rating !== null && { rating: source.rating }),
    ...(source.readUrl !== null && { readUrl: source.readUrl }),
  };
}

/** Redirects `customId` to the catalogue series `targetId`, which ends up in the library. */
export function redirectCustomSeries(customId: string, targetId: string): LibraryAction {
  return (state, context) => {
    const fields = selectKeptFields(findEntry(state, customId), findEntry(state, targetId));
    return combineActions([
      updateCustomSeries(customId, { redirectTo: targetId }),
      updateEntry(targetId, fields),
    ])(state, context);
  };
}
