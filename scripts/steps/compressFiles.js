import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|ttf|wasm)$/;
// Browsers take Brotli only over HTTPS, hence gzip too. Its top quality is many times slower for little gain.
const FORMATS = {
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gz: promisify(gzip),
};

/** Writes compressed twins of a web build's large files, which the server sends in their place. */
export async function compressFiles(folder) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  for (const file of names.map((name) => join(folder, name))) {
    const bytes = await readFile(file);
    for (const [ending, compress] of Object.entries(FORMATS))
      await writeFile(`${file}.${ending}`, await compress(bytes));
  }
}
