import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** One of the app's own modules. Node takes them for CommonJS, whose names it cannot import. */
export const fromApp = (path) => require(`../../apps/mobile/${path}`);
