import { loadOperator } from '../server/operator/loadOperator.js';
import { importPlaceList } from '../server/places/importPlaceList.js';
import { readSettings } from '../server/settings.js';
import { ensureDataDir } from './ensureDataDir.js';

export async function run(file) {
  const { dataDir, mapDir, operatorFile } = readSettings(process.env, { serving: false });
  const { cities } = await loadOperator(operatorFile);
  ensureDataDir(dataDir);
  const { places, rows, outside } = await importPlaceList({ file, cities, mapDir });
  console.log(`Imported ${places} places from ${rows} rows, in place of any earlier list.`);
  if (outside > 0)
    console.log(`${outside} of the rows are outside every served city, and can only be outstation drops.`);
  console.log('Restart the server to use them.');
}
