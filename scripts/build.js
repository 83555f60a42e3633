import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { fromRoot, QUIET_EXPO, step } from './shell.js';

const SHARED_INPUTS = [
  'package.json',
  'package-lock.json',
  'packages/domain/src',
  'scripts/build.js',
];
const NOT_AN_INPUT =
  /^(\.|(node_modules|dist|android|ios|test)$|maplibre-gl-worker)|\.(test\.tsx?|tsbuildinfo)$/;
const COMPRESSIBLE = /\.(m?js|css|html|json|ttf|svg|ico)$/;

function filesIn(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_AN_INPUT.test(name))
    .flatMap((name) => filesIn(join(path, name)));
}

function buildIfChanged(workspace, build) {
  const hash = createHash('sha256');
  for (const input of [workspace, ...SHARED_INPUTS]) {
    for (const file of filesIn(fromRoot(input))) hash.update(file).update(readFileSync(file));
  }
  const [fingerprint, record] = [hash.digest('hex'), fromRoot(workspace, 'dist/.inputs')];
  if (existsSync(record) && readFileSync(record, 'utf8') === fingerprint) return;
  build();
  writeFileSync(record, fingerprint);
}

/** The server sends these as they are, so it never spends time compressing the app. */
function compressFilesIn(folder) {
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  for (const name of readdirSync(folder, { recursive: true })) {
    const file = join(folder, name);
    if (!COMPRESSIBLE.test(name) || !statSync(file).isFile()) continue;
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
    writeFileSync(`${file}.br`, brotliCompressSync(content, brotli));
  }
}

export function buildIfNeeded() {
  buildIfChanged('apps/server', () =>
    step('Building the server', 'npm run -s build -w @dlt/server'),
  );
  buildIfChanged('apps/mobile', () => {
    step(
      'Building the app, which first takes a minute or two',
      'npm run -s build:web -w @dlt/mobile',
      QUIET_EXPO,
    );
    compressFilesIn(fromRoot('apps/mobile/dist'));
  });
}
