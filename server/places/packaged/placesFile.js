import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { SetupError } from '../../SetupError.js';

const FOLDER = new URL('../../../build/places/', import.meta.url);
const FILE = new URL('places.json', FOLDER);

export const PACKAGED_CREDITS = [
  'Towns: GeoNames (CC BY 4.0)',
  'Localities: India Post',
  'Airports: OurAirports',
  'Stations: in part DataMeet and OpenStreetMap (ODbL)',
];

/** Stores the built-in places with their search tables, which would take longer to make than the server takes to start. */
export async function writePlacesFile({ places, tables, pinCodes }) {
  const rows = places.map(({ label, kind, region, lat, lng, rank, isRough }) => [
    label,
    kind,
    region,
    lat,
    lng,
    rank,
    Number(isRough),
  ]);
  await mkdir(FOLDER, { recursive: true });
  const draft = new URL(`places.${process.pid}.tmp`, FOLDER);
  await writeFile(draft, JSON.stringify({ rows, tables, pinCodes }));
  await rename(draft, FILE);
}

export async function readPlacesFile() {
  try {
    const { rows, tables, pinCodes } = JSON.parse(await readFile(FILE, 'utf8'));
    return {
      places: rows.map(([label, kind, region, lat, lng, rank, rough]) => ({
        label,
        kind,
        region,
        lat,
        lng,
        rank,
        isRough: rough === 1,
      })),
      tables,
      pinCodes,
    };
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new SetupError('The place data has not been built. Run: node scripts/buildPlaces.js');
  }
}
