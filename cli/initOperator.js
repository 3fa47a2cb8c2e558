import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { BUILT_IN_FILE } from '../server/operator/loadOperator.js';
import { SetupError } from '../server/SetupError.js';

export async function run(file) {
  try {
    await writeFile(file, await readFile(BUILT_IN_FILE), { flag: 'wx' });
  } catch (error) {
    const cause =
      error.code === 'EEXIST' ? 'already exists, and is left as it is' : `cannot be written (${error.code})`;
    throw new SetupError(`${file} ${cause}.`);
  }
  console.log(`Wrote ${file}. Edit it, then start with OPERATOR_FILE=${resolve(file)}`);
}
