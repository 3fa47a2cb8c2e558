import { createRequire } from 'node:module';
import { isInIndia } from '../nearness.js';

const DIGIT = '[23456789CFGHJMPQRVWX]';
// A third digit after the plus is left out: it tells 3 m from 14 m, and the library misreads it in a short code.
const CODE = new RegExp(`\\b((?:${DIGIT}{2}){2,4}\\+${DIGIT}{2})${DIGIT}{0,5}\\b`, 'i');
const FULL_LENGTH = 11;

/**
 * The point of the plus code in a text, or undefined. A short code recurs every 100 km, so `referenceOf(rest of the
 * text)` must give a point in its town.
 */
export function readPlusCode(text, referenceOf) {
  const found = CODE.exec(text);
  if (!found) return undefined;
  // Loaded on first use, to keep it out of the server's start.
  const pluscodes = createRequire(import.meta.url)('pluscodes');
  let code = found[1].toUpperCase();
  if (code.length < FULL_LENGTH) {
    const reference = referenceOf(text.slice(found.index + found[0].length));
    if (!reference) return undefined;
    code = pluscodes.expand(code, { latitude: reference.lat, longitude: reference.lng });
  }
  const { latitude: lat, longitude: lng } = pluscodes.decode(code);
  return [{ lat, lng }].find(isInIndia);
}
