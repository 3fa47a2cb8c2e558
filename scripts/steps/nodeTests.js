import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { node, ROOT, succeeds } from './runStep.js';

/** Every *.test.js under the folder. Node 20's test runner takes no globs. */
export const testsIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .sort()
    .map((file) => join(folder, file));

export function nodeTests(files, { concurrency = 1, env } = {}) {
  // Given no files, the runner would go looking for its own.
  if (files.length === 0) throw new Error('No test files were found.');
  return succeeds(node('--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...files), { env });
}
