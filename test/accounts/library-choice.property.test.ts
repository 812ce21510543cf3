import { createRecoveryCode } from '@tracker/app/src/features/account/account-requests.ts';
import {
  completeSignIn,
  signInWithRecoveryCode,
} from '@tracker/app/src/features/account/sign-in.ts';
import { setChapter } from '@tracker/core/library/actions/chapters';
import { removeEntry, setStatus, updateEntry } from '@tracker/core/library/actions/entries';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { resolveSeriesId } from '@tracker/core/library/selectors';
import { READING_STATUSES } from '@tracker/core/sync/values';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestStack } from '../support/stack.ts';
import {
  describeLibrary,
  listSeriesIds,
  openPhoneWith,
  patchRecord,
  runActions,
  syncPhones,
} from './support.ts';

const RUN_OPTIONS = { seed: 5, numRuns: Number(process.env.CHOICE_HISTORIES ?? 30) };
const CUSTOM_ID = 'custom-a';
/** Never edited, so that neither library is empty and the question is always asked. */
const FIXED_ENTRIES = [{ seriesId: '9' }];

const catalogueId = fc.constantFrom('1', '2');
const seriesId = fc.oneof(catalogueId, fc.constant(CUSTOM_ID));
const recordId = fc.constantFrom('a', 'b');
const text = fc.constantFrom('x', 'y', 'z');

/** As on the screens, an edit of a redirected series goes to its target. */
function followRedirect(createAction) {
  return (id, value) => (state, context) =>
    createAction(resolveSeriesId(state, id), value)(state, context);
}

const ACTION_BUILDERS = {
  setChapter: followRedirect(setChapter),
  setStatus: followRedirect(setStatus),
  updateEntry: followRedirect(updateEntry),
  removeEntry: followRedirect(removeEntry),
  patchRecord,
  updateProfile,
};

/** Actions are generated as data, so that a counterexample is readable. */
function generateAction(name, ...parameters) {
  return fc.tuple(fc.constant(name), ...parameters);
}

function buildAction([name, ...parameters]) {
  return ACTION_BUILDERS[name](...parameters);
}

function generatePatch(kind, id, fields) {
  return generateAction('patchRecord', fc.constant(kind), id, fc.record(fields));
}

const action = fc.oneof(
  generateAction('setChapter', seriesId, fc.nat(5)),
  generateAction('setStatus', seriesId, fc.constantFrom(...READING_STATUSES)),
  generateAction('updateEntry', seriesId, fc.record({ rating: fc.constantFrom(null, 2, 5) })),
  generateAction('removeEntry', seriesId),
  generatePatch('customSeries', fc.constant(CUSTOM_ID), { redirectTo: catalogueId }),
  generatePatch('notes', recordId, { seriesId, text, removed: fc.boolean() }),
  generatePatch('lists', recordId, { name: text, removed: fc.boolean() }),
  generatePatch('listItems', fc.constantFrom('a:1', 'b:2'), { removed: fc.boolean() }),
  generateAction(
    'updateProfile',
    fc.record({ pins: fc.uniqueArray(seriesId), topFive: fc.uniqueArray(seriesId) }),
  ),
);

/** `commonActions` are in both libraries, as after a phone backup or a revoked session. */
const history = fc.record({
  commonActions: fc.array(action),
  edits: fc.array(fc.record({ phoneIndex: fc.nat(1), action }), { minLength: 6, maxLength: 24 }),
});

let stack;
beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.close());

async function openDivergedPhones({ commonActions, edits }) {
  const phones = [await openPhoneWith(stack, FIXED_ENTRIES), await openPhoneWith(stack)];
  const createCustomSeries = patchRecord('customSeries', CUSTOM_ID, { title: 'Custom' });
  await runActions(phones[0], [createCustomSeries, ...commonActions.map(buildAction)]);
  await phones[1].library.restoreBackup(await phones[0].library.exportRows());
  for (const edit of edits) await runActions(phones[edit.phoneIndex], [buildAction(edit.action)]);
  return phones;
}

async function signInAndSync([thisPhone, thatPhone], choice) {
  const { pending } = await signInWithRecoveryCode(thisPhone, await createRecoveryCode(thatPhone));
  await completeSignIn(thisPhone, pending.ticket, choice);
  await syncPhones([thisPhone, thatPhone]);
}

test.each([
  ['keep_this', 0],
  ['keep_that', 1],
])('%s ends with exactly the kept library, whatever the history', (choice, keptIndex) =>
  fc.assert(
    fc.asyncProperty(history, async (generatedHistory) => {
      const phones = await openDivergedPhones(generatedHistory);
      const expected = describeLibrary(phones[keptIndex]);

      await signInAndSync(phones, choice);

      expect(phones.map(describeLibrary)).toEqual([expected, expected]);
    }),
    RUN_OPTIONS,
  ),
);

test('merge loses no series, whatever the history', () =>
  fc.assert(
    fc.asyncProperty(history, async (generatedHistory) => {
      const phones = await openDivergedPhones(generatedHistory);
      const previousIds = phones.flatMap(listSeriesIds);

      await signInAndSync(phones, 'merge');

      const expectedIds = previousIds.map((id) =>
        resolveSeriesId(phones[0].library.getState(), id),
      );
      expect(listSeriesIds(phones[0])).toEqual(expect.arrayContaining(expectedIds));
    }),
    RUN_OPTIONS,
  ));
