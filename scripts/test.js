// Every check, in order of cost. Name some to run only those: `npm test -- lint node`.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { installRoutingEngine } from './steps/routingEngine.js';
import { nodeTests, testsIn } from './steps/nodeTests.js';
import { finish, node, ROOT, say, succeeds } from './steps/runStep.js';
import { setUp } from './steps/setUp.js';

const NOT_NODE_TESTS = /^(\..*|node_modules|app|build|data)$/;
const WORKERS = Math.min(4, availableParallelism());

const nodeTestFolders = readdirSync(ROOT, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !NOT_NODE_TESTS.test(entry.name) && entry.name !== 'e2e')
  .map(({ name }) => name);

const tool = (path, ...words) => node(join(ROOT, 'node_modules', path), ...words);

const CHECKS = {
  lint: () => succeeds(tool('eslint/bin/eslint.js', '--max-warnings=0', '.')),
  format: () => succeeds(tool('prettier/bin/prettier.cjs', '--check', '.')),
  node: () => nodeTests(nodeTestFolders.flatMap(testsIn), { concurrency: WORKERS }),
  app: () => succeeds(tool('jest/bin/jest.js'), { cwd: join(ROOT, 'app') }),
  browser: () => nodeTests(testsIn('e2e')),
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const unknown = chosen.find((name) => !Object.hasOwn(CHECKS, name));
if (unknown) {
  console.error(`There is no check "${unknown}". Choose from ${Object.keys(CHECKS).join(', ')}.`);
  process.exit(1);
}

const isCi = process.env.CI === 'true';
await setUp({ web: chosen.includes('browser') });
if (isCi) await finish(installRoutingEngine());
const { missingTools } = await import('./missingTools.js');

const results = [];
for (const name of chosen) {
  say(`Checking: ${name}`);
  const startedAt = Date.now();
  const skipped = name === 'browser' && missingTools.some((tool) => tool.name === 'Chromium');
  const outcome = skipped ? 'SKIPPED' : (await CHECKS[name]()) ? 'passed' : 'FAILED';
  results.push(`${name.padEnd(8)} ${outcome} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
  if (outcome === 'FAILED') process.exitCode = 1;
}

console.log(`\n${results.join('\n')}`);
for (const { name, skips, remedy } of missingTools) {
  console.log(`SKIPPED: ${skips}, because ${name} is not installed. ${remedy}`);
}
if (isCi && missingTools.length > 0) {
  console.log('FAILED: CI allows no skip.');
  process.exitCode = 1;
}
