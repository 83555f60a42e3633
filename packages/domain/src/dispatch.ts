import { between, MINUTE, SECOND } from './time';

export const SEARCH_LASTS = 3 * MINUTE;
export const OFFER_LASTS = 20 * SECOND;
export const DISPATCH_RADIUS_KM = 5;

/** A driver whose newest ping is older than this gets no offers. */
export const FRESH_FOR_OFFERS = 60 * SECOND;
export const OFFLINE_AFTER_SILENCE = 10 * MINUTE;

const ASK_AGAIN_AFTER = 60 * SECOND;

/** An offer lapses when it ends unanswered, for whatever reason. */
export type OfferStatus = 'live' | 'accepted' | 'declined' | 'lapsed';

interface PastOffer {
  driverId: string;
  status: OfferStatus;
  expiresAt: Date;
}

/**
 * Whom to pass over in each look for a ride's next driver: first everyone who was asked, then, if
 * some have waited long enough since letting an offer lapse, everyone but those.
 */
export function driversToPassOver(pastOffers: PastOffer[], now: Date): string[][] {
  const standing = pastOffers.filter(
    ({ status, expiresAt }) => status !== 'lapsed' || between(expiresAt, now) < ASK_AGAIN_AFTER,
  );
  const looks = standing.length < pastOffers.length ? [pastOffers, standing] : [pastOffers];
  return looks.map((offers) => offers.map(({ driverId }) => driverId));
}
