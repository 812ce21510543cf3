import { randomUUID } from 'node:crypto';
import { createRecoveryCode } from '@tracker/app/src/features/account/account-requests.ts';
import {
  completeSignIn,
  signInWithRecoveryCode,
} from '@tracker/app/src/features/account/sign-in.ts';
import { incrementChapter, setChapter } from '@tracker/core/library/actions/chapters';
import { removeEntry, updateEntry } from '@tracker/core/library/actions/entries';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { getProfile } from '@tracker/core/library/selectors';
import { ACCOUNT_ROW_LIMITS } from '@tracker/core/limits';
import { lockUser } from '@tracker/server/database/lock-user';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addEntries, openTestPhone } from '../support/phone.ts';
import { startTestStack } from '../support/stack.ts';
import {
  createLossyFetch,
  describeLibrary,
  getUserId,
  listSeriesIds,
  openPhoneWith,
  openRevokedPhone,
  openSecondPhone,
  patchRecord,
  runActions,
  signInPhone,
  syncPhones,
} from './support.ts';

const SHARED_ID = '1';
const THAT_ID = '2';
const THIS_ID = '3';

let stack;
beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.close());

function buildLibrary({ name, ownId, chapter, rating }) {
  return [
    addEntries([{ seriesId: SHARED_ID, chapter, rating }, { seriesId: ownId }]),
    patchRecord('notes', name, { seriesId: SHARED_ID, text: name }),
    patchRecord('lists', name, { name, seriesOrder: [ownId] }),
    patchRecord('listItems', `${name}:${ownId}`, { removed: false }),
    updateProfile({ pins: [ownId], topFive: [ownId, SHARED_ID], topFiveLabel: name }),
  ];
}

// A plain merge takes the chapter from that library and the rating from this one.
const THAT_LIBRARY = buildLibrary({ name: 'that', ownId: THAT_ID, chapter: 80, rating: 2 });
const THIS_LIBRARY = buildLibrary({ name: 'this', ownId: THIS_ID, chapter: 12, rating: 5 });

async function openSyncedPhone(actions, options) {
  const phone = await openTestPhone(stack, options);
  await runActions(phone, actions);
  await phone.sync.syncNow();
  return phone;
}

async function openBothPhones(thisPhoneOptions) {
  const thatPhone = await openSyncedPhone(THAT_LIBRARY);
  return { thatPhone, thisPhone: await openSyncedPhone(THIS_LIBRARY, thisPhoneOptions) };
}

async function startSignIn({ thisPhone, thatPhone }) {
  return signInWithRecoveryCode(thisPhone, await createRecoveryCode(thatPhone));
}

async function signInAndSync(phones, choice) {
  const { pending } = await startSignIn(phones);
  await completeSignIn(phones.thisPhone, pending.ticket, choice);
  await syncPhones(Object.values(phones));
}

async function countLockWaits() {
  const { rowCount } = await stack.context.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

test('two libraries are shown with their counts, and nothing changes yet', async () => {
  const phones = await openBothPhones();

  const { pending } = await startSignIn(phones);
  await syncPhones(Object.values(phones));

  expect(pending.thisLibrary).toMatchObject({ seriesCount: 2, chapterCount: 12, listCount: 1 });
  expect(pending.thatLibrary).toMatchObject({ seriesCount: 2, chapterCount: 80, listCount: 1 });
  expect(getUserId(phones.thisPhone)).not.toBe(getUserId(phones.thatPhone));
});

test('the account that is signed into survives', async () => {
  const phones = await openBothPhones();
  const expectedUserId = getUserId(phones.thatPhone);

  await signInAndSync(phones, 'keep_this');

  expect(Object.values(phones).map(getUserId)).toEqual([expectedUserId, expectedUserId]);
});

test('a reinstalled phone is asked about the library that it has not pulled yet', async () => {
  const { thisPhone, thatPhone } = await openBothPhones();
  const secret = await thisPhone.services.secretStore.readSecret();

  const result = await startSignIn({
    thisPhone: await openTestPhone(stack, { secret }),
    thatPhone,
  });

  expect(result.outcome).toBe('needs_choice');
});

test('libraries that together exceed a row limit are refused and stay apart', async () => {
  const phones = await openBothPhones();
  await stack.db
    .updateTable('users')
    .set({ rowCounts: { entries: ACCOUNT_ROW_LIMITS.entries } })
    .where('id', '=', getUserId(phones.thatPhone))
    .execute();

  await expect(signInAndSync(phones, 'merge')).rejects.toMatchObject({ code: 'library_too_large' });

  await syncPhones(Object.values(phones));
  expect(listSeriesIds(phones.thisPhone)).toEqual([SHARED_ID, THIS_ID]);
  expect(listSeriesIds(phones.thatPhone)).toEqual([SHARED_ID, THAT_ID]);
});

describe('with one library there is no question:', () => {
  test('an empty phone restores the library of the Apple ID', async () => {
    const subject = randomUUID();
    const thatPhone = await openSyncedPhone(THAT_LIBRARY);
    const thisPhone = await openTestPhone(stack);
    await signInPhone(stack, thatPhone, subject);

    expect(await signInPhone(stack, thisPhone, subject)).toEqual({ outcome: 'signed_in' });
    expect(describeLibrary(thisPhone)).toEqual(describeLibrary(thatPhone));
  });

  test('a series that the empty phone once removed is restored too', async () => {
    const thatPhone = await openSyncedPhone(THAT_LIBRARY);
    const thisPhone = await openSyncedPhone([setChapter(SHARED_ID, 99), removeEntry(SHARED_ID)]);

    await startSignIn({ thisPhone, thatPhone });

    expect(describeLibrary(thisPhone)).toEqual(describeLibrary(thatPhone));
  });

  test('the empty phone keeps a language that the account never chose', async () => {
    const thatPhone = await openSyncedPhone(THAT_LIBRARY);
    const thisPhone = await openSyncedPhone([updateProfile({ locale: 'fr' })]);

    await startSignIn({ thisPhone, thatPhone });

    expect(getProfile(thisPhone.library.getState()).locale).toBe('fr');
  });

  test('an empty account receives the library of the phone', async () => {
    const thatPhone = await openPhoneWith(stack);
    const thisPhone = await openSyncedPhone(THIS_LIBRARY);
    const expected = describeLibrary(thisPhone);

    await startSignIn({ thisPhone, thatPhone });
    await thatPhone.sync.syncNow();

    expect(describeLibrary(thatPhone)).toEqual(expected);
  });
});

describe('merge', () => {
  test('keeps both libraries, at the furthest chapter', async () => {
    const phones = await openBothPhones();

    await signInAndSync(phones, 'merge');

    expect(describeLibrary(phones.thisPhone)).toEqual(describeLibrary(phones.thatPhone));
    expect(describeLibrary(phones.thisPhone)).toMatchObject({
      entries: {
        [SHARED_ID]: { chapter: 80, notes: ['this', 'that'] },
        [THIS_ID]: { status: 'reading' },
        [THAT_ID]: { status: 'reading' },
      },
      lists: { this: { seriesOrder: [THIS_ID] }, that: { seriesOrder: [THAT_ID] } },
      pins: [THAT_ID, THIS_ID],
    });
  });

  test('keeps a series as it is when the other library had removed it', async () => {
    const phones = await openBothPhones();
    const expected = describeLibrary(phones.thatPhone).entries[THAT_ID];
    await runActions(phones.thisPhone, [setChapter(THAT_ID, 500), removeEntry(THAT_ID)]);

    await signInAndSync(phones, 'merge');

    expect(describeLibrary(phones.thisPhone).entries[THAT_ID]).toEqual(expected);
  });
});

describe.each([
  ['keep_this', 'thisPhone'],
  ['keep_that', 'thatPhone'],
])('%s', (choice, keptPhone) => {
  function expectLibraryEverywhere(phones, expected) {
    for (const phone of Object.values(phones)) expect(describeLibrary(phone)).toEqual(expected);
  }

  test('leaves exactly that library on every phone of both accounts', async () => {
    const phones = await openBothPhones();
    phones.thisTablet = await openSecondPhone(stack, phones.thisPhone);
    phones.thatTablet = await openSecondPhone(stack, phones.thatPhone);
    const expected = describeLibrary(phones[keptPhone]);

    await signInAndSync(phones, choice);
    phones.newPhone = await openSecondPhone(stack, phones.thisPhone);

    expectLibraryEverywhere(phones, expected);
  });

  test('covers edits that the phone had not synced', async () => {
    const phones = await openBothPhones();
    const { pending } = await startSignIn(phones);
    await runActions(phones.thisPhone, [setChapter(SHARED_ID, 200), incrementChapter('4')]);
    const expected = describeLibrary(phones[keptPhone]);

    await completeSignIn(phones.thisPhone, pending.ticket, choice);
    await syncPhones(Object.values(phones));

    expectLibraryEverywhere(phones, expected);
  });

  test('covers the local library of a revoked phone', async () => {
    const thatPhone = await openSyncedPhone(THAT_LIBRARY);
    const phones = { thatPhone, thisPhone: await openRevokedPhone(stack, thatPhone) };
    await runActions(phones.thisPhone, [...THIS_LIBRARY, removeEntry(THAT_ID)]);
    await runActions(thatPhone, [incrementChapter(SHARED_ID)]);
    const expected = describeLibrary(phones[keptPhone]);

    await signInAndSync(phones, choice);

    expectLibraryEverywhere(phones, expected);
  });

  test('completes on the next sync when the response is lost', async () => {
    const phones = await openBothPhones({ fetch: createLossyFetch('/v1/account/merge') });
    const expected = describeLibrary(phones[keptPhone]);

    await expect(signInAndSync(phones, choice)).rejects.toThrow('received no response');
    await syncPhones(Object.values(phones));

    expectLibraryEverywhere(phones, expected);
  });

  test('can be retried when the response is lost', async () => {
    const phones = await openBothPhones({ fetch: createLossyFetch('/v1/account/merge') });
    const expected = describeLibrary(phones[keptPhone]);
    const { pending } = await startSignIn(phones);
    const submitChoice = () => completeSignIn(phones.thisPhone, pending.ticket, choice);
    await expect(submitChoice()).rejects.toThrow('received no response');

    await submitChoice();

    expect(describeLibrary(phones.thisPhone)).toEqual(expected);
  });

  test('can be retried while the first request is still running', async () => {
    const phones = await openBothPhones();
    const expected = describeLibrary(phones[keptPhone]);
    const { pending } = await startSignIn(phones);
    const submitChoice = () => completeSignIn(phones.thisPhone, pending.ticket, choice);
    const blocker = await stack.db.startTransaction().execute();
    await lockUser(blocker, getUserId(phones.thatPhone));

    const attempts = Promise.all([submitChoice(), submitChoice()]);
    await expect.poll(countLockWaits).toBe(2);
    await blocker.commit().execute();
    await attempts;

    expect(describeLibrary(phones.thisPhone)).toEqual(expected);
  });

  test('keeps an edit that another phone of the kept library had not sent', async () => {
    const phones = await openBothPhones();
    const seriesId = choice === 'keep_this' ? THIS_ID : THAT_ID;
    phones.offlineTablet = await openSecondPhone(stack, phones[keptPhone]);
    await runActions(phones.offlineTablet, [updateEntry(seriesId, { rating: 4.5 })]);

    await signInAndSync(phones, choice);

    expect(describeLibrary(phones.thisPhone).entries[seriesId].rating).toBe(4.5);
  });

  test('handles libraries that span several batches and sync pages', async () => {
    const buildEntries = (firstId, chapter) =>
      Array.from({ length: 1_400 }, (_, index) => ({
        seriesId: String(firstId + index),
        status: 'plan',
        chapter: chapter + (index % 20),
      }));
    const phones = {
      thatPhone: await openPhoneWith(stack, buildEntries(1, 10)),
      thisPhone: await openPhoneWith(stack, buildEntries(711, 12)),
    };
    const expected = describeLibrary(phones[keptPhone]);

    await signInAndSync(phones, choice);

    expectLibraryEverywhere(phones, expected);
  });
});
