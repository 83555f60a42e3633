import { api } from './api';
import { read, readLive, SHORT_WAIT_SECONDS, write } from './endpoints';

export const {
  useListFamilyLinksQuery,
  useInviteFamilyMutation,
  useAcceptInvitationMutation,
  useDismissInvitationMutation,
  useSetSharingMutation,
  useEndFamilyLinkMutation,
  useGetFamilyLocationQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    // A link shared for one trip pauses when that trip ends.
    listFamilyLinks: read(build, 'listFamilyLinks', ['Family', 'Trips']),
    inviteFamily: write(build, 'inviteFamily', ['Family']),
    acceptInvitation: write(build, 'acceptInvitation', ['Family']),
    dismissInvitation: write(build, 'dismissInvitation', ['Family']),
    setSharing: write(build, 'setSharing', ['Family']),
    endFamilyLink: write(build, 'endFamilyLink', ['Family']),
    getFamilyLocation: readLive(build, 'getFamilyLocation', SHORT_WAIT_SECONDS),
  }),
});
