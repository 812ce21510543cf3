import {
  decrementChapter,
  incrementChapter,
  setChapter,
} from '@tracker/core/library/actions/chapters';
import { removeEntry, setStatus, updateEntry } from '@tracker/core/library/actions/entries';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { getChapter } from '@tracker/core/library/selectors';
import { READING_STATUSES } from '@tracker/core/sync/values';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestStack } from '../support/stack.ts';
import { createSimulation } from './simulation.ts';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORIES ?? 60);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const YEAR_MS = 365 * 24 * 3_600_000;
const CUSTOM_ID = 'custom-a';
const REDIRECT_TARGET_ID = '2';
const SERIES_IDS = ['1', REDIRECT_TARGET_ID, CUSTOM_ID];

const createPatch = (kind, id, fields) => () => ({ patches: [{ kind, id, fields }] });

/** `label` is unique within a history, so that a stored text identifies the edit that wrote it. */
const ACTION_BUILDERS = {
  increment: ({ seriesId }) => incrementChapter(seriesId),
  decrement: ({ seriesId }) => decrementChapter(seriesId),
  setChapter: ({ seriesId, value }) => setChapter(seriesId, value / 2),
  setStatus: ({ seriesId, value }) => setStatus(seriesId, READING_STATUSES[value % 5]),
  rate: ({ seriesId, value }) => updateEntry(seriesId, { rating: 1 + (value % 9) / 2 }),
  remove: ({ seriesId }) => removeEntry(seriesId),
  pin: ({ seriesId }) => updateProfile({ pins: [seriesId] }),
  rename: ({ label }) => updateEntry('1', { displayTitle: label }),
  addNote: ({ seriesId, label }) => createPatch('notes', label, { seriesId, text: label }),
  toggleListItem: ({ seriesId, value }) =>
    createPatch('listItems', `list:${seriesId}`, { removed: value % 2 === 0 }),
  redirect: () => createPatch('customSeries', CUSTOM_ID, { redirectTo: REDIRECT_TARGET_ID }),
};

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTION_BUILDERS), 'increment', 'rename', 'rename'),
  seriesId: fc.constantFrom(...SERIES_IDS),
  value: fc.nat(100),
});

function weighStep(weight, type, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), index: fc.nat(59), ...fields }),
  };
}

const stepArbitrary = fc.oneof(
  weighStep(14, 'edit', { edit: editArbitrary }),
  weighStep(10, 'sync', {
    loss: fc.constantFrom(null, null, 'request', 'response'),
    edit: fc.option(editArbitrary, { freq: 2 }),
  }),
  weighStep(2, 'repeatRequest'),
  weighStep(1, 'clonePhone'),
  weighStep(1, 'backUpServer'),
  weighStep(1, 'restoreServer'),
);

const historyArbitrary = fc.record({
  clockSkews: fc.array(fc.constantFrom(0, YEAR_MS, -YEAR_MS), { minLength: 3, maxLength: 3 }),
  // A step of 0 ms produces equal stamps.
  stepDurationMs: fc.constantFrom(0, 1_000),
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
});

const clock = { time: Date.UTC(2027, 0, 1) };
let stack;
beforeAll(async () => {
  stack = await startTestStack({ getTime: () => clock.time });
});
afterAll(() => stack.close());

/** Runs the steps and records what each edit created and saw, independently of the merge code. */
async function runHistory(simulation, { steps, stepDurationMs }) {
  const log = { events: [], seenEventIds: new Set(), titles: [], overwrittenTitles: [], notes: [] };

  async function runEdit({ library }, edit, label) {
    const eventsBefore = (await library.exportRows()).events;
    const stateBefore = library.getState();
    await library.runAction(ACTION_BUILDERS[edit.name]({ ...edit, label }));

    if (edit.name === 'addNote') log.notes.push(label);
    if (edit.name === 'rename') {
      log.titles.push(label);
      log.overwrittenTitles.push(stateBefore.entries.get('1')?.displayTitle ?? null);
    }
    for (const event of (await library.exportRows()).events.slice(eventsBefore.length)) {
      log.events.push(event);
      const linkedIds = [
        event.seriesId,
        ...(stateBefore.redirectSources.get(event.seriesId) ?? []),
      ];
      for (const seen of eventsBefore)
        if (linkedIds.includes(seen.seriesId)) log.seenEventIds.add(seen.id);
    }
  }

  for (const [stepIndex, { type, index, edit, loss }] of steps.entries()) {
    clock.time += stepDurationMs;
    const phone = simulation.phones[index % simulation.phones.length];
    const editPhone = edit && (() => runEdit(phone, edit, `step-${stepIndex}`));
    if (type === 'edit') await editPhone();
    if (type === 'sync') await simulation.syncPhone(phone, { loss, duringRequest: editPhone });
    if (type === 'repeatRequest') await simulation.repeatRequest(index);
    if (type === 'clonePhone') await simulation.clonePhone(phone);
    if (type === 'backUpServer') await simulation.backUpServer();
    if (type === 'restoreServer') await simulation.restoreServer();
  }
  return log;
}

function computeExpectedChapter(log, seriesIds) {
  const unseenEvents = log.events.filter(
    ({ id, seriesId }) => seriesIds.includes(seriesId) && !log.seenEventIds.has(id),
  );
  return Math.max(0, ...unseenEvents.map(({ to }) => to));
}

const sortById = (rows) => rows.toSorted((first, second) => first.id.localeCompare(second.id));

async function checkHistory(history) {
  const simulation = await createSimulation(stack, clock, history.clockSkews);
  const log = await runHistory(simulation, history);
  for (const phone of [...simulation.phones, ...simulation.phones])
    await simulation.syncPhone(phone);
  // A new phone holds exactly what the server holds.
  await simulation.addEmptyPhone();
  await simulation.syncPhone(simulation.phones.at(-1));
  const state = simulation.phones.at(-1).library.getState();

  const isRedirected = state.redirectSources.has(REDIRECT_TARGET_ID);
  const seriesGroups = isRedirected
    ? [['1'], [REDIRECT_TARGET_ID, CUSTOM_ID]]
    : SERIES_IDS.map((id) => [id]);
  for (const { library, sync } of simulation.phones) {
    expect(sync.statusStore.getState()).toEqual({ state: 'saved' });
    expect({ ...library.getState(), progress: null }, 'all copies agree').toEqual({
      ...state,
      progress: null,
    });
    expect(sortById((await library.exportRows()).events), 'no event is lost').toEqual(
      sortById(log.events),
    );
    for (const seriesIds of seriesGroups) {
      expect(getChapter(library.getState(), seriesIds[0]), 'an event beats those it saw').toBe(
        computeExpectedChapter(log, seriesIds),
      );
    }
  }

  const serverProgress = await stack.db
    .selectFrom('chapterProgress')
    .select('chapter')
    .where('userId', '=', simulation.userId)
    .where('id', '=', '1')
    .executeTakeFirst();
  expect(serverProgress?.chapter ?? 0, 'the server caches the chapter').toBe(
    computeExpectedChapter(log, ['1']),
  );
  expect([...state.notes.keys()].sort(), 'no note is lost').toEqual(log.notes.sort());
  const survivingTitles = [null, ...log.titles].filter(
    (title) => !log.overwrittenTitles.includes(title),
  );
  expect(survivingTitles, 'a field edit beats the value it saw').toContain(
    state.entries.get('1')?.displayTitle ?? null,
  );
  simulation.closePhones();
}

test(
  'random histories converge and lose nothing',
  { timeout: 120_000 + HISTORY_COUNT * 2_000 },
  async () => {
    await fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), {
      seed: SEED,
      numRuns: HISTORY_COUNT,
    });
  },
);
