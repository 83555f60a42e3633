import { accountStorage } from '@/device/accountStorage';
import { sessionVault } from '@/device/sessionVault';
import { observable } from '@/utils/observable';

export interface Session {
  token: string;
  accountId: string;
}

/** Null when signed out, and undefined until the vault has been read. */
export const session = observable<Session | null | undefined>(undefined);

/** A vault that cannot be read throws, which is not a sign-out. */
export async function loadSession(): Promise<Session | null> {
  if (session.get() === undefined) {
    const stored = await sessionVault.read();
    if (session.get() === undefined) session.set(stored ? (JSON.parse(stored) as Session) : null);
  }
  return session.get() ?? null;
}

export async function beginSession(opened: Session): Promise<void> {
  await sessionVault.write(JSON.stringify(opened));
  session.set(opened);
}

type CleanUp = () => Promise<unknown> | void;
const cleanUps = new Set<CleanUp>();

/** Registers something to stop or erase at sign-out. Returns the function that unregisters it. */
export function whenSessionEnds(cleanUp: CleanUp): () => void {
  cleanUps.add(cleanUp);
  return () => cleanUps.delete(cleanUp);
}

async function eraseStored({ accountId }: Session): Promise<void> {
  for (const key of await accountStorage.getAllKeys())
    if (key.includes(accountId)) await accountStorage.removeItem(key);
}

/** Returns to Sign-in, and leaves nothing of the account on this device. */
export async function endSession(): Promise<void> {
  const ended = session.get();
  const erasing = [sessionVault.clear, ...cleanUps].map(async (cleanUp) => cleanUp());
  session.set(null);
  await Promise.allSettled(erasing);
  if (ended) await eraseStored(ended);
}
