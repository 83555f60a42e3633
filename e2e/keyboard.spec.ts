import { expect, test } from './support/fixtures';

test('a keyboard alone works tabs, switches, sheets and radios', async ({ town, phone }) => {
  const page = await phone(await town.customer());
  const control = (role, name) => page.getByRole(role, { name });
  const press = (key) => page.keyboard.press(key);

  await control('tab', 'Home').press('ArrowLeft');
  await press('Space');
  await expect(control('main', 'More').locator(':focus')).toBeAttached();
  await expect(page).toHaveTitle('More · Driving Lessons Taxi');

  await control('button', 'Settings').press('Enter');
  await expect(control('main', 'Settings').locator(':focus')).toBeAttached();
  await press('Tab');
  await expect(control('button', 'Back')).toBeFocused();

  await control('switch', 'Reminders').press('Space');
  await expect(control('switch', 'Reminders')).not.toBeChecked();

  await control('button', 'Language').press('Enter');
  await control('radio', 'English').press('ArrowDown');
  await press('Space');
  await expect(control('button', 'Idioma')).toBeFocused();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');

  await control('button', 'Atrás').press('Enter');
  await expect(control('button', 'Ajustes')).toBeFocused();
});
