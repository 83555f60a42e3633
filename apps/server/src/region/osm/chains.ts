import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Line, Position } from '../geometry';

const startOf = (line: Line): string => String(line[0]);
const endOf = (line: Line): string => String(line.at(-1));

export const isRing = (line: Line): boolean => line.length > 3 && startOf(line) === endOf(line);

/** Joins lines end to end. A coastline's direction has a meaning, so its lines may not be turned. */
export function joinLines(lines: Line[], { mayTurn }: { mayTurn: boolean }): Line[] {
  const unused = new Set(lines);
  const byEnd = new Map<string, Line[]>();
  for (const line of lines) {
    for (const end of [startOf(line), endOf(line)])
      byEnd.set(end, [...(byEnd.get(end) ?? []), line]);
  }

  /** An unused line, turned if need be so that `tipOf` it is at `joint`. */
  function take(joint: string, tipOf: (line: Line) => string): Line | undefined {
    const line = byEnd
      .get(joint)
      ?.find((each) => unused.has(each) && (mayTurn || tipOf(each) === joint));
    if (!line) return undefined;
    unused.delete(line);
    return tipOf(line) === joint ? line : line.toReversed();
  }

  const chains: Line[] = [];
  for (let chain of unused) {
    unused.delete(chain);
    while (!isRing(chain)) {
      const after = take(endOf(chain), startOf);
      const before = after ? undefined : take(startOf(chain), endOf);
      if (after) chain = chain.concat(after.slice(1));
      else if (before) chain = before.concat(chain.slice(1));
      else break;
    }
    chains.push(chain);
  }
  return chains;
}

export const encloses = (rings: Line[], at: Position): boolean =>
  booleanPointInPolygon(at, { type: 'Polygon', coordinates: rings });

/** Gives each outline the holes that lie in it. */
export function polygonsOf(outlines: Line[], holes: Line[]): Line[][] {
  return outlines.map((outline) => [
    outline,
    ...holes.filter((hole) => hole.slice(0, 2).every((at) => encloses([outline], at))),
  ]);
}
