import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|html|wasm)$/;
// Browsers take Brotli only over HTTPS, hence gzip too.
const FORMATS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes compressed twins of a web build's large files, which the server sends in their place. */
export async function compressFiles(folder) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  for (const file of names.map((name) => join(folder, name))) {
    const bytes = await readFile(file);
    for (const [ending, compress] of Object.entries(FORMATS))
      await writeFile(`${file}.${ending}`, await compress(bytes));
  }
}
