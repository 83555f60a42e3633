import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { whenSessionEnds } from '@/config/session';

const folder = new Directory(Paths.cache, 'downloads');

// Not straight after sharing: on Android the chosen app may read the file later.
whenSessionEnds(() => {
  if (folder.exists) folder.delete();
});

/** Offers the file in the system's share sheet, from which it can be saved or sent. */
export async function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
