/**
 * A stretch of time in epoch milliseconds, with its start and without its end. Numbers and not
 * Dates, because one request can work through thousands.
 */
export interface Span {
  start: number;
  end: number;
}

export function spanOf(start: Date | string, end: Date | string): Span {
  return { start: new Date(start).getTime(), end: new Date(end).getTime() };
}

export function datesOf({ start, end }: Span): { start: Date; end: Date } {
  return { start: new Date(start), end: new Date(end) };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function contains(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function widen({ start, end }: Span, before: number, after = before): Span {
  return { start: start - before, end: end + after };
}

/** The same time as the fewest spans, in order: those that touch or overlap become one. */
export function join(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (start < end) joined.push({ start, end });
  }
  return joined;
}

export function subtract(spans: readonly Span[], cuts: readonly Span[]): Span[] {
  const holes = join(cuts);
  return join(spans).flatMap((span) => {
    const pieces: Span[] = [];
    let start = span.start;
    for (const hole of holes.filter((candidate) => overlaps(candidate, span))) {
      if (start < hole.start) pieces.push({ start, end: hole.start });
      start = hole.end;
    }
    return start < span.end ? [...pieces, { start, end: span.end }] : pieces;
  });
}

export function clip(spans: readonly Span[], window: Span): Span[] {
  return join(
    spans.map(({ start, end }) => ({
      start: Math.max(start, window.start),
      end: Math.min(end, window.end),
    })),
  );
}
