import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { WEB_ROOT } from './chromium.js';

/** Cuts the network but leaves the app's own files, which a phone has installed. */
export async function airplaneMode(page, server) {
  await server.stop();
  await page.context().setOffline(true);
  await page.route('**', (route) => {
    const { pathname } = new URL(route.request().url());
    const path = join(WEB_ROOT, pathname === '/' ? 'index.html' : decodeURIComponent(pathname));
    return existsSync(path) ? route.fulfill({ path }) : route.abort('internetdisconnected');
  });
}
