import { hash } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

export type Random = ReturnType<typeof createRandom>;

/** Returns a generator whose sequence depends only on `seedParts`. */
export function createRandom(...seedParts: (string | number)[]) {
  const digest = hash('md5', seedParts.join(':'), 'buffer');
  const generator = xoroshiro128plusFromState([0, 4, 8, 12].map(offset => digest.readInt32LE(offset)));
  const drawFloat = (minimum = 0, maximum = 1) => minimum + uniformFloat64(generator) * (maximum - minimum);
  const drawInteger = (minimum: number, maximum: number) => Math.floor(drawFloat(minimum, maximum + 1));

  return {
    drawFloat,
    /** Both bounds are inclusive. */
    drawInteger,
    drawBoolean: (probability: number) => drawFloat() < probability,
    drawItem: <Item>(items: Item[]) => items[drawInteger(0, items.length - 1)],
    shuffleItems: <Item>(items: Item[]) =>
      sortBy(
        items.map(item => ({ item, order: drawFloat() })),
        ['order'],
      ).map(({ item }) => item),
    /** A Poisson-distributed count. */
    drawCount(mean: number) {
      let count = 0;
      for (let product = drawFloat(); product > Math.exp(-mean); product *= drawFloat()) count += 1;
      return count;
    },
  };
}
