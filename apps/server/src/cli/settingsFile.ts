import { readFile } from 'node:fs/promises';
import { settingsFile, type Settings } from '../runtime/settings';

export async function readSettings(path?: string): Promise<Settings> {
  return settingsFile.parse(path ? JSON.parse(await readFile(path, 'utf8')) : {});
}
