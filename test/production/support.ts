/** Syncs a list that holds `seriesId`, and shares it. Returns its slug. */
export async function shareNewList(reader, listId, seriesId = '1') {
  const changes = {
    lists: [{ id: listId, name: 'Favourites', stamps: { name: 1 } }],
    listItems: [{ id: `${listId}:${seriesId}`, removed: false, stamps: { removed: 1 } }],
  };
  await reader.sendRequest('POST', '/v1/sync', { changes });
  const response = await reader.sendRequest('PUT', `/v1/lists/${listId}/share`);
  return response.json().url.split('/').at(-1);
}

export function fillPathParameters(urlPattern, getValue) {
  return urlPattern.replace(/:(\w+)|\*/g, (_, name) => getValue(name));
}

export function listTestedRoutes({ routeTable }) {
  return routeTable.filter(({ method }) => method !== 'HEAD');
}
