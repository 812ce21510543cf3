import { readFileSync } from 'node:fs';
import { SERIES_TYPES } from '@tracker/core/catalogue/series';
import { CommandError } from '@tracker/server/command-error';
import { z } from 'zod';

function createListSchema<Item>(itemSchema: z.ZodType<Item, Item>) {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}

/** One line of a `CATALOGUE` file. */
export const catalogueLineSchema = z.object({
  muId: z.int().positive(),
  title: z.string(),
  type: z.enum(SERIES_TYPES),
  aliases: createListSchema(z.object({ title: z.string(), lang: z.string().nullish() })),
  genres: createListSchema(z.string()),
  authors: createListSchema(z.string()),
  longStrip: z.boolean().nullish(),
  status: z.enum(['releasing', 'completed', 'hiatus', 'cancelled', '']).nullish(),
  statusText: z.string().nullish(),
  chapters: z.number().nullish(),
  year: z.int().nullish(),
  anilistPopularity: z.int().nullish(),
  muRating: z.number().nullish(),
  officialUrlEn: z.string().nullish(),
  officialUrlFr: z.string().nullish(),
  officialUrlOriginal: z.string().nullish(),
});
export type CatalogueLine = z.output<typeof catalogueLineSchema>;
export type CatalogueLineInput = z.input<typeof catalogueLineSchema>;

function parseLine(text: string, location: string): CatalogueLine {
  try {
    return catalogueLineSchema.parse(JSON.parse(text));
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : 'Expected JSON';
    throw new CommandError(`${location} is not a series (see docs/catalogue.md):\n${problem}`);
  }
}

export function readCatalogueFile(filePath: string): CatalogueLine[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .flatMap((line, index) => (line ? parseLine(line, `${filePath}:${index + 1}`) : []));
}
