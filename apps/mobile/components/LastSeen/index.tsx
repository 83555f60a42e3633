import type { Position } from '@dlt/domain/contract/tracking';
import { HOUR, MINUTE, SECOND } from '@dlt/domain/time';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';

const STALE_AFTER = 30 * SECOND;

/** The server gives a position's age. From then on it is counted here, so it also grows offline. */
function useAge(position: Position): number {
  const [held, setHeld] = useState({ position, for: 0 });
  useEffect(() => {
    const receivedAt = Date.now();
    const ticking = setInterval(() => setHeld({ position, for: Date.now() - receivedAt }), SECOND);
    return () => clearInterval(ticking);
  }, [position]);
  return position.ageSeconds * SECOND + (held.position === position ? held.for : 0);
}

/** Says how old a position is, once it is no longer fresh. */
export function LastSeen({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  const age = useAge(position);
  if (age <= STALE_AFTER) return null;

  const inUnits = (unit: 'seconds' | 'minutes' | 'hours', length: number): string =>
    t(`map.lastSeen.${unit}`, { count: Math.floor(age / length) });
  const label =
    age < 5 * MINUTE
      ? inUnits('seconds', SECOND)
      : age < 2 * HOUR
        ? inUnits('minutes', MINUTE)
        : inUnits('hours', HOUR);
  return <Badge signal="warning" icon="time-outline" label={label} />;
}
