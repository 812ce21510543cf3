import type { AppleSignIn } from '@tracker/app/src/platform/apple-sign-in.ts';

// SCAFFOLD
export function createStandInAppleSignIn(_standInUrl: string): AppleSignIn {
  return {};
}
