import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const cli = fileURLToPath(new URL('../../apps/server/src/cli/main.ts', import.meta.url));

/** Runs one of the server commands on a free port, until `stop`. */
export async function startServer(...args) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', cli, '--port', '0'].toSpliced(3, 0, ...args),
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const address = /http:\/\/[\w.]+:\d+/.exec(text);
      if (address) resolve(address[0]);
    });
    exited.then(([code]) => reject(new Error(`The server exited with ${code}`)));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
