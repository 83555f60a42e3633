import { defineConfig } from 'tsdown';
import manifest from '../../package.json' with { type: 'json' };

// The root manifest is the one that is published, so it lists what the server needs to run.
const installed = Object.keys(manifest.dependencies).map((name) => new RegExp(`^${name}(/|$)`));

export default defineConfig({
  entry: 'src/cli/main.ts',
  target: 'node20',
  fixedExtension: false,
  deps: { alwaysBundle: [/^@dlt\//], neverBundle: installed, onlyBundle: [] },
});
