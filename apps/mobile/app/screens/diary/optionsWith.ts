import type { Option } from '@/components/Chip';

/** The usual choices in order, with the present value among them even if the API set an odd one. */
export function optionsWith(
  usual: number[],
  present: number,
  labelOf: (value: number) => string,
): Option<number>[] {
  return [...new Set([...usual, present])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: labelOf(value) }));
}
