import { appleCredentialSchema } from '@tracker/core/api/account';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { RADIUS, useIsDark } from '../ui/theme.ts';
import { AppleSignInError, type AppleButtonProps, type AppleSignIn } from './apple-sign-in.ts';

function AppleButton({ label, onPress }: AppleButtonProps) {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      accessibilityLabel={label}
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useIsDark() ? WHITE : BLACK}
      cornerRadius={RADIUS.md}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const expoAppleSignIn: AppleSignIn = {
  Button: AppleButton,
  isAvailable: isAvailableAsync,
  async requestCredential(nonce) {
    try {
      // No scope is requested: the app needs no email, and a real name must not reach a shared list.
      return appleCredentialSchema.parse(await signInAsync({ requestedScopes: [], nonce }));
    } catch (error) {
      if (isCancellation(error)) return null;
      throw new AppleSignInError('signInAsync failed', { cause: error });
    }
  },
};

// The native button draws nothing without an explicit width and height.
const styles = StyleSheet.create({ button: { width: '100%', height: 48 } });
