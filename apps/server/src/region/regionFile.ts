import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { attempt, noop } from 'es-toolkit';
import type { RegionContent, RegionFacts } from './content';
import { RegionError, unreadable } from './regionError';

const FORMAT = 'driving-lessons-taxi-region';
const FORMAT_VERSION = 1;

interface StoredRegion {
  facts: RegionFacts;
  content: RegionContent;
}

interface RegionFile extends StoredRegion {
  format: string;
  formatVersion: number;
}

/** A write that fails leaves any earlier file at `path` as it was. */
export async function writeRegionFile(path: string, region: StoredRegion): Promise<void> {
  const file: RegionFile = { format: FORMAT, formatVersion: FORMAT_VERSION, ...region };
  const bytes = gzipSync(JSON.stringify(file));
  const draft = `${path}.${process.pid}.tmp`;
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, bytes, { flush: true });
    await rename(draft, path);
  } catch (cause) {
    await rm(draft).catch(noop);
    const { code } = cause as NodeJS.ErrnoException;
    throw new RegionError(`The region cannot be written to the file ${path} (${code}).`, { cause });
  }
}

export async function readRegionFile(path: string): Promise<StoredRegion> {
  const bytes = await readFile(path).catch((cause) => Promise.reject(unreadable(path, cause)));
  // gzip's checksum vouches for everything below the two format fields.
  const [, file] = attempt((): RegionFile => JSON.parse(gunzipSync(bytes).toString()));

  if (file?.format !== FORMAT) {
    throw new RegionError(
      `${path} is not a region file, or is damaged. Make one with "region import".`,
    );
  }
  if (file.formatVersion !== FORMAT_VERSION) {
    throw new RegionError(
      `${path} has format ${file.formatVersion}, and this release reads format ${FORMAT_VERSION}. Run "region import" again.`,
    );
  }
  return file;
}
