const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that every run makes the same choices. */
export class Random {
  constructor(private state: number) {}

  /** From 0 up to, and excluding, 1. */
  getFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  getNumber(min: number, max: number): number {
    return min + this.getFraction() * (max - min);
  }

  /** Like getNumber, with values near the middle more likely. */
  getCenteredNumber(min: number, max: number): number {
    return (this.getNumber(min, max) + this.getNumber(min, max)) / 2;
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.getFraction() * items.length)];
    if (item === undefined) throw new Error('Cannot pick from an empty list');
    return item;
  }

  /** Each weight is a whole number. */
  pickWeightedKey<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    return this.pickItem(keys.flatMap((key) => Array<Key>(weights[key]).fill(key)));
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.getFraction() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}
