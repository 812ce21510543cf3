import type { LibraryAction } from '@tracker/core/library/edit';
import type { LibraryState } from '@tracker/core/library/state';
import { openTestPhone } from './phone.ts';

/** A phone that never syncs, after `actions`. Its clock advances at every reading. */
export async function openOfflinePhone(...actions: LibraryAction[]) {
  let time = Date.UTC(2027, 0, 1, 12);
  const phone = await openTestPhone({ serverUrl: '' }, { getTime: () => (time += 1_000) });
  for (const action of actions) await phone.library.runAction(action);
  return phone;
}

/** The state of a new library after `actions`. */
export async function applyActions(...actions: LibraryAction[]): Promise<LibraryState> {
  return (await openOfflinePhone(...actions)).library.getState();
}
