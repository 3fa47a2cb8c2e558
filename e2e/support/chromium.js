import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export const WEB_ROOT = process.env.WEB_ROOT ?? fileURLToPath(new URL('../../build/web', import.meta.url));

export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((file) => existsSync(file));

export const NO_CHROMIUM = 'Chromium is not installed: put it on PATH, or set CHROMIUM_PATH';

export function launchChromium(args = []) {
  if (!CHROMIUM_PATH) throw new Error(NO_CHROMIUM);
  if (!existsSync(join(WEB_ROOT, 'index.html'))) {
    throw new Error(`There is no web build in ${WEB_ROOT}: run node scripts/buildWeb.js`);
  }
  return chromium.launch({ executablePath: CHROMIUM_PATH, args });
}
