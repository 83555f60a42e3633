import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { positionOf, type Position } from '../geometry';
import { RegionError, unreadable } from '../regionError';

const MAX_MEGABYTES = 100;

export type Tags = Partial<Record<string, string>>;

interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

interface OsmRelation {
  type: 'relation';
  members: { type: string; ref: number; role: string }[];
  tags?: Tags;
}

export interface Extract {
  positions: Map<number, Position>;
  taggedNodes: OsmNode[];
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
}

/** The parser throws on bad bytes, which a stream would turn into an uncaught exception. */
class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error as Error);
    }
  }
}

async function checkedSizeOf(path: string): Promise<number> {
  const [{ size }, opening] = await Promise.all([
    stat(path),
    buffer(createReadStream(path, { end: 31 })),
  ]).catch((cause) => Promise.reject(unreadable(path, cause)));

  if (size === 0) throw new RegionError(`${path} is empty. Download the extract again.`);
  if (!opening.includes('OSMHeader')) {
    throw new RegionError(
      `${path} is not an OpenStreetMap .osm.pbf file. If it is XML, convert it with "osmium cat".`,
    );
  }
  if (size > MAX_MEGABYTES * 1e6) {
    throw new RegionError(
      `${path} is larger than ${MAX_MEGABYTES} MB. Cut your town out of it with "osmium extract".`,
    );
  }
  return size;
}

export async function readExtract(
  path: string,
  onRead: (fraction: number) => void,
): Promise<Extract> {
  const size = await checkedSizeOf(path);
  const extract: Extract = {
    positions: new Map(),
    taggedNodes: [],
    ways: new Map(),
    relations: [],
  };
  const file = createReadStream(path);

  async function keep(blocks: AsyncIterable<(OsmNode | OsmWay | OsmRelation)[]>): Promise<void> {
    for await (const block of blocks) {
      for (const element of block) {
        if (element.type === 'way') extract.ways.set(element.id, element);
        if (element.type === 'relation') extract.relations.push(element);
        if (element.type !== 'node') continue;
        extract.positions.set(element.id, positionOf(element));
        if (element.tags) extract.taggedNodes.push(element);
      }
      onRead(file.bytesRead / size);
    }
  }

  await pipeline(file, new Parser(), keep).catch((cause) => {
    throw new RegionError(`${path} is cut off or damaged. Download the extract again.`, { cause });
  });
  return extract;
}
