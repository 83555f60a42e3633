import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createClient } from '@dlt/domain/contract/client';

const pathTo = (file) => fileURLToPath(new URL(file, import.meta.url));
// Optimising the embedded database's WebAssembly costs a short-lived process more than it gains.
const NODE = [process.execPath, '--liftoff-only'];
const FROM_SOURCE = [...NODE, '--import', 'tsx', pathTo('../src/cli/main.ts')];
const AS_BUILT = [...NODE, pathTo('../dist/main.js')];

function launch([program, ...args], options) {
  const child = spawn(program, args.map(String), options);
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

/** Runs a command to its end, and answers with `{code, stdout, stderr}`. */
export const cli = (...args) => launch([...FROM_SOURCE, ...args]).ended;

/** A server in a process of its own. */
class ServerProcess {
  constructor(url, launched) {
    Object.assign(this, { url }, launched);
  }

  /** A refusal rejects with `{status, code, message}`. */
  async request({ method, url, body }, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(this.url + url, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    });
    const content = reply.headers.get('content-type')?.includes('json')
      ? await reply.json()
      : await reply.text();
    if (!reply.ok) throw Object.assign(new Error(), content, { status: reply.status, url });
    return content;
  }

  /** Every endpoint as a function. A token is good on every process that shares the database. */
  client(token, headers) {
    return createClient((request) =>
      this.request(request, { authorization: `Bearer ${token}`, ...headers }),
    );
  }

  /** On a stand-in: `{token, accountId}` for any subject. */
  async signIn(subject, operator) {
    const post = (url, body) => this.request({ method: 'POST', url, body });
    return post('/auth/session', await post('/stand-in/identity', { subject, operator }));
  }

  /** On a stand-in: moves the clock, with every timer on the way. */
  advance(milliseconds) {
    const body = { advanceSeconds: milliseconds / 1000 };
    return this.request({ method: 'POST', url: '/stand-in/clock', body });
  }

  /** Answers with `{code, stdout, stderr}`. SIGKILL makes it a crash. */
  stop(signal = 'SIGTERM') {
    this.child.kill(signal);
    return this.ended;
  }
}

/** Runs a whole command line, and waits until it prints its address. */
export async function startProgram(commandLine, options) {
  const launched = launch(commandLine, options);
  const url = await new Promise((resolve, reject) => {
    launched.child.stdout.on('data', () => {
      const address = /is ready at (\S+)\n/.exec(launched.output.stdout);
      if (address) resolve(address[1]);
    });
    launched.ended.then(({ stderr }) => reject(new Error(stderr)), reject);
  });
  return new ServerProcess(url, launched);
}

const onAFreePort =
  (program) =>
  (command, ...args) =>
    startProgram([...program, command, '--port', 0, ...args]);

/** These run `demo`, `serve` or `stand-in`. */
export const startServer = onAFreePort(FROM_SOURCE);
export const startBuiltServer = onAFreePort(AS_BUILT);
