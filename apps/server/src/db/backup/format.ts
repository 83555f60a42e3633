import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import { SetupError } from '../../runtime/setupError';

// A backup is gzipped text: a header, then a line for each row with its table, a tab and its JSON.

export const FORMAT = 'driving-lessons-taxi backup';

const header = z.object({ format: z.literal(FORMAT), migrations: z.array(z.int()).min(1) });
export type Header = z.output<typeof header>;

// Unlike readline, this reads no further ahead than one chunk, and a line can hold a photo.
async function* linesOf(file: string): AsyncGenerator<string> {
  let unfinished = '';
  const text = pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8');
  for await (const chunk of text) {
    const lines = (chunk as string).split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

/** Reads to the very end, where gzip's checksum shows whether the file is whole. */
export async function verifiedHeader(file: string): Promise<Header> {
  try {
    let first: Header | undefined;
    for await (const line of linesOf(file)) first ??= header.parse(JSON.parse(line));
    return header.parse(first);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    throw new SetupError(`${file} is cut off, damaged or not a backup. Nothing was restored.`);
  }
}

export async function* rowsOf(file: string): AsyncGenerator<{ table: string; json: string }> {
  const lines = linesOf(file);
  await lines.next();
  for await (const line of lines) {
    const [table = '', json = ''] = line.split('\t');
    yield { table, json };
  }
}
