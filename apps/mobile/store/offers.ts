import { api } from './api';
import { readLive, write } from './endpoints';

const OFFER_WAIT_SECONDS = 5;

export const { useListOffersQuery, useAcceptOfferMutation, useDeclineOfferMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listOffers: readLive(build, 'listOffers', OFFER_WAIT_SECONDS, ['Offers']),
      acceptOffer: write(build, 'acceptOffer', ['Offers', 'Trips']),
      declineOffer: write(build, 'declineOffer', ['Offers']),
    }),
  });
