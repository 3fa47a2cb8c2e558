import { LIMITS } from '../../core/limits.js';
import { withLatinDigits } from '../../core/typedText.js';
import { refuse } from '../Refusal.js';
import { readCoordinates } from './points/readCoordinates.js';
import { readLink } from './points/readLink.js';
import { readPlusCode } from './points/readPlusCode.js';

// No link, coordinates or plus code is without one of these.
const MAY_HOLD_POINT = /[+°/]|\d[.,]\d/;

/** The API's Places for whatever a rider typed or pasted: a link, a point or words. A link is never fetched. */
export function findPlaces({ search, describe, reverse }, { q, near, preferTowns }) {
  const named = (words) =>
    search({ q: words, near, preferTowns }).map(({ place, match }) => ({ ...describe(place), match }));
  const text = withLatinDigits(q).slice(0, LIMITS.placeQuery);
  if (!MAY_HOLD_POINT.test(text)) return named(text);

  const pinned = (point, match = 'exact') => [{ ...reverse(point), match }];
  // The town is the last of the address that is known: "XJG4+7J, Ashok Nagar, Bengaluru, Karnataka".
  function townOf(address) {
    const townIn = (part) => search({ q: part, near, preferTowns: true }).find(({ place }) => place.radiusM > 0);
    const parts = address.split(',').filter((part) => /\p{L}/u.test(part));
    const found = parts.slice(-4).reverse().map(townIn).filter(Boolean);
    return (found.find(({ match }) => match === 'exact') ?? found[0])?.place ?? near;
  }

  const link = readLink(text);
  const words = link ? (link.words ?? '') : text;
  const point = link?.point ?? readPlusCode(words, townOf) ?? readCoordinates(words);
  if (point) return pinned(point);
  if (!link) return named(text);
  // The view of a search or of a named place is only somewhere near it.
  if (link.view) return pinned(link.view, link.words ? 'area' : 'exact');
  return link.words ? named(link.words) : refuse('LINK_WITHOUT_POINT', { field: 'q' });
}
