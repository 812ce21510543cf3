import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppleSignInError } from '@tracker/app/src/platform/apple-sign-in.ts';
import { expoAppleSignIn } from '@tracker/app/src/platform/expo-apple-sign-in';
import { keychain } from '@tracker/app/src/platform/keychain';
import { signInAsync } from 'expo-apple-authentication';
import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'AFTER_FIRST_UNLOCK',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const CREDENTIAL = { identityToken: 'token', authorizationCode: 'code' };

function rejectSignIn(code) {
  signInAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
}

describe('Apple sign-in', () => {
  beforeEach(() => {
    signInAsync.mockResolvedValue({ ...CREDENTIAL, user: 'id', fullName: { givenName: 'Mina' } });
  });

  test('passes the nonce unchanged and requests no scope', async () => {
    await expoAppleSignIn.requestCredential('nonce');

    expect(signInAsync).toHaveBeenLastCalledWith({ requestedScopes: [], nonce: 'nonce' });
  });

  test('returns the token and the code, and no name', async () => {
    expect(await expoAppleSignIn.requestCredential('nonce')).toEqual(CREDENTIAL);
  });

  test('resolves to null when the reader cancels', async () => {
    rejectSignIn('ERR_REQUEST_CANCELED');

    expect(await expoAppleSignIn.requestCredential('nonce')).toBeNull();
  });

  test('reports any other failure', async () => {
    rejectSignIn('ERR_REQUEST_UNKNOWN');

    await expect(expoAppleSignIn.requestCredential('nonce')).rejects.toThrow(AppleSignInError);
  });

  if (Platform.OS === 'ios') {
    test("gives Apple's button an explicit size", async () => {
      await render(<expoAppleSignIn.Button label="Sign in" onPress={jest.fn()} />);

      expect(screen.getByLabelText('Sign in')).toHaveStyle({ width: '100%', height: 48 });
    });

    test("reports a press of Apple's button", async () => {
      const onPress = jest.fn();
      await render(<expoAppleSignIn.Button label="Sign in" onPress={onPress} />);

      await fireEvent(screen.getByLabelText('Sign in'), 'buttonPress');

      expect(onPress).toHaveBeenCalledTimes(1);
    });
  }
});

describe('the keychain', () => {
  test('stores the secret under a valid key, readable after the first unlock', async () => {
    await keychain.writeSecret('secret');

    expect(setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), 'secret', {
      keychainAccessible: AFTER_FIRST_UNLOCK,
    });
  });

  test('does not report a failed read as a missing secret', async () => {
    getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(keychain.readSecret()).rejects.toThrow('User interaction is not allowed');
  });
});
