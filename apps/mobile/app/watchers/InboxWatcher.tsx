import type { ReactNode } from 'react';

export function InboxWatcher(): ReactNode {
  return null;
}
