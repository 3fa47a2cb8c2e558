import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './runStep.js';

const NOT_SOURCES = /^(\..*|node_modules|test|android|ios|dist)$/;
const STAMPS = join(ROOT, 'build/stamps');

function* filesAt(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return yield path;
  for (const name of readdirSync(join(ROOT, path)).sort()) {
    if (!NOT_SOURCES.test(name)) yield* filesAt(join(path, name));
  }
}

function digestOf(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((path) => [...filesAt(path)])) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Runs `build` unless `output` is there and was made from the same `sources`. Paths are from the project's root. */
export async function whenChanged({ sources, output }, build) {
  const stamp = join(STAMPS, encodeURIComponent(output));
  const digest = digestOf(sources);
  if (existsSync(join(ROOT, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await build();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, digest);
}
