import type { AppleCredential } from '@tracker/core/api/account';
import type { ComponentType } from 'react';

/** The system could not complete the sign-in, for example because it has no Apple Account. */
export class AppleSignInError extends Error {}

export interface AppleButtonProps {
  /** The accessible name, in the app's language. */
  label: string;
  onPress: () => void;
}

export interface AppleSignIn {
  isAvailable: () => Promise<boolean>;
  /** Opens the system's sign-in sheet. Resolves to null if the reader cancels. */
  requestCredential: (nonce: string) => Promise<AppleCredential | null>;
  /** Render it only where `isAvailable` resolves to true. */
  Button: ComponentType<AppleButtonProps>;
}
