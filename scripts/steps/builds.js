import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { compressFiles } from './compressFiles.js';
import { expo } from './expo.js';
import { node, ROOT, runStep } from './runStep.js';
import { whenChanged } from './whenChanged.js';

const WEB = { sources: ['app', 'core', 'package-lock.json'], output: 'build/web' };
const PLACES = { sources: ['scripts/buildPlaces.js', 'server/places', 'package-lock.json'], output: 'build/places' };

/** Builds beside the old web app and then swaps, so that a failed build leaves the old one. */
export const buildWeb = () =>
  whenChanged(WEB, async () => {
    const folder = join(ROOT, WEB.output);
    const fresh = `${folder}-${process.pid}`;
    try {
      await runStep('Building the web app', ...expo(['export', '-p', 'web', '--output-dir', fresh], { API_URL: '' }));
      await compressFiles(fresh);
      rmSync(folder, { recursive: true, force: true });
      renameSync(fresh, folder);
    } finally {
      rmSync(fresh, { recursive: true, force: true });
    }
  });

export const buildPlaces = () =>
  whenChanged(PLACES, () => runStep('Building the place data', node('scripts/buildPlaces.js')));
