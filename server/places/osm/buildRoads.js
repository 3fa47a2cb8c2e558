import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify, stripVTControlCharacters } from 'node:util';
import { SetupError } from '../../SetupError.js';
import { roadsConfigIn, roadsFolderIn } from './mapFolder.js';

const REPORT_EVERY_MS = 15_000;
// By default these point at files outside the map's folder.
const UNUSED_PATHS = [
  'tile_extract',
  'traffic_extract',
  'admin',
  'timezone',
  'landmarks',
  'transit_dir',
  'transit_feeds_dir',
];

const askCommand = async (valhalla, question) =>
  (await promisify(execFile)(process.execPath, [valhalla.command, question])).stdout.trim();

// Through the command, because the package's getConfig() passes an option that its own script refuses (3.9.2).
async function defaultConfig(valhalla) {
  try {
    return JSON.parse(await askCommand(valhalla, 'build_config'));
  } catch (cause) {
    const reason = cause.stderr?.trim().split('\n').at(-1) ?? cause.message;
    throw new SetupError(`Valhalla could not write its settings, for which it needs python3: ${reason}`, { cause });
  }
}

/** Builds Valhalla's road graph of the whole extract in the map's folder. */
export async function buildRoads({ valhalla, file, folder, onProgress }) {
  const config = await defaultConfig(valhalla);
  config.mjolnir.tile_dir = resolve(roadsFolderIn(folder));
  for (const key of UNUSED_PATHS) delete config.mjolnir[key];
  delete config.additional_data;
  await mkdir(config.mjolnir.tile_dir);
  await writeFile(roadsConfigIn(folder), JSON.stringify(config));

  // The command exits with 0 when its builder is killed, as for lack of memory, so the builder is run directly.
  const program = resolve(await askCommand(valhalla, 'print_bin_path'), 'valhalla_build_tiles');
  const builder = spawn(program, ['-c', roadsConfigIn(folder), resolve(file)]);
  let lastLine = '';
  for (const input of [builder.stdout, builder.stderr]) {
    createInterface({ input }).on('line', (line) => (lastLine = stripVTControlCharacters(line) || lastLine));
  }
  const reporter = setInterval(() => onProgress(`Building roads: ${lastLine}`), REPORT_EVERY_MS);
  const [exitCode, signal] = await once(builder, 'close').finally(() => clearInterval(reporter));
  if (exitCode !== 0)
    throw new SetupError(`Valhalla could not build roads from ${file} (${signal ?? exitCode}): ${lastLine}`);
}
