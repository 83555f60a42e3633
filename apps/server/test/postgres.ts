import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from '../src/cli/site';

const DEBIAN = '/usr/lib/postgresql';
const LOCALE = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';
const NOBODY = 65_534;
/** PostgreSQL refuses to run as root. */
const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;

function programsFolder() {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).reverse() : [];
  const folder = [
    ...debian.map((version) => join(DEBIAN, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('These tests need PostgreSQL. On Debian: apt install postgresql');
  return folder;
}

/** A throw-away PostgreSQL server on a free port. */
export async function startCluster() {
  const programs = programsFolder();
  const cwd = await mkdtemp(join(tmpdir(), 'dlt-postgres-'));
  if (owner) await chown(cwd, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { cwd, ...owner });

  const port = await freePort('127.0.0.1', 0);
  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', '-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k '' -N 300`, 'start'),
    /** `immediate` is a crash, and `fast` an orderly stop. */
    stop: (mode = 'fast') => run('pg_ctl', '-m', mode, 'stop'),
    async remove() {
      if (existsSync(join(cwd, 'data/postmaster.pid'))) await cluster.stop('immediate');
      await rm(cwd, { recursive: true });
    },
  };
  await run('initdb', '-U', 'postgres', '-A', 'trust', '--locale', LOCALE, '--no-sync');
  await cluster.start();
  return cluster;
}

/** A new, empty database on the server at `serverUrl`. */
export async function createDatabase(serverUrl: string) {
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
