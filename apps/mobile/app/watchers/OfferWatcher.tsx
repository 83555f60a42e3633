import type { ReactNode } from 'react';
import { useMyProvider } from '@/hooks/useAccount';
import { useListOffersQuery } from '@/store/offers';
import { OfferSheet } from '../screens/job/OfferSheet';

/** Brings up an online driver's offer over whichever screen is in front. */
export function OfferWatcher(): ReactNode {
  const provider = useMyProvider();
  const skip = provider?.kind !== 'driver' || !provider.online;
  const offer = useListOffersQuery({ query: {} }, { skip }).currentData?.items[0];
  return offer && <OfferSheet key={offer.id} offer={offer} />;
}
