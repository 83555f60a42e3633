import type { User } from '@dlt/domain/contract/accounts';
import type { RegionInfo } from '@dlt/domain/contract/places';
import type { ProviderProfile } from '@dlt/domain/contract/providers';
import { useAppSelector } from '@/store';
import { useGetMyProviderQuery } from '@/store/account';

function known<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error('Screens mount only once the account has loaded');
  return value;
}

export const useMe = (): User => known(useAppSelector((state) => state.account.me));

export const useRegion = (): RegionInfo => known(useAppSelector((state) => state.account.region));

/** Undefined while it loads, and for someone who has never applied. */
export function useMyProvider(): ProviderProfile | undefined {
  return useGetMyProviderQuery(undefined, {
    skip: !useMe().providerKind,
    refetchOnMountOrArgChange: false,
  }).data;
}
