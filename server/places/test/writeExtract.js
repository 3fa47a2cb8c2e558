import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { Blob, BlobHeader } from 'osm-pbf-parser-node/proto/fileformat.js';
import { HeaderBlock, PrimitiveBlock } from 'osm-pbf-parser-node/proto/osmformat.js';
import Pbf from 'pbf';

const PER_BLOCK = 8_000;

function encode(message, fields) {
  const pbf = new Pbf();
  message.write(fields, pbf);
  return pbf.finish();
}

function framed(type, raw) {
  const blob = encode(Blob, { raw_size: raw.length, zlib_data: deflateSync(raw) });
  const header = encode(BlobHeader, { type, datasize: blob.length });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (values) => values.map((value, at) => value - (values[at - 1] ?? 0));
const degreesOf = (nodes, axis) => deltas(nodes.map((node) => Math.round(node[axis] * 1e7)));
const tagged = ({ id, tags = {} }, idOf) => ({
  id,
  keys: Object.keys(tags).map(idOf),
  vals: Object.values(tags).map(idOf),
});

const GROUPS = {
  nodes: (nodes, idOf) => ({
    dense: {
      id: deltas(nodes.map(({ id }) => id)),
      lat: degreesOf(nodes, 'lat'),
      lon: degreesOf(nodes, 'lng'),
      keys_vals: nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(idOf), 0]),
    },
  }),
  ways: (ways, idOf) => ({ ways: ways.map((way) => ({ ...tagged(way, idOf), refs: deltas(way.nodes) })) }),
  relations: (relations, idOf) => ({
    relations: relations.map((relation) => ({
      ...tagged(relation, idOf),
      memids: deltas(relation.ways),
      types: relation.ways.map(() => 1),
      roles_sid: relation.ways.map(() => idOf('outer')),
    })),
  }),
};

function* blocksOf(elements) {
  yield framed('OSMHeader', encode(HeaderBlock, { required_features: ['OsmSchema-V0.6', 'DenseNodes'] }));
  for (const [type, list] of Object.entries(elements)) {
    for (let start = 0; start < list.length; start += PER_BLOCK) {
      const strings = new Map([['', 0]]);
      const idOf = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
      const primitivegroup = [GROUPS[type](list.slice(start, start + PER_BLOCK), idOf)];
      const stringtable = { s: [...strings.keys()].map((text) => Buffer.from(text)) };
      yield framed('OSMData', encode(PrimitiveBlock, { stringtable, primitivegroup }));
    }
  }
}

/** Writes an .osm.pbf of `{nodes: [{id, lat, lng, tags}], ways: [{id, nodes, tags}], relations: [{id, ways, tags}]}`. */
export const writeExtract = (file, elements) => writeFile(file, blocksOf(elements));
