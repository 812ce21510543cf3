import { openRuntime } from '@tracker/app/src/data/runtime.ts';
import { setChapter } from '@tracker/core/library/actions/chapters';
import { updateEntry } from '@tracker/core/library/actions/entries';
import { combineActions, type LibraryAction } from '@tracker/core/library/edit';
import type { FieldsOf } from '@tracker/core/sync/records';
import { createTestDevice, type TestDeviceOptions } from './device.ts';

export type TestPhone = Awaited<ReturnType<typeof openTestPhone>>;

/** The app's real data layer. It syncs only when `phone.sync.syncNow()` is called. */
export async function openTestPhone(
  { serverUrl }: { serverUrl: string },
  options: TestDeviceOptions = {},
) {
  const services = { ...createTestDevice(options), serverUrl };
  return { ...(await openRuntime(services)), services };
}

export type EntrySeed = Partial<FieldsOf<'entries'>> & { seriesId: string; chapter?: number };

/** An action that adds `entries`; the status defaults to reading. */
export function addEntries(entries: readonly EntrySeed[]): LibraryAction {
  return combineActions(
    entries.flatMap(({ seriesId, chapter, ...fields }) => [
      ...(chapter ? [setChapter(seriesId, chapter)] : []),
      updateEntry(seriesId, { status: 'reading', ...fields }),
    ]),
  );
}
