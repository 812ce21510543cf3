import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A word or a title template in English, Korean, Chinese and, optionally, French. */
type Translations = string[];

export interface Theme {
  /** Every series of the theme has these, and some of `optionalGenres`. */
  genres: string[];
  optionalGenres: string[];
  /** `{role}`, `{setting}` and `{adjective}` take a word from `words`. */
  templates: Translations[];
  words: Record<string, Translations[]>;
}

export function readThemes(): Theme[] {
  return JSON.parse(readFileSync(path.join(import.meta.dirname, 'themes.json'), 'utf8')) as Theme[];
}
