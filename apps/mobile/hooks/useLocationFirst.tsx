import { useState, type ReactNode } from 'react';
import { LocationHelp } from '@/components/LocationHelp';
import { Sheet } from '@/components/Sheet';
import { useLocationAccess } from './useLocationAccess';

interface LocationFirst {
  /** Asks for permission if need be. A no brings up the explanation. */
  mayShare: () => Promise<boolean>;
  explanation: ReactNode;
}

/** For a provider's actions that start sharing their position. */
export function useLocationFirst(refusedTitle: string): LocationFirst {
  const { ask, canShare } = useLocationAccess();
  const [refused, setRefused] = useState(false);
  if (refused && canShare) setRefused(false);

  return {
    async mayShare() {
      const allowed = await ask();
      setRefused(!allowed);
      return allowed;
    },
    explanation: (
      <Sheet open={refused} onClose={() => setRefused(false)} title={refusedTitle}>
        <LocationHelp purpose="work" />
      </Sheet>
    ),
  };
}
