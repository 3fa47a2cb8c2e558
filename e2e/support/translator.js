import { readdir, readFile } from 'node:fs/promises';
import { createInstance } from 'i18next';

/** The app's own `t` for a language, refusals aside. */
export async function translator(lng) {
  const folder = new URL(`../../app/src/i18n/${lng}/`, import.meta.url);
  const translation = {};
  for (const file of await readdir(folder)) {
    if (file === 'index.js' || file === 'refusal.js') continue;
    // Through a data URL, because Node takes the app's files for CommonJS.
    const source = await readFile(new URL(file, folder), 'utf8');
    Object.assign(translation, (await import(`data:text/javascript,${encodeURIComponent(source)}`)).default);
  }
  return createInstance().init({ lng, resources: { [lng]: { translation } }, interpolation: { escapeValue: false } });
}
