import { fireEvent, screen } from '@testing-library/react-native';
import { incrementChapter } from '@tracker/core/library/actions/chapters';
import { setStatus } from '@tracker/core/library/actions/entries';
import { pauseSeries } from '@tracker/core/library/actions/notes';
import { Linking } from 'react-native';
import { pressButton } from './support/press-button.ts';
import { buildSeries, renderApp } from './support/render-app.tsx';

const mockRequestPushPermission = jest.fn();
jest.mock('@tracker/app/src/features/notifications/use-request-push-permission.ts', () => ({
  useRequestPushPermission: () => mockRequestPushPermission,
}));

const TITLE = 'Crimson Ledger';
const PAUSE = pauseSeries('1', { text: 'mid-arc', chapter: 12, notifyAtChapter: null });

async function renderDetail(seriesOverrides, options) {
  const services = await renderApp({
    series: [buildSeries(1, TITLE, seriesOverrides)],
    entries: [{ seriesId: '1', chapter: 12 }],
    path: 'series/1',
    ...options,
  });
  await screen.findByRole('heading', { name: TITLE });
  return services;
}

const pressOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const findCheckedOption = (name) => screen.findByRole('radio', { name, checked: true });

async function submitField(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
}

beforeEach(() => mockRequestPushPermission.mockClear());

test('a series without a summary shows a line of its facts', async () => {
  await renderDetail({ authors: ['Han Seo'] });

  expect(
    screen.getByText(
      'A manhwa by Han Seo, first published in 2021. Still running, with 120 chapters so far.',
    ),
  ).toBeOnTheScreen();
});

test('each figure names its origin', async () => {
  await renderDetail({ ratingOrigin: 'blended' });

  expect(screen.getByText('Rating here and on MangaUpdates')).toBeOnTheScreen();
  expect(screen.getByText('Followers on MangaUpdates')).toBeOnTheScreen();
});

test('an entry whose series is not on the device can still be advanced', async () => {
  await renderApp({ entries: [{ seriesId: '1', chapter: 12 }], path: 'series/1' });

  await pressButton('Add a chapter to Series unavailable');

  expect(await screen.findByRole('button', { name: /^Ch\. 13,/ })).toBeOnTheScreen();
});

test('a second tap on a star gives its half', async () => {
  await renderDetail();

  await pressButton('Rate 4 out of 5');
  await pressButton('Rate 3.5 out of 5');

  expect(await screen.findByText('Your rating: 3.5 / 5')).toBeOnTheScreen();
});

test('there is no Read button without a link', async () => {
  await renderDetail();

  expect(screen.queryByRole('button', { name: `Read ${TITLE}` })).toBeNull();
});

test('Read opens the official link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderDetail({ officialUrl: 'https://official.example/1' });

  await pressButton(`Read ${TITLE}`);

  expect(openUrl).toHaveBeenLastCalledWith('https://official.example/1');
});

test('Read prefers the link of the reader', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderDetail({ officialUrl: 'https://official.example/1' });
  await pressButton(/^Your Read link/);
  await submitField('Web address', 'mine.example/1');
  await screen.findByText('mine.example');

  await pressButton(`Read ${TITLE}`);

  expect(openUrl).toHaveBeenLastCalledWith('https://mine.example/1');
});

test('a Read link with another scheme is refused', async () => {
  await renderDetail();
  await pressButton(/^Your Read link/);

  await submitField('Web address', 'ftp://mine.example/1');

  expect(screen.getByRole('alert')).toHaveTextContent(/starts with http/);
});

test('the chosen name becomes the title', async () => {
  await renderDetail({ aliases: ['Red Account Book'] });

  await pressButton(/^Name shown/);
  await pressOption('Red Account Book');

  expect(await screen.findByRole('heading', { name: 'Red Account Book' })).toBeOnTheScreen();
});

test('Undo reverts a status change', async () => {
  await renderDetail();
  await pressOption('Dropped');
  await findCheckedOption('Dropped');

  await pressButton('Undo');

  expect(await findCheckedOption('Reading')).toBeOnTheScreen();
});

test('Undo reverts a typed chapter', async () => {
  await renderDetail();
  await pressButton(/^Ch\. 12 /);
  await submitField('Last chapter read', '40');
  await screen.findByRole('button', { name: /^Ch\. 40 / });

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Ch\. 12 / })).toBeOnTheScreen();
});

test('Skip puts the series on hold and requests the push permission', async () => {
  await renderDetail();
  await pressOption('On hold');

  await pressButton('Skip');

  await findCheckedOption('On hold');
  expect(mockRequestPushPermission).toHaveBeenCalledTimes(1);
});

test('a note that could not be saved stays in its field', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { databases } = await renderDetail();
  await pressOption('On hold');
  await databases.get('library.db').execAsync('PRAGMA query_only = ON');

  await submitField('Where did you stop?', 'mid-arc');

  expect(await screen.findByRole('alert')).toHaveTextContent(/was not saved/);
  expect(screen.getByDisplayValue('mid-arc')).toBeOnTheScreen();
});

test('showNote shows the banner of a series that is still on hold', async () => {
  await renderDetail({}, { actions: [PAUSE], path: 'series/1?showNote=true' });

  expect(screen.getByText('Where you left off')).toBeOnTheScreen();
});

test('a dismissed banner leaves its note among the past notes', async () => {
  await renderDetail({}, { actions: [PAUSE, setStatus('1', 'reading')] });

  await pressButton('Dismiss');

  await screen.findByRole('heading', { name: 'Your notes' });
  expect(screen.queryByText('Where you left off')).toBeNull();
  expect(screen.getByText('mid-arc')).toBeOnTheScreen();
});

test('the history lists the chapters read in a day', async () => {
  await renderDetail({}, { actions: [incrementChapter('1')] });

  await pressButton(`Add a chapter to ${TITLE}`);

  expect(await screen.findByText('Read chapters 13–14')).toBeOnTheScreen();
});
