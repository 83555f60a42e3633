/** What a waiting poll can wait for. The id is a trip's, a family link's or a user's. */
export type Topic = `${'trip' | 'family-link' | 'offers' | 'inbox'}:${string}`;

/** Tells waiting polls to look again. A wake-up carries no data, so it cannot leak any. */
export class Wakeups {
  private readonly listeners = new Map<Topic, Set<() => void>>();

  /** Set where other processes share the database. */
  tellOthers?: (topic: Topic) => void;

  wake(topic: Topic): void {
    this.wakeHere(topic);
    this.tellOthers?.(topic);
  }

  wakeHere(topic: Topic): void {
    this.listeners.get(topic)?.forEach((listener) => listener());
  }

  wakeAllHere(): void {
    for (const topic of this.listeners.keys()) this.wakeHere(topic);
  }

  /** Returns the function that stops listening. */
  listen(topic: Topic, listener: () => void): () => void {
    const listeners = this.listeners.get(topic) ?? new Set();
    this.listeners.set(topic, listeners.add(listener));
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.listeners.delete(topic);
    };
  }
}
