import { buildPlaces, buildWeb } from './builds.js';
import { compileSqlite, installPackages } from './install.js';
import { finish } from './runStep.js';

/** Brings a clone to where the server runs, doing only what is missing or out of date. */
export async function setUp({ web = true } = {}) {
  await finish(installPackages());
  await finish(compileSqlite(), buildPlaces(), web && !process.env.WEB_ROOT && buildWeb());
}
