import { backUp } from '../db/backup/backUp';
import { restore } from '../db/backup/restore';
import { visitDatabase } from '../db/open';
import { createLog } from '../runtime/log';

export async function runBackup(file: string, database: string): Promise<void> {
  await visitDatabase(database, createLog(), (db) => backUp(db, file));
  console.log(`Backed up to ${file}.`);
}

export async function runRestore(file: string, database: string): Promise<void> {
  await restore(file, database, createLog());
  console.log(`Restored ${file}.`);
}
