import { expect, test } from '../support/fixtures';
import { openTab, sees, tap } from '../support/gestures';

test('9. A family member who accepts sees the live location, and then "Sharing paused"', async ({
  town,
  phone,
}) => {
  const [learner, parent] = [
    await town.customer({ name: 'Sample Learner' }),
    await town.customer({ name: 'Sample Parent', phone: '+44 7700 900555' }),
  ];
  const owner = await phone(learner, { path: 'family', at: town.place(0, 0) });
  const viewer = await phone(parent, { path: 'family' });

  await tap(owner, 'Invite someone');
  await owner.getByLabel('Their phone number').fill('07700 900555');
  await tap(owner, 'Get the code');
  const code = await owner.getByText(/^\d{6}$/).textContent();

  await tap(viewer, 'Enter the code');
  const codeBox = viewer.getByRole('textbox', { name: 'Code' });
  await codeBox.fill(code === '000000' ? '000001' : '000000');
  await tap(viewer, 'Accept');
  await expect(viewer.getByText('That is not the code. Tries left: 4.')).toBeVisible();
  await expect(viewer.getByText('Sample Learner')).toHaveCount(0);
  await codeBox.fill(code);
  await tap(viewer, 'Accept');

  await tap(viewer, 'View map');
  await expect(viewer.getByText('Position of their phone')).toBeVisible();
  await openTab(owner, 'Home');
  await tap(owner, 'Sharing your location with Sample Parent');
  await tap(owner, 'Invite someone');
  await expect(owner.getByRole('dialog')).toBeVisible();
  await owner.goBack();
  await expect(owner.getByRole('dialog')).toBeHidden();
  await openTab(owner, 'Family');

  const sharing = owner.getByRole('switch', { name: 'Sample Parent' });
  await sharing.click();
  await sees(viewer, 'Sharing paused');
  await expect(viewer.getByText('Position of their phone')).toHaveCount(0);

  await sharing.click();
  await expect(viewer.getByText('Position of their phone')).toBeVisible();

  await tap(owner, 'Revoke: Sample Parent');
  await tap(owner, 'Revoke');
  await expect(viewer.getByText('This location is no longer shared with you.')).toBeVisible();
});
