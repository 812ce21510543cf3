import { generateCandidateFilters } from './candidate-filters.ts';
import { NAME_MATCHERS } from './match.ts';
import { parseSearchText, type SearchText } from './search-text.ts';

/**
 * Creates a function that keeps the items with a name that matches a query, in their order.
 * It folds each name once, so keep it for as long as the user is typing.
 */
export function createNameFilter() {
  const parsedNames = new Map<string, SearchText>();

  function parseName(name: string): SearchText {
    const cachedName = parsedNames.get(name);
    if (cachedName) return cachedName;
    const parsedName = parseSearchText(name);
    parsedNames.set(name, parsedName);
    return parsedName;
  }

  return function filterByName<Item>(
    items: readonly Item[],
    queryText: string,
    getNames: (item: Item) => readonly string[],
  ): Item[] {
    const query = parseSearchText(queryText);
    if (query.key === '') {
      // Folding leaves nothing of a blank query, or of one such as "?!".
      const symbols = queryText.trim();
      if (symbols === '') return [...items];
      return items.filter((item) => getNames(item).some((name) => name.includes(symbols)));
    }

    for (const { kind } of generateCandidateFilters(query)) {
      const matchName = NAME_MATCHERS[kind];
      const matches = items.filter((item) =>
        getNames(item).some((name) => matchName(query, parseName(name))),
      );
      if (matches.length > 0) return matches;
    }
    return [];
  };
}
