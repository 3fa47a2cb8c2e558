import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { SetupError } from '../../SetupError.js';
import { roadsConfigIn, roadsFolderIn } from './mapFolder.js';

const REPORT_EVERY_MS = 15_000;

async function configFor(valhalla, tileDir) {
  try {
    const config = await valhalla.getConfig({ tileDir, verbose: true });
    // The defaults point at shared files outside the map's folder.
    for (const key of [
      'tile_extract',
      'traffic_extract',
      'admin',
      'timezone',
      'landmarks',
      'transit_dir',
      'transit_feeds_dir',
    ]) {
      delete config.mjolnir[key];
    }
    delete config.additional_data;
    return config;
  } catch (cause) {
    throw new SetupError(`Valhalla could not write its settings, for which it needs python3: ${cause.message}`, {
      cause,
    });
  }
}

/** Builds Valhalla's road graph of the whole extract in the map's folder. */
export async function buildRoads({ valhalla, file, folder, onProgress }) {
  const tileDir = resolve(roadsFolderIn(folder));
  await mkdir(tileDir);
  await writeFile(roadsConfigIn(folder), JSON.stringify(await configFor(valhalla, tileDir)));

  const builder = spawn(process.execPath, [
    valhalla.command,
    'build_tiles',
    '-c',
    roadsConfigIn(folder),
    resolve(file),
  ]);
  let lastLine = '';
  for (const input of [builder.stdout, builder.stderr]) {
    createInterface({ input }).on('line', (line) => (lastLine = stripVTControlCharacters(line) || lastLine));
  }
  const reporter = setInterval(() => onProgress(`Building roads: ${lastLine}`), REPORT_EVERY_MS);
  const [exitCode] = await once(builder, 'close').finally(() => clearInterval(reporter));
  if (exitCode !== 0) throw new SetupError(`Valhalla could not build roads from ${file}: ${lastLine}`);
}
