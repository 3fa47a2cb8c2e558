import { createRequire } from 'node:module';
import { isInIndia } from '../nearness.js';

const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d{2,}|,\d{3,}))\s*°?\s*([NSEW](?![a-z]))?`;
// With a comma, a space or Bing's "~" between them, and perhaps the second one's name.
const DECIMAL_PAIR = new RegExp(
  String.raw`(?<![\d.])${DECIMAL}[\s,;~/_]+(?:(?:lng|lon|long|longitude|E)\W{0,3}?)?${DECIMAL}(?![\d.]*\d)`,
  'i',
);
const WITH_MINUTES = /\d\s*°\s*\d[\d.\s'"]*[NS].*?\d\s*°\s*\d[\d.\s'"]*[EW]/i;

const degreesOf = (digits, side = '') => Number(digits.replace(',', '.')) * (/[SW]/i.test(side) ? -1 : 1);

function readDecimals(text) {
  const [, lat, latSide, lng, lngSide] = DECIMAL_PAIR.exec(text) ?? [];
  return lat && { lat: degreesOf(lat, latSide), lng: degreesOf(lng, lngSide) };
}

function readMinutes(text) {
  const plain = text.replace(/′′|''|[″”]/g, '"').replace(/[′’]/g, "'");
  const start = WITH_MINUTES.exec(plain);
  if (!start) return undefined;
  const written = /\d*$/.exec(plain.slice(0, start.index))[0] + start[0];
  // Loaded on first use, to keep it out of the server's start.
  const { convert } = createRequire(import.meta.url)('geo-coordinates-parser');
  try {
    const { decimalLatitude: lat, decimalLongitude: lng } = convert(written);
    return { lat, lng };
  } catch {
    // Throwing is the library's way to say that these are not coordinates.
    return undefined;
  }
}

/** The point in India that a text gives as a latitude and a longitude, in either order, or undefined. */
export function readCoordinates(text) {
  const point = readMinutes(text) ?? readDecimals(text);
  return point && [point, { lat: point.lng, lng: point.lat }].find(isInIndia);
}
