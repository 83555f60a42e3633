import type { ProviderKind } from '@dlt/domain/contract/providers';
import { useMe } from '@/hooks/useAccount';
import { useRemembered } from '@/hooks/useRemembered';

export type Side = 'customer' | ProviderKind;

export const TABS_BY_SIDE = {
  customer: ['Home', 'Bookings', 'Family', 'More'],
  instructor: ['Dashboard', 'Diary', 'Cash', 'More'],
  driver: ['Dashboard', 'Jobs', 'Cash', 'More'],
} as const;

export type TabName = (typeof TABS_BY_SIDE)[Side][number];

/** Whose tabs show. Until they choose, a verified provider starts at work. */
export function useSide(): [Side, (atWork: boolean) => void] {
  const { providerKind, roles } = useMe();
  const [atWork = roles.length > 1, setAtWork] = useRemembered<boolean>('atWork');
  return [atWork && providerKind ? providerKind : 'customer', setAtWork];
}
