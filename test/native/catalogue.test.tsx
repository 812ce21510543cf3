import { screen } from '@testing-library/react-native';
import { readAsset } from '@tracker/app/src/platform/read-asset';
import { createSnapshotArchive } from '@tracker/core/catalogue/snapshot-archive';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { http, HttpResponse } from 'msw';
import { SERVER_URL } from './support/api.ts';
import { buildSeries, renderApp } from './support/render-app.tsx';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const SERIES = buildSeries(78_000_000_001, 'Crimson Ledger');
const ADD_CHAPTER_BUTTON = { name: /Add a chapter to Crimson Ledger/ };

test('fetches a library series that the phone lacks', async () => {
  await renderApp({
    entries: [{ seriesId: SERIES.id }],
    handlers: [
      http.post(`${SERVER_URL}/v1/catalogue/lookup`, () => HttpResponse.json({ series: [SERIES] })),
    ],
  });

  expect(await screen.findByRole('button', ADD_CHAPTER_BUTTON)).toBeOnTheScreen();
});

test('installs the bundled snapshot when the catalogue routes are unreachable', async () => {
  const cursor = { feedId: 'feed', version: 1 };
  const archive = createSnapshotArchive([
    { series: [SERIES], cursor, reset: false, hasMore: false, isFilling: false },
  ]);

  await renderApp({
    entries: [{ seriesId: SERIES.id }],
    services: { catalogueSnapshot: { readArchive: async () => archive } },
  });

  expect(await screen.findByRole('button', ADD_CHAPTER_BUTTON)).toBeOnTheScreen();
});

test('readAsset reads the local file of an embedded asset', async () => {
  const bytesByUri = { 'file:///cache/snapshot.zip': Uint8Array.of(1, 2, 3) };
  jest.spyOn(Asset, 'fromModule').mockReturnValueOnce({
    downloadAsync: async () => ({ uri: 'assets_snapshot', localUri: 'file:///cache/snapshot.zip' }),
  });
  File.mockImplementation((uri) => ({ bytes: async () => bytesByUri[uri] }));

  expect(await readAsset(1)).toEqual(Uint8Array.of(1, 2, 3));
});
