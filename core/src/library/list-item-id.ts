export function createListItemId(listId: string, seriesId: string): string {
  return `${listId}:${seriesId}`;
}

export function parseListItemId(id: string): { listId: string; seriesId: string } {
  const separatorIndex = id.indexOf(':');
  return { listId: id.slice(0, separatorIndex), seriesId: id.slice(separatorIndex + 1) };
}
