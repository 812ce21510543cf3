import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COVER_TIMEOUT_MS, loadCover } from '@tracker/app/src/features/top-five/load-cover.ts';
import { capturePng } from '@tracker/app/src/platform/capture-png';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { buildSeries, renderApp } from './support/render-app.tsx';

const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
const mockFiles = new Map([['file:///tmp/capture.png', PNG_BYTES]]);

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments) {
    const uri = segments.join('/');
    return {
      uri,
      create: jest.fn(),
      write: (content) => mockFiles.set(uri, content),
      bytes: async () => mockFiles.get(uri),
    };
  },
}));

beforeEach(() => {
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/tmp/capture.png', android: 'file:///tmp/capture.png' }),
  );
});

async function pressShare() {
  await renderApp({
    series: [buildSeries(1, 'Crimson Ledger')],
    entries: [{ seriesId: '1' }],
    actions: [updateProfile({ topFive: ['1'] })],
    path: 'top-five',
  });
  await fireEvent.press(await screen.findByRole('button', { name: 'Share image' }));
}

test('the share sheet receives the captured PNG', async () => {
  await pressShare();

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/top-5.png', { mimeType: 'image/png' }),
  );
  expect(mockFiles.get('file:///cache/top-5.png')).toEqual(PNG_BYTES);
});

test('a failed capture is reported', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  captureRef.mockRejectedValue(new Error('The view cannot be captured'));

  await pressShare();

  expect(await screen.findByText('The image could not be shared. Try again.')).toBeOnTheScreen();
});

test('an empty top 5 has no card to share', async () => {
  await renderApp({ path: 'top-five' });

  expect(await screen.findByText('Your top 5 is empty')).toBeOnTheScreen();
});

test('the capture size is in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await capturePng({ current: null }, { width: 1080, height: 1350 });

  expect(captureRef.mock.lastCall[1]).toMatchObject(
    Platform.select({ ios: { width: 360, height: 450 }, android: { width: 1080, height: 1350 } }),
  );
});

describe('loadCover', () => {
  const URLS = { coverUrl: 'https://server.example/1', sourceCoverUrl: 'https://source.example/1' };

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('prefers the large copy', async () => {
    jest.spyOn(Image, 'loadAsync').mockImplementation(async (url) => ({ url }));

    expect(await loadCover(URLS)).toEqual({ url: `${URLS.coverUrl}?size=large` });
  });

  test('falls back to the source when the server has no copy', async () => {
    jest.spyOn(Image, 'loadAsync').mockImplementation(async (url) => {
      if (url !== URLS.sourceCoverUrl) throw new Error('404');
      return { url };
    });

    expect(await loadCover(URLS)).toEqual({ url: URLS.sourceCoverUrl });
  });

  test('takes the medium copy when the large one times out', async () => {
    jest
      .spyOn(Image, 'loadAsync')
      .mockImplementation(async (url) =>
        url.endsWith('medium') ? { url } : new Promise(() => {}),
      );

    const cover = loadCover(URLS);
    await jest.advanceTimersByTimeAsync(COVER_TIMEOUT_MS);

    expect(await cover).toEqual({ url: `${URLS.coverUrl}?size=medium` });
  });
});
