import { buildServer } from '../server/buildServer.js';
import { loadOperator } from '../server/operator/loadOperator.js';
import { readSettings } from '../server/settings.js';
import { closeOnSignal } from './closeOnSignal.js';
import { ensureDataDir } from './ensureDataDir.js';
import { findWebRoot } from './findWebRoot.js';
import { listen } from './listen.js';

export async function run() {
  const settings = readSettings(process.env);
  const operator = await loadOperator(settings.operatorFile);
  const webRoot = findWebRoot(process.env);
  if (!settings.databaseUrl) ensureDataDir(settings.dataDir);

  const app = await buildServer({ settings, operator, webRoot });
  const url = await listen(app, settings);
  closeOnSignal(() => app.close());
  console.log(`City Cab is serving at ${url}`);
  const unmapped = app.citiesWithoutMap().map((city) => city.name);
  if (unmapped.length > 0) {
    console.log(
      `No map for ${unmapped.join(', ')}: streets are unknown and distances estimated. See citycab import-map.`,
    );
  }
}
