import { join } from 'node:path';

/** Saves a picture of the page in the folder that SCREENSHOTS names, if it names one. */
export async function saveScreenshot(page, name) {
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(folder, `${name.replace(/\W+/g, '-').slice(0, 80)}.png`) });
}
