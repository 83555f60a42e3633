// npm runs `prepare` to pack this project and to install it from git, which both need the build.
// It also runs it after a plain install in a checkout, which does not.
import { relative } from 'node:path';
import { buildIfNeeded } from './build.js';
import { installIfNeeded } from './install.js';
import { fromRoot } from './shell.js';

const { npm_command, npm_config_global, npm_config_install_links, npm_config_local_prefix } =
  process.env;
const inThisCheckout = !npm_config_global && relative(npm_config_local_prefix, fromRoot()) === '';

// Otherwise npm links the command to its temporary clone, deletes that, and reports success.
if (npm_config_global && !npm_config_install_links && /_cacache.tmp.git-clone/.test(fromRoot())) {
  console.error('To install from git with --global, add --install-links.');
  process.exit(1);
}

if (!inThisCheckout || ['pack', 'publish'].includes(npm_command)) {
  // These belong to the command that called us, not to the ones that we call.
  for (const option of ['global', 'install_links', 'dry_run', 'json'])
    delete process.env[`npm_config_${option}`];
  installIfNeeded();
  buildIfNeeded();
}
