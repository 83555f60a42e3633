export const invite = (owner, invitePhone) => owner.api.inviteFamily({ body: { invitePhone } });

export const enterCode = ({ api }, { id, code }) =>
  api.acceptInvitation({ params: { id }, body: { code } });

export const linksOf = async ({ api }) => (await api.listFamilyLinks()).items;

/** An accepted link through which `viewer` watches `owner`. */
export async function linkUp(owner, viewer) {
  const { id } = await enterCode(viewer, await invite(owner, viewer.phone));
  const params = { id };
  return {
    params,
    look: (query) => viewer.api.getFamilyLocation({ params, query }),
    share: (sharing, trip) => owner.api.setSharing({ params, body: { sharing, tripId: trip?.id } }),
  };
}
