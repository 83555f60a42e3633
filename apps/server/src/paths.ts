import { fileURLToPath } from 'node:url';

// This file and the bundle both sit one folder below the server's root.
const fromServerRoot = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = fromServerRoot('migrations');
export const WEB_APP_FOLDER = fromServerRoot('../mobile/dist');
export const CACHE_FOLDER = fromServerRoot('../../node_modules/.cache');
