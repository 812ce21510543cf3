import type { Config } from '../config.ts';

// SCAFFOLD
export interface AccountServices {}

export function createAccountServices(_config: Config): AccountServices {
  return {};
}
