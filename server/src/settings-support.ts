import { z } from 'zod';
import { CommandError } from './command-error.ts';

export const commaSeparatedSchema = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

export class ConfigError extends CommandError {
  constructor(problems: string[]) {
    super(['Invalid settings (see docs/operating.md):', ...problems].join('\n  '));
  }
}
