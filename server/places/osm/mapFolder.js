import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

// Each import is a folder of its own, and this file names the one in use, so that a switch is one atomic rename.
const POINTER = 'current';
const PREFIX = 'import-';

/** The operator's own list is kept as a map is, and apart from it. */
export const listDirIn = (mapDir) => join(mapDir, 'list');
export const placesFileIn = (folder) => join(folder, 'places.sqlite');
export const roadsFolderIn = (folder) => join(folder, 'roads');
export const roadsConfigIn = (folder) => join(folder, 'roads.json');

/** The folder of the map in use, or null if none was imported. */
export async function currentMapFolder(mapDir) {
  try {
    return join(mapDir, (await readFile(join(mapDir, POINTER), 'utf8')).trim());
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

/** Runs `build(folder)` in a new folder, and makes that the map in use only if it succeeds. */
export async function replaceMap(mapDir, build) {
  await mkdir(mapDir, { recursive: true });
  const previous = await currentMapFolder(mapDir);
  const folder = await mkdtemp(join(mapDir, PREFIX));
  let result;
  try {
    result = await build(folder);
    await writeFile(join(folder, POINTER), basename(folder), { flush: true });
    await rename(join(folder, POINTER), join(mapDir, POINTER));
  } catch (error) {
    await rm(folder, { recursive: true, force: true });
    throw error;
  }
  // The previous map stays, because a running server reads it until its restart.
  for (const name of await readdir(mapDir)) {
    const path = join(mapDir, name);
    if (name.startsWith(PREFIX) && path !== folder && path !== previous) await rm(path, { recursive: true });
  }
  return result;
}
