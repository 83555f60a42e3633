import { expect, test } from './support/fixtures';
import { button, sees, tap } from './support/gestures';

test('an invitee dismisses an invitation, and its owner sees when guessers have locked it', async ({
  town,
  phone,
}) => {
  const [owner, invitee] = [await town.customer(), await town.customer()];
  const link = await owner.api.inviteFamily({ body: { invitePhone: invitee.phone } });
  const invitees = await phone(invitee, { path: 'family' });
  await tap(invitees, 'Dismiss');
  await tap(invitees.getByRole('dialog'), 'Dismiss');
  await sees(invitees, /^Invite someone you trust/);

  const owners = await phone(owner, { path: 'family' });
  await sees(owners, link.code);
  for (let accounts = 0; accounts < 5; accounts++) {
    const { api } = await town.customer({ phone: invitee.phone });
    const guess = () => api.acceptInvitation({ params: link, body: { code: '0' } });
    await Promise.allSettled(Array.from({ length: 5 }, guess));
  }
  await sees(owners, 'Locked');
  await expect(button(owners, 'Copy the code')).toBeHidden();
});
