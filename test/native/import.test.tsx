import { screen, waitFor } from '@testing-library/react-native';
import { pickFile } from '@tracker/app/src/platform/pick-file';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { http, HttpResponse } from 'msw';
import { buildMalXml, buildMihonBackup } from '../import/sample-files.ts';
import { buildSeries } from '../support/build-series.ts';
import { SERVER_URL } from './support/api.ts';
import { pressButton } from './support/press-button.ts';
import { renderApp } from './support/render-app.tsx';

const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///cache' },
  File: function File(...uriParts) {
    const uri = uriParts.join('/');
    const content = mockFiles.get(uri);
    return {
      uri,
      exists: mockFiles.has(uri),
      size: content?.length ?? 0,
      bytes: async () => content,
      open: () => ({ readBytes: (byteCount) => content.subarray(0, byteCount), close() {} }),
      create() {},
      write: (newContent) => mockFiles.set(uri, newContent),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

const COPY_URI = 'file:///cache/DocumentPicker/list';
const LEDGER = buildSeries(1, 'Crimson Ledger');
const catalogueHandler = http.get(`${SERVER_URL}/v1/catalogue`, () =>
  HttpResponse.json({
    series: [LEDGER],
    cursor: { feedId: 'feed', version: 1 },
    reset: false,
    hasMore: false,
    isFilling: false,
  }),
);

function mockPickedFile(content) {
  mockFiles.set(COPY_URI, Uint8Array.from(Buffer.from(content)));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: COPY_URI, name: 'list' }],
  });
}

test.each([
  ['XML', buildMalXml([{ title: 'Crimson Ledger', chapter: 12 }])],
  ['gzipped protobuf', buildMihonBackup({ 1: { 1: 1, 3: 'Crimson Ledger' } })],
  ['CSV', '\ufeffTitre;Chapitre\r\nCrimson Ledger;12,5'],
])('imports a picked %s file', async (_format, content) => {
  mockPickedFile(content);
  await renderApp({ path: 'import', handlers: [catalogueHandler] });

  await pressButton('Choose a file');
  expect(await screen.findByRole('tab', { name: 'Matched, 1' })).toBeOnTheScreen();
  await pressButton('Import 1 series');

  expect(await screen.findByText('1 series imported')).toBeOnTheScreen();
});

test('says that the catalogue is incomplete when the device is offline', async () => {
  mockPickedFile('Crimson Ledger - ch 12');
  await renderApp({ path: 'import' });

  await pressButton('Choose a file');

  expect(await screen.findByText('The catalogue is not all here yet')).toBeOnTheScreen();
});

test('shares the CSV export from Settings', async () => {
  await renderApp({
    path: 'settings',
    series: [LEDGER],
    entries: [{ seriesId: '1', chapter: 100.2 }],
  });

  await pressButton(/^Export to a spreadsheet/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(mockFiles.get(shareAsync.mock.calls[0][0])).toContain('Crimson Ledger,Reading,100.2,');
});

describe('pickFile', () => {
  test('returns null when the picker is dismissed', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickFile()).toBeNull();
  });

  test('reads only the requested bytes', async () => {
    mockPickedFile('Crimson Ledger');

    expect(await (await pickFile()).readBytes(7)).toHaveLength(7);
  });

  test('deletes the cached copy on release', async () => {
    mockPickedFile('Crimson Ledger');

    (await pickFile()).releaseFile();

    expect(mockFiles.has(COPY_URI)).toBe(false);
  });
});
