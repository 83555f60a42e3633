import { randomUUID } from 'node:crypto';
import { createClient } from '@dlt/domain/contract/client';

/** No answer at all, or the one that says that the database is away. */
const isOutage = (error) => error instanceof TypeError || error.status === 503;

/** The way from the phones to whichever server is running. */
export class Line {
  constructor(tally) {
    this.tally = tally;
    this.cut();
  }

  cut() {
    this.server = new Promise((resolve) => (this.connect = resolve));
  }

  answered(count) {
    return new Promise((resolve) => (this.onAnswer = () => --count || resolve()));
  }

  /** Someone whose phone repeats an unanswered request, with its key, once a server is back. */
  phoneOf(person) {
    const api = createClient(async (request) => {
      const headers = { ...person.headers, 'idempotency-key': randomUUID() };
      for (;;) {
        const { server } = this;
        try {
          const answer = await (await server).request(request, headers);
          this.onAnswer?.();
          return answer;
        } catch (error) {
          if (server === this.server || !isOutage(error)) throw error;
          this.tally.add('requests cut off, and sent again');
        }
      }
    });
    return { ...person, api };
  }
}
