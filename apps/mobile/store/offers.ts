import { api } from './api';
import { readLive, SHORT_WAIT_SECONDS, write } from './endpoints';

export const { useListOffersQuery, useAcceptOfferMutation, useDeclineOfferMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listOffers: readLive(build, 'listOffers', SHORT_WAIT_SECONDS, ['Offers']),
      acceptOffer: write(build, 'acceptOffer', ['Offers', 'Trips']),
      declineOffer: write(build, 'declineOffer', ['Offers']),
    }),
  });
