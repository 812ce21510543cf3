import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeChanges } from './merge-changes.ts';

const NO_STORED_ROWS = { progress: new Map(), seriesIdByEventId: new Map() };

/** The events of one series in any order. Each replaces any subset of those created before it. */
const eventsArbitrary = fc
  .array(fc.record({ to: fc.nat(50), replacedIndexes: fc.uniqueArray(fc.nat(7)) }), {
    minLength: 1,
    maxLength: 8,
  })
  .map((drafts) =>
    drafts.map(({ to, replacedIndexes }, index) => ({
      id: String(index),
      seriesId: '1',
      to,
      replaces: replacedIndexes.filter((replacedIndex) => replacedIndex < index).map(String),
    })),
  )
  .chain((events) => fc.shuffledSubarray(events, { minLength: events.length }));

test('in any order of arrival, the chapter is the highest that no event replaces', async () => {
  await fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const replacedIds = new Set(events.flatMap(({ replaces }) => replaces));
      const headChapters = events.filter(({ id }) => !replacedIds.has(id)).map(({ to }) => to);

      const { progress } = mergeChanges(NO_STORED_ROWS, { events });

      expect(progress[0].chapter).toBe(Math.max(...headChapters));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an event that arrives twice counts once', async () => {
  await fc.assert(
    fc.property(eventsArbitrary, (events) => {
      expect(mergeChanges(NO_STORED_ROWS, { events: [...events, ...events] })).toEqual(
        mergeChanges(NO_STORED_ROWS, { events }),
      );
    }),
    { seed: 1 },
  );
});
