import { minBy, range } from 'es-toolkit';
import type { House } from '../content';
import { hasDigit, wordsOf } from './words';

const WIDEST_RANGE = 60;

/** The numbers that find a house: "43-47" answers to 43, 45 and 47, and "Unit 2" to 2. */
export function numbersIn(written: string): string[] {
  const plain = written.replace(/(\d) ([a-z])\b/gi, '$1$2');
  const [, low = 0, high = 0] = /(\d+)\s*[-–]\s*(\d+)/.exec(plain)?.map(Number) ?? [];
  const step = (high - low) % 2 === 0 ? 2 : 1;
  const between = high - low <= WIDEST_RANGE ? range(low + step, high, step) : [];
  return [...wordsOf(plain).filter(hasDigit), ...between.map(String)];
}

/** Under each number, a house that has just that number comes before one that spans it. */
export function indexByNumber(houses: House[]): Map<string, House[]> {
  const index = new Map<string, House[]>();
  for (const house of houses.toSorted((a, b) => a.number.length - b.number.length)) {
    for (const number of numbersIn(house.number)) {
      index.set(number, [...(index.get(number) ?? []), house]);
    }
  }
  return index;
}

/** The best guess at where along a street an unknown number is. */
export function closestInNumber(houses: House[], typed: string): House | undefined {
  const gapTo = ({ number }: House): number => Math.abs(parseInt(number) - parseInt(typed));
  return minBy(
    houses.filter((house) => !Number.isNaN(gapTo(house))),
    gapTo,
  );
}
