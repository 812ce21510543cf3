import { listSharingSchema } from '@tracker/core/api/lists';
import { createList } from '@tracker/core/lists/actions';
import type { TestPhone } from './phone.ts';

/** Actions that create the lists `list-1` to `list-<count>`, named "List 1" and so on. */
export function createNumberedLists(count: number, seriesIds: string[] = []) {
  return Array.from({ length: count }, (_, index) =>
    createList(`list-${index + 1}`, { name: `List ${index + 1}`, description: '' }, seriesIds),
  );
}

/** Reads (GET), creates (PUT) or revokes (DELETE) the link of a list. */
export function sendShareRequest(
  { api }: Pick<TestPhone, 'api'>,
  method: 'GET' | 'PUT' | 'DELETE',
  listId = 'list-1',
) {
  return api.sendRequest({ method, path: `/v1/lists/${listId}/share`, schema: listSharingSchema });
}
