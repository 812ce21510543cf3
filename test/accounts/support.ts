import { randomUUID } from 'node:crypto';
import { signInWithApple } from '@tracker/app/src/features/account/sign-in.ts';
import {
  getChapter,
  getProfile,
  listActiveLists,
  listEntries,
  listNotes,
} from '@tracker/core/library/selectors';
import { sql } from 'kysely';
import { addEntries, openTestPhone } from '../support/phone.ts';

export const MINUTE_MS = 60_000;

export function patchRecord(kind, id, fields) {
  return () => ({ patches: [{ kind, id, fields }] });
}

export async function runActions(phone, actions) {
  for (const action of actions) await phone.library.runAction(action);
}

export async function syncPhones(phones) {
  for (const phone of [...phones, ...phones]) await phone.sync.syncNow();
}

/** A synced phone that holds `entries`. */
export async function openPhoneWith(stack, entries = [], options = {}) {
  const phone = await openTestPhone(stack, options);
  await phone.library.runAction(addEntries(entries));
  await phone.sync.syncNow();
  return phone;
}

/** Another synced phone with the secret of `phone`. */
export async function openSecondPhone(stack, phone) {
  return openPhoneWith(stack, [], { secret: await phone.services.secretStore.readSecret() });
}

export function getUserId(phone) {
  return phone.library.checkpointStore.getState().cursor.userId;
}

export function listSeriesIds(phone) {
  return listEntries(phone.library.getState())
    .map(({ id }) => id)
    .sort();
}

function indexWithoutStamps(records) {
  return Object.fromEntries(records.map((record) => [record.id, { ...record, stamps: null }]));
}

/** What the reader sees of the library. */
export function describeLibrary(phone) {
  const state = phone.library.getState();
  const { pins, topFive, topFiveLabel } = getProfile(state);
  const entries = listEntries(state).map((entry) => ({
    ...entry,
    chapter: getChapter(state, entry.id),
    customTitle: state.customSeries.get(entry.id)?.title,
    notes: listNotes(state, entry.id).map(({ text }) => text),
  }));
  return {
    entries: indexWithoutStamps(entries),
    lists: indexWithoutStamps(listActiveLists(state)),
    listItems: indexWithoutStamps([...state.listItems.values()].filter((item) => !item.removed)),
    pins,
    topFive,
    topFiveLabel,
  };
}

/** Runs the app's Apple sign-in as the Apple ID `subject`. */
export function signInPhone(stack, phone, subject) {
  const { provider } = stack.standIns.appleSignIn;
  return signInWithApple(phone, {
    requestCredential: (nonce) => provider.authorizeApp(subject, nonce),
  });
}

/** A phone that joined the account of `owner` through an Apple ID whose consent was revoked. */
export async function openRevokedPhone(stack, owner, options) {
  const subject = randomUUID();
  const phone = await openTestPhone(stack, options);
  await signInPhone(stack, owner, subject);
  await signInPhone(stack, phone, subject);
  await stack.standIns.appleSignIn.sendAccountEvent(subject, 'consent-revoked');
  return phone;
}

export async function requestNonce(reader) {
  return (await reader.sendRequest('POST', '/v1/account/apple/nonce')).json().nonce;
}

export async function authorizeReader(stack, reader, subject = randomUUID()) {
  return stack.standIns.appleSignIn.provider.authorizeApp(subject, await requestNonce(reader));
}

export async function readAccountStatus(reader) {
  return (await reader.sendRequest('GET', '/v1/account')).json();
}

/** A `fetch` that delivers the first request to `path` and then loses its response. */
export function createLossyFetch(path) {
  let hasLostResponse = false;
  return async (url, init) => {
    const response = await fetch(url, init);
    if (hasLostResponse || !url.endsWith(path)) return response;
    hasLostResponse = true;
    throw new TypeError('Network request failed');
  };
}

/** The tables, in every schema, that have a row containing one of `values`. */
export async function listTablesContaining({ db }, values) {
  const tables = await sql`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name
  `.execute(db);
  const patterns = values.map((value) => `%${value}%`);
  const matchingTables = [];
  for (const { name } of tables.rows) {
    const { rows } = await sql`
      select from ${sql.table(name)} as stored where stored::text ilike any(${patterns}) limit 1
    `.execute(db);
    if (rows.length > 0) matchingTables.push(name);
  }
  return matchingTables;
}
