import { expect, test } from './support/fixtures';
import { button, choose, sees, tap, toggle } from './support/gestures';

test('settings are saved to the account, and signing out clears the device', async ({
  town,
  phone,
}) => {
  const person = await town.customer();
  const page = await phone(person, {
    path: 'settings',
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await tap(page, 'Copy my user id');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(person.id);

  const lostPhone = town.server.client((await town.server.signIn(person.authId)).token);
  await tap(page, /^Sign out other devices/);
  await tap(page, 'Sign them out');
  await sees(page, 'Only this device is signed in now.');
  await expect(lostPhone.getMe()).rejects.toMatchObject({ status: 401 });

  for (const name of ['Reminders', 'Family', 'Pickup code']) await toggle(page, name);
  await tap(page, /Language/);
  await choose(page, 'Español');
  await expect(page.getByRole('switch', { name: 'Recordatorios' })).not.toBeChecked();
  expect(await person.api.getPreferences()).toEqual({
    language: 'es',
    mutedTopics: ['reminders', 'family'],
    pickupCode: true,
  });

  await page.reload();
  await tap(page, 'Cerrar sesión');
  await tap(page.getByRole('dialog'), 'Cerrar sesión');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(person.api.getMe()).rejects.toMatchObject({ status: 401 });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify([localStorage, sessionStorage])))
    .not.toContain(person.id);
});
