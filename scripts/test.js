import { findOrInstallBrowser } from './browser.js';
import { step } from './shell.js';

const CHROMIUM = await findOrInstallBrowser();

step('Lint', 'npm run -s lint');
step('Types', 'npm run -s types');
step('Rules and server', 'vitest run --project domain --project server --reporter dot');
step('App, as on iOS and Android', 'npm test -s -w @dlt/mobile');
step('App, in a browser', 'playwright test --config e2e', { CHROMIUM });
