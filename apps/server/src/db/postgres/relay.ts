import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@dlt/domain/time';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Topic, Wakeups } from '../../runtime/wakeups';
import { connectionTo } from './connect';

const CHANNEL = 'wakeups';
/** A payload holds under 8,000 bytes, and a topic takes up to 49. */
const TOPICS_PER_NOTIFY = 160;
/** Each NOTIFY rouses every process, so under load they are sent seldom and full. */
const MILLISECONDS_BETWEEN_NOTIFIES = 10;
const RECONNECT_DELAY = SECOND / 2;

/** Carries wake-ups to and from the other processes on a database. */
export class Relay {
  private readonly sender = randomUUID();
  private readonly unsent = new Set<Topic>();
  private listening?: pg.Client;
  private sending?: Promise<void>;
  private retry?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly url: string,
    private readonly wakeups: Wakeups,
    private readonly log: Logger,
  ) {
    wakeups.tellOthers = (topic) => {
      this.unsent.add(topic);
      this.sending ??= this.send();
    };
  }

  async connect(): Promise<void> {
    const client = new pg.Client({ ...connectionTo(this.url), query_timeout: 10 * SECOND })
      .on('notification', ({ payload = '' }) => this.receive(payload))
      .on('error', (err) => this.log.warn({ err }, 'Lost the wake-ups from other processes'))
      .once('end', () => {
        this.listening = undefined;
        if (!this.closed) this.retry = setTimeout(() => this.connect(), RECONNECT_DELAY);
      });
    try {
      await client.connect();
      await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    } catch {
      return client.end();
    }
    if (this.closed) return client.end();

    this.listening = client;
    // Anything may have changed while nobody was listening.
    this.wakeups.wakeAllHere();
    this.sending ??= this.send();
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    await this.sending;
    await this.listening?.end();
  }

  private receive(payload: string): void {
    const [sender, ...topics] = payload.split(' ');
    if (sender !== this.sender) topics.forEach((topic) => this.wakeups.wakeHere(topic as Topic));
  }

  /** One NOTIFY is in flight, and whatever is woken meanwhile goes in the next. */
  private async send(): Promise<void> {
    await setImmediate();
    while (this.listening && this.unsent.size > 0) {
      const client = this.listening;
      const topics = [...this.unsent].slice(0, TOPICS_PER_NOTIFY);
      topics.forEach((topic) => this.unsent.delete(topic));
      try {
        await client.query('select pg_notify($1, $2)', [
          CHANNEL,
          [this.sender, ...topics].join(' '),
        ]);
        if (this.unsent.size < TOPICS_PER_NOTIFY) await pause(MILLISECONDS_BETWEEN_NOTIFIES);
      } catch {
        topics.forEach((topic) => this.unsent.add(topic));
        this.listening = undefined;
        await client.end();
      }
    }
    this.sending = undefined;
  }
}
