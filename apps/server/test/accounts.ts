import { randomUUID } from 'node:crypto';
import { openSession } from '../src/features/signIn/sessions';

/** Someone just signed in, whose every request carries its own Idempotency-Key, as the app's do. */
export async function signIn(town, subject, moreHeaders = {}) {
  const { token, accountId } = await openSession(town.ctx, subject);
  const headers = {
    ...moreHeaders,
    authorization: `Bearer ${token}`,
    get 'idempotency-key'() {
      return randomUUID();
    },
  };
  return { id: accountId, subject, headers, api: town.client(headers) };
}

export async function signUp(town, name, phone) {
  const person = await signIn(town, `issuer|${randomUUID()}`);
  await person.api.putMe({ body: { name, phone } });
  return { ...person, name, phone };
}
