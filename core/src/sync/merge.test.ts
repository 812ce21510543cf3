import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeRecords } from './merge.ts';
import { createEmptyRecord } from './records.ts';
import { stampFields } from './stamps.ts';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const EMPTY_ENTRY = createEmptyRecord('entries', '1');

// Few values and few times, so that equal stamps are frequent.
const editArbitrary = fc.record({
  fields: fc.record(
    {
      status: fc.constantFrom('plan', 'reading'),
      rating: fc.constantFrom(null, 1, 4.5),
      removed: fc.boolean(),
    },
    { requiredKeys: [] },
  ),
  time: fc.integer({ min: 1, max: 4 }),
});
const entryArbitrary = fc
  .array(editArbitrary, { maxLength: 3 })
  .map((edits) =>
    edits.reduce((entry, { fields, time }) => stampFields(entry, fields, time), EMPTY_ENTRY),
  );

test('merging is commutative', async () => {
  await fc.assert(
    fc.property(entryArbitrary, entryArbitrary, (first, second) => {
      expect(mergeRecords(first, second)).toEqual(mergeRecords(second, first));
    }),
  );
});

test('merging is associative', async () => {
  await fc.assert(
    fc.property(entryArbitrary, entryArbitrary, entryArbitrary, (first, second, third) => {
      expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
        mergeRecords(first, mergeRecords(second, third)),
      );
    }),
  );
});

test('merging a record again returns the same object', async () => {
  await fc.assert(
    fc.property(entryArbitrary, entryArbitrary, (first, second) => {
      const merged = mergeRecords(first, second);

      expect(mergeRecords(merged, second)).toBe(merged);
    }),
  );
});

test('an edit beats the record that it was made on, at any clock time', async () => {
  await fc.assert(
    fc.property(entryArbitrary, editArbitrary, (entry, { fields, time }) => {
      expect(mergeRecords(entry, stampFields(entry, fields, time))).toMatchObject(fields);
    }),
  );
});
