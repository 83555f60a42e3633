import Flatbush from 'flatbush';
import { kmBetween, type Box, type Position } from './geometry';

function treeOf(boxes: Box[]): Flatbush | undefined {
  if (boxes.length === 0) return undefined;
  const tree = new Flatbush(boxes.length);
  for (const box of boxes) tree.add(...box);
  tree.finish();
  return tree;
}

/** Finds the items that touch a box, in their given order. */
export function indexByBox<Item>(items: Item[], boxOf: (item: Item) => Box): (box: Box) => Item[] {
  const tree = treeOf(items.map(boxOf));
  return (box) =>
    (tree?.search(...box) ?? []).sort((a, b) => a - b).map((index) => items[index] as Item);
}

export type Nearest<Item> = (to: Position, withinKm?: number) => Item | undefined;

export function indexByDistance<Item extends { at: Position }>(items: Item[]): Nearest<Item> {
  // Degrees of longitude are shorter than degrees of latitude.
  const squeeze = Math.cos(((items[0]?.at[1] ?? 0) * Math.PI) / 180);
  const flat = ([lon, lat]: Position): Position => [lon * squeeze, lat];
  const tree = treeOf(items.map(({ at }) => [...flat(at), ...flat(at)]));

  return (to, withinKm = Infinity) =>
    tree
      ?.neighbors(...flat(to), 1)
      .map((index) => items[index] as Item)
      .find(({ at }) => kmBetween(at, to) <= withinKm);
}
