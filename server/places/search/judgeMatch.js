import { isInDoubt, MOSTLY_NAMED } from './doubts.js';
import { EXACT, SURE } from './NameIndex.js';
import { CITY_SIZED_M, liesElsewhere, namingOf } from './namedAreas.js';
import { COMMON_WEIGHT, isTelling, SHORTEST_NAME, spellingOf } from './words.js';

/** The least quality of a name that is taken for the address of something unknown. */
const LIKELY = 80;

const namesCity = (termId, areas) =>
  areas.some(({ place, telling }) => place.radiusM > CITY_SIZED_M && telling.includes(termId));

/** A city's name is in many of its places' names, and tells one from another only when nothing else was typed. */
function withoutCity(termIds, areas) {
  const others = termIds.filter((termId) => !namesCity(termId, areas));
  return others.length > 0 ? others : termIds;
}

/** Whether a query that has words which the place lacks still names it, as the area or the landmark of something. */
function isAddressOf(index, placeId, query, { byName, areas }) {
  const { terms } = query;
  // Half of an unknown name is no name: Kaggalipura is not near Allipura.
  const isUnknownHalf = ({ gluedIn, weight }, termId) =>
    gluedIn &&
    weight === 1 &&
    byName[termId] === 0 &&
    terms.some((half, at) => half.gluedIn === gluedIn && byName[at] > 0);
  if (terms.some(isUnknownHalf)) return false;
  const isSpot = index.places[placeId].radiusM === 0;
  // An address that ends in Kolkata is not thereby near Kolkata station.
  if (isSpot && byName.every((quality, termId) => quality === 0 || namesCity(termId, areas))) return false;
  const naming = namingOf(index, placeId, query);
  if (!naming) {
    const named = terms.filter((term, termId) => term.weight > COMMON_WEIGHT && byName[termId] >= SURE);
    return isSpot && named.length > 1 && index.coverOf(placeId) >= MOSTLY_NAMED;
  }
  if (naming.length >= SHORTEST_NAME) return naming.quality >= LIKELY;
  return !isSpot && index.isSpelled(placeId, spellingOf(terms, naming.termIds));
}

/**
 * What a matched place is to the query: `exact` if it is what was typed, `area` if that is only somewhere around it or
 * is in doubt, and null if it is another place. `byName` and `byArea` give each term's quality.
 */
export function judgeMatch(index, placeId, query, { areas, byName, byArea }) {
  const place = index.places[placeId];
  const { terms, name } = query;
  const worstOf = (termIds) =>
    termIds.reduce((worst, termId) => Math.min(worst, Math.max(byName[termId], byArea[termId])), EXACT);

  if (worstOf(name) === 0) {
    return isAddressOf(index, placeId, query, { byName, areas }) && !liesElsewhere(place, byName, areas)
      ? 'area'
      : null;
  }
  if (liesElsewhere(place, byName, areas)) return null;

  const telling = withoutCity(
    name.filter((termId) => isTelling(terms[termId])),
    areas,
  );
  // Otherwise it is only the sort of place that was asked for, in the area that was named.
  const isNamed = telling.length === 0 || telling.some((termId) => byName[termId] > 0);
  const isOfSortAsked = name.some((termId) => byName[termId] > 0 && !isTelling(terms[termId]));
  if (!isNamed && (place.radiusM > 0 || worstOf(name) < SURE || !isOfSortAsked)) return null;
  // A misspelling may be of a name, but not of some word inside one.
  const isInside = isNamed && telling.length > 0 && place.kind !== 'airport' && !index.hasStartOfName(placeId);
  if (isInside && worstOf(name) < SURE) return null;
  return isInDoubt({ index, placeId, place, query, areas, byName, telling, worstOf, isNamed }) ? 'area' : 'exact';
}
