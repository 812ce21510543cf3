import { hash } from 'node:crypto';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` always gives the same sequence. */
export function createRandom(seed: string) {
  const generator = mersenne(hash('sha1', seed, 'buffer').readInt32BE());
  const getFloat = (min: number, max: number) => min + uniformFloat64(generator) * (max - min);
  const getInteger = (min: number, max: number) => Math.floor(getFloat(min, max + 1));
  return {
    getFloat,
    /** Both bounds are inclusive. */
    getInteger,
    getBoolean: (probability = 0.5) => getFloat(0, 1) < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}
