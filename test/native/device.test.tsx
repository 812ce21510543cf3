import { device } from '@tracker/app/src/platform/device.ts';
import { parseHttpUrl } from '@tracker/core/http-url';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { emitNetworkState } from './support/network.ts';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const OFFLINE = { isConnected: false, type: 'NONE' };
const WIFI = { isConnected: true, type: 'WIFI' };
const CELLULAR = { isConnected: true, type: 'CELLULAR' };

test.each([
  ['a return from offline', OFFLINE, WIFI, 1],
  ['a change of network type', WIFI, CELLULAR, 1],
  ['a repeated state', WIFI, { ...WIFI }, Platform.OS === 'android' ? 0 : 1],
  ['a disconnection', WIFI, OFFLINE, 0],
])('counts the reconnections of %s', (_, previousState, nextState, expectedCount) => {
  const listener = jest.fn();
  emitNetworkState(previousState);
  device.subscribeToReconnect(listener);

  emitNetworkState(nextState);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('a retried launch does not open a database file twice', async () => {
  const execAsync = jest.fn().mockRejectedValueOnce(new Error('database or disk is full'));
  openDatabaseAsync.mockResolvedValue({ execAsync });
  await expect(device.openDatabase('library.db')).rejects.toThrow('disk is full');

  await device.openDatabase('library.db');

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

describe("with Expo's URL", () => {
  test.each(['https://example.com／1', 'https://example\u200d.com', 'https://example.com：80'])(
    'the link %s, which the server would refuse, is invalid',
    (link) => {
      expect(URL.canParse(link)).toBe(true);
      expect(parseHttpUrl(link)).toBeNull();
    },
  );

  test.each(['https://웹툰.example/１화', 'https://example.com:8080?page=1'])(
    'the link %s is valid',
    (link) => {
      expect(parseHttpUrl(link)).toBe(link);
    },
  );
});
