import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BUILT_IN_FILE } from '../server/operator/loadOperator.js';
import { scratchFolder } from './scratchFolder.js';

/** The path of the built-in operator's file without one car class. It is removed in `tests.after`. */
export async function fileWithout(carClass, tests) {
  const folder = await scratchFolder();
  tests.after(folder.remove);
  const file = join(folder.path, 'operator.yaml');
  const lines = (await readFile(BUILT_IN_FILE, 'utf8')).split('\n');
  await writeFile(file, lines.filter((line) => !line.includes(` ${carClass}: `)).join('\n'));
  return file;
}
