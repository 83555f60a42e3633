import { statSync, utimesSync } from 'node:fs';
import { fromRoot, step } from './shell.js';

const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs;

export function installIfNeeded() {
  const record = fromRoot('node_modules/.package-lock.json');
  if (changedAt(record) >= changedAt(fromRoot('package-lock.json'))) return;

  const command = changedAt(record) ? 'install' : 'ci';
  step('Installing packages', `npm ${command} --include=dev --no-audit --no-fund --loglevel=error`);
  utimesSync(record, new Date(), new Date());
}
