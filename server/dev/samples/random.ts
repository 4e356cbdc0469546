import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export function pickItem<Item>(random: RandomGenerator, items: readonly Item[]): Item {
  if (items.length === 0) throw new RangeError('items must not be empty');
  return items[uniformInt(random, 0, items.length - 1)] as Item;
}

/** Returns a shuffled copy of `items` (Fisher–Yates). */
export function shuffleItems<Item>(random: RandomGenerator, items: readonly Item[]): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = uniformInt(random, 0, index);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex] as Item, shuffled[index] as Item];
  }
  return shuffled;
}
