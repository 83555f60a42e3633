import { button, fillIn, tap } from './gestures';
import { samplePhoto } from './town';

export async function pickFile(page, buffer = samplePhoto) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /^Choose/);
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function addPhotoAndContinue(page, pick = pickFile) {
  const stored = page.waitForResponse('**/uploads');
  await pick(page);
  await stored;
  await button(page, 'Choose another').waitFor();
  await tap(page, 'Continue');
}

/** An operator's action, confirmed in its sheet. */
export async function decide(desk, action, reason) {
  await tap(desk, action);
  const sheet = desk.getByRole('dialog');
  if (reason) await fillIn(sheet, { Reason: reason });
  await tap(sheet, action);
}
