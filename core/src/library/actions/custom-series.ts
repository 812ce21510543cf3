import type { FieldsOf } from '../../sync/records.ts';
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

/** Redirects `customId` to the catalogue series `targetId`, which ends up in the library. */
export function redirectCustomSeries(customId: string, targetId: string): LibraryAction {
  return (state, context) => {
    const source = findEntry(state, customId);
    // The stamps of a removed target may be the newer ones, and would win the merge.
    const inheritedFields =
      source && !findEntry(state, targetId)
        ? {
            status: source.status,
            addedAt: source.addedAt,
            ...(source.rating !== null && { rating: source.rating }),
            ...(source.readUrl !== null && { readUrl: source.readUrl }),
          }
        : {};
    return combineActions([
      updateCustomSeries(customId, { redirectTo: targetId }),
      updateEntry(targetId, inheritedFields),
    ])(state, context);
  };
}
