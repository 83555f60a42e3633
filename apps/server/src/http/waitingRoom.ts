import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyInstance {
    waitingRoom: WaitingRoom;
  }
}

const tooManyWaiting = (limit: number): Refusal =>
  new Refusal(429, 'too_many_waiting', {
    en: `An account can have ${limit} requests waiting at once. Close the app on another device.`,
    es: `Una cuenta puede tener ${limit} peticiones en espera a la vez. Cierra la aplicación en otro dispositivo.`,
  });

/** The polls that are waiting, so that each account's are limited and a shutdown can release all. */
export class WaitingRoom {
  private readonly byAccount = new Map<string | undefined, Set<() => void>>();
  closed = false;
  size = 0;

  constructor(private readonly limitPerAccount: number) {}

  /** Returns the function that leaves. */
  enter(accountId: string | undefined, release: () => void): () => void {
    const polls = this.byAccount.get(accountId) ?? new Set();
    if (polls.size >= this.limitPerAccount) throw tooManyWaiting(this.limitPerAccount);
    this.byAccount.set(accountId, polls.add(release));
    this.size++;
    if (this.closed) release();

    return () => {
      this.size--;
      polls.delete(release);
      if (polls.size === 0) this.byAccount.delete(accountId);
    };
  }

  close(): void {
    this.closed = true;
    for (const polls of this.byAccount.values()) polls.forEach((release) => release());
  }
}
