import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { SetupError } from '../../SetupError.js';

const MAGIC = 'OSMHeader';
const CHUNK_BYTES = 256 * 1024;

/** The parser throws where it should call back, which would end the process. */
class Parser extends OSMTransform {
  #guard(step, callback, problem) {
    try {
      step();
    } catch (cause) {
      callback(new SetupError(`${this.file} ${problem}. Download it again.`, { cause }));
    }
  }

  _transform(chunk, encoding, callback) {
    this.#guard(() => super._transform(chunk, encoding, callback), callback, 'is damaged');
  }

  _flush(callback) {
    this.#guard(() => super._flush(callback), callback, 'is cut off before its end');
  }
}

/** Refuses a file that cannot be read, or that does not start as an .osm.pbf does. Gives its size. */
export async function checkExtract(file) {
  let handle;
  let start;
  let size;
  try {
    handle = await open(file);
    ({ buffer: start } = await handle.read(Buffer.alloc(32), 0, 32, 0));
    ({ size } = await handle.stat());
  } catch (cause) {
    const problem = { ENOENT: 'there is no such file', EISDIR: 'it is a folder', EACCES: 'permission is denied' };
    throw new SetupError(`Cannot read ${file}: ${problem[cause.code] ?? cause.message}.`, { cause });
  } finally {
    await handle?.close();
  }
  if (!start.includes(MAGIC)) {
    throw new SetupError(
      `${file} is not an OpenStreetMap .osm.pbf file. Unpack an archive first, and convert XML with: osmium cat map.osm -o map.osm.pbf`,
    );
  }
  return size;
}

/** Streams the extract, calling `onBatch(elements, bytesRead)` with its nodes, ways and relations, with only `tags`. */
export async function readExtract(file, tags, onBatch) {
  const input = (await open(file)).createReadStream({ highWaterMark: CHUNK_BYTES });
  const parser = new Parser({ withTags: { node: tags, way: tags, relation: tags } }, { readableHighWaterMark: 1 });
  parser.file = file;
  await pipeline(input, parser, async (batches) => {
    for await (const batch of batches) onBatch(batch, input.bytesRead);
  });
}
