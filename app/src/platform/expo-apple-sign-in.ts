import type { AppleSignIn } from './apple-sign-in.ts';

// SCAFFOLD
export const expoAppleSignIn: AppleSignIn = {};
