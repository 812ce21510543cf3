import { randomUUID } from 'node:crypto';
import { openRuntime } from '@tracker/app/src/data/runtime.ts';
import { NetworkError } from '@tracker/app/src/data/api/errors.ts';
import { TABLES } from '@tracker/core/sync/columns';
import { openTestPhone } from '../support/phone.ts';
import { createReader } from '../support/reader.ts';

const SYNCED_TABLES = Object.values(TABLES).map(({ name }) => name);

/** Copies a phone's library file, as restoring a device backup onto another phone does. */
async function copyLibraryDatabase(source, target) {
  for (const table of [...SYNCED_TABLES, 'sync_metadata']) {
    for (const row of await source.getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`, [])) {
      const values = Object.values(row);
      await target.runAsync(
        `INSERT INTO ${table} VALUES (${values.map(() => '?').join()})`,
        values,
      );
    }
  }
}

/** Returns a function that puts the user's rows back as they are now, under a new epoch. */
async function backUpAccount(pool, userId) {
  const rowsByTable = new Map();
  for (const table of ['users', 'credentials', ...SYNCED_TABLES]) {
    const key = table === 'users' ? 'id' : 'user_id';
    const { rows } = await pool.query(
      `select json_agg(${table})::text as json from ${table} where ${key} = $1`,
      [userId],
    );
    if (rows[0].json) rowsByTable.set(table, rows[0].json);
  }
  return async () => {
    await pool.query('delete from credentials where user_id = $1', [userId]);
    await pool.query('delete from users where id = $1', [userId]);
    for (const [table, json] of rowsByTable) {
      await pool.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [json],
      );
    }
    await pool.query('update server_state set epoch = $1', [randomUUID()]);
  };
}

/** One account on the real server, with phones that run the real sync client over a faulty network. */
export async function createSimulation(stack, clock, clockSkews) {
  const { secret, userId } = await createReader(stack);
  const pastRequests = [];
  let fault = {};
  let restoreServer = await backUpAccount(stack.context.pool, userId);

  async function deliverRequest({ url, init: { method, headers, body } }) {
    const response = await stack.app.inject({ url, method, headers, body });
    return new Response(response.body, { status: response.statusCode });
  }

  async function fetchWithFault(url, init) {
    if (url !== '/v1/sync') return deliverRequest({ url, init });
    const { loss, duringRequest } = fault;
    fault = {};
    pastRequests.push({ url, init });
    if (loss === 'request') throw new Error('Simulated lost request');
    const response = await deliverRequest({ url, init });
    await duringRequest?.();
    if (loss === 'response') throw new Error('Simulated lost response');
    return response;
  }

  const openPhone = (getTime) =>
    openTestPhone({ serverUrl: '' }, { secret, getTime, fetch: fetchWithFault });
  const phones = await Promise.all(clockSkews.map((skew) => openPhone(() => clock.time + skew)));

  return {
    userId,
    phones,
    async syncPhone(phone, nextFault = {}) {
      fault = nextFault;
      await phone.sync.syncNow().catch((error) => {
        if (!(nextFault.loss && error instanceof NetworkError)) throw error;
      });
    },
    async repeatRequest(index) {
      if (pastRequests.length > 0) await deliverRequest(pastRequests[index % pastRequests.length]);
    },
    async addEmptyPhone() {
      phones.push(await openPhone(() => clock.time));
    },
    async clonePhone(source) {
      const { services } = await openPhone(source.services.getTime);
      await copyLibraryDatabase(
        source.services.databases.get('library.db'),
        services.databases.get('library.db'),
      );
      phones.push({ ...(await openRuntime(services)), services });
    },
    async backUpServer() {
      restoreServer = await backUpAccount(stack.context.pool, userId);
    },
    restoreServer: () => restoreServer(),
    closePhones() {
      for (const { services } of phones) services.databases.forEach((database) => database.close());
    },
  };
}
