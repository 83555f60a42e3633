import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Dice {
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

export function seededDice(seed: number): Dice {
  const generator = mersenne(seed);
  const roll = (): number => uniformFloat64(generator);
  return {
    between: (low, high) => low + roll() * (high - low),
    chance: (probability) => roll() < probability,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(roll() * items.length)] as Item,
  };
}
