import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { SetupError } from '../../SetupError.js';

const FOLDER = new URL('../../../build/places/', import.meta.url);
const FILE = new URL('india.json', FOLDER);

export const PACKAGED_CREDITS = ['Towns: GeoNames (CC BY 4.0)', 'Localities: India Post', 'Airports: OurAirports'];

/** Each of `towns`, `localities` and `airports` is a list of `[label, lat, lng, region, ...aliases]`. */
export async function writePackagedFile(lists) {
  await mkdir(FOLDER, { recursive: true });
  const draft = new URL(`india.${process.pid}.tmp`, FOLDER);
  await writeFile(draft, JSON.stringify(lists));
  await rename(draft, FILE);
}

export async function readPackagedFile() {
  try {
    return JSON.parse(await readFile(FILE, 'utf8'));
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new SetupError('The place data has not been built. Run: node scripts/buildPlaces.js');
  }
}
