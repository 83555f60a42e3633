import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';
import { offsetBy } from '@dlt/domain/geo';
import { PbfWriter } from 'pbf';
import { onTestFinished } from 'vitest';
import { importRegion } from '../src/region/import';
import { loadRegion } from '../src/region/region';

/** The point so many metres east and north of the drawing's origin. */
export const spot = (east, north) => offsetBy({ lat: 50, lon: 4 }, north / 1000, east / 1000);

/** Anticlockwise, and closed. */
export const square = (east, north, half) =>
  [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
    [1, 1],
  ].map(([x, y]) => [east + x * half, north + y * half]);

const deltas = (ids) => ids.map((id, index) => id - (ids[index - 1] ?? 0));

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type, content) {
  const blob = message((pbf) => pbf.writeBytesField(3, deflateSync(content)));
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

/** Writes a small .osm.pbf. The field numbers are those of OpenStreetMap's osmformat.proto. */
export class Drawing {
  strings = [''];
  elements = { nodes: [], ways: [], relations: [] };

  stringId(text) {
    return this.strings.push(text) - 1;
  }

  add(kind, tags, writeRest) {
    const id = this.elements[kind].length + 1;
    this.elements[kind].push(
      message((pbf) => {
        pbf[kind === 'nodes' ? 'writeSVarintField' : 'writeVarintField'](1, id);
        pbf.writePackedVarint(2, Object.keys(tags).map(this.stringId, this));
        pbf.writePackedVarint(3, Object.values(tags).map(this.stringId, this));
        writeRest(pbf);
      }),
    );
    return id;
  }

  node([east, north], tags = {}) {
    const { lat, lon } = spot(east, north);
    return this.add('nodes', tags, (pbf) => {
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lon * 1e7));
    });
  }

  way(spots, tags = {}) {
    const refs = spots.map((at) => this.node(at));
    return this.add('ways', tags, (pbf) => pbf.writePackedSVarint(8, deltas(refs)));
  }

  relation(waysByRole, tags) {
    const members = Object.entries(waysByRole).flatMap(([role, ids]) =>
      ids.map((id) => ({ role, id })),
    );
    this.add('relations', tags, (pbf) => {
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => this.stringId(role)),
      );
      pbf.writePackedSVarint(9, deltas(members.map(({ id }) => id)));
      pbf.writePackedVarint(
        10,
        members.map(() => 1),
      );
    });
  }

  /** A straight street that runs east from a spot. */
  street(name, [east, north], tags = {}) {
    this.way(
      [
        [east, north],
        [east + 400, north],
      ],
      { highway: 'residential', name, ...tags },
    );
  }

  house(number, street, at, postcode) {
    const address = { 'addr:housenumber': number, 'addr:street': street };
    this.way(square(...at, 5), {
      building: 'yes',
      ...address,
      ...(postcode && { 'addr:postcode': postcode }),
    });
  }

  bytes() {
    const { nodes, ways, relations } = this.elements;
    const group = (field, elements) =>
      message((pbf) => elements.forEach((element) => pbf.writeBytesField(field, element)));
    const block = message((pbf) => {
      pbf.writeBytesField(
        1,
        group(
          1,
          this.strings.map((text) => Buffer.from(text)),
        ),
      );
      for (const each of [group(1, nodes), group(3, ways), group(4, relations)])
        pbf.writeBytesField(2, each);
    });
    const header = message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
    return Buffer.concat([fileBlock('OSMHeader', header), fileBlock('OSMData', block)]);
  }
}

/** Import options for an extract of these bytes, in a folder that goes when the test ends. */
export async function optionsFor(bytes, overrides = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'region-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [file, out] = [join(folder, 'town.osm.pbf'), join(folder, 'town.region')];
  await writeFile(file, bytes);
  return {
    file,
    out,
    name: 'Testford',
    timeZone: 'Europe/London',
    currency: 'GBP',
    country: 'GB',
    ...overrides,
  };
}

export async function imported(drawing, overrides) {
  const options = await optionsFor(drawing.bytes(), overrides);
  await importRegion(options);
  return loadRegion(options.out);
}
