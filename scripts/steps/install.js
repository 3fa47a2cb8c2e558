import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { npm, ROOT, runStep } from './runStep.js';

const readJson = (...path) => JSON.parse(readFileSync(join(ROOT, ...path)));

/** Whether every package that the lock demands is there, in its version. */
function matchesLock() {
  const installed = readJson('node_modules/.package-lock.json').packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules') ||
      optional ||
      devOptional ||
      (installed[path]?.version === version && existsSync(join(ROOT, path))),
  );
}

/** Installs without scripts, so that compiling and building are steps of their own, and can overlap. */
export async function installPackages() {
  // npm writes this file last. While it is there, only fill the gaps: `npm ci` would first delete everything.
  const wasInstalled = existsSync(join(ROOT, 'node_modules/.package-lock.json'));
  if (wasInstalled && matchesLock()) return;
  const command = wasInstalled ? ['install', '--no-save'] : ['ci'];
  await runStep('Installing packages', npm(...command, '--include=dev', '--ignore-scripts', '--loglevel=error'));
}

function sqliteLoads() {
  try {
    const Database = createRequire(import.meta.url)('better-sqlite3');
    new Database(':memory:').close();
    return true;
  } catch {
    // Not compiled yet, or compiled for another version of Node.
    return false;
  }
}

export async function compileSqlite() {
  if (sqliteLoads()) return;
  const title = 'Preparing SQLite (once; a few minutes if it must be compiled)';
  await runStep(title, npm('rebuild', 'better-sqlite3', '--loglevel=error'), { env: { JOBS: 'max' } });
}
