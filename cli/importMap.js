import { loadOperator } from '../server/operator/loadOperator.js';
import { importMap } from '../server/places/importMap.js';
import { readSettings } from '../server/settings.js';
import { ensureDataDir } from './ensureDataDir.js';

export async function run(file) {
  const { dataDir, mapDir, operatorFile } = readSettings(process.env, { serving: false });
  const { cities } = await loadOperator(operatorFile);
  ensureDataDir(dataDir);
  await importMap({ file, cities, mapDir, onProgress: console.log });
  console.log(`The map is in ${mapDir}. Restart the server to use it.`);
}
