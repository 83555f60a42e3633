import { readFile } from 'node:fs/promises';
import { tap } from './gestures';

/** Taps a button and returns the text of the file that it saves. */
export async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return readFile(await file.path(), 'utf8');
}
