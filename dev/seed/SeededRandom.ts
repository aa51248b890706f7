import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export class SeededRandom {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  drawBoolean(truePercentage: number): boolean {
    return this.drawInteger(1, 100) <= truePercentage;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('items must not be empty.');
    }
    return item;
  }
}
