import type { Entry } from './entries';
import { straysAllowedIn, tellingTerms, type Term } from './terms';

/** Bounds a query's work. A long one costs more to match, and its hits say more about the winner. */
const MATCHING_BUDGET = 8000;

type Postings = Map<string, number[]>;

function postingsOf(entries: Entry[], wordsIn: (entry: Entry) => string[]): Postings {
  const postings: Postings = new Map();
  entries.forEach((entry, position) => {
    for (const word of new Set(wordsIn(entry))) {
      if (!postings.has(word)) postings.set(word, []);
      postings.get(word)?.push(position);
    }
  });
  return postings;
}

/** Narrows the gazetteer to the few entries that are worth matching word by word. */
export class EntryIndex {
  private readonly inNames: Postings;
  private readonly inSurroundings: Postings;

  constructor(private readonly entries: Entry[]) {
    this.inNames = postingsOf(entries, ({ names }) => names.flatMap(({ words }) => words));
    this.inSurroundings = postingsOf(entries, ({ surroundings }) => surroundings);
  }

  words(): Set<string> {
    return new Set([...this.inNames.keys(), ...this.inSurroundings.keys()]);
  }

  /** The entries that some term names, and that leave few enough terms unexplained. */
  candidatesFor(terms: Term[]): Entry[] {
    const telling = tellingTerms(terms);
    const needed = telling.length - straysAllowedIn(terms);
    const naming = this.countHits(terms, [this.inNames]);
    const fitting = this.countHits(telling, [this.inNames, this.inSurroundings]);
    const candidates: { entry: Entry; hits: number }[] = [];
    this.entries.forEach((entry, at) => {
      const names = naming[at] ?? 0;
      const fits = fitting[at] ?? 0;
      if (names > 0 && fits >= needed) candidates.push({ entry, hits: names + fits });
    });
    return candidates
      .sort((a, b) => b.hits - a.hits)
      .slice(0, MATCHING_BUDGET / terms.length ** 2)
      .map(({ entry }) => entry);
  }

  /** For each entry, how many of the terms it is filed under. */
  private countHits(terms: Term[], lists: Postings[]): Uint8Array {
    const counts = new Uint8Array(this.entries.length);
    for (const { meanings } of terms) {
      const before = counts.slice();
      for (const word of meanings.keys()) {
        for (const postings of lists) {
          postings.get(word)?.forEach((at) => (counts[at] = (before[at] ?? 0) + 1));
        }
      }
    }
    return counts;
  }
}
