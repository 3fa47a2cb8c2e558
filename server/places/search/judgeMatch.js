import { metresFrom } from '../nearness.js';
import { isTrainStop } from '../placeRecord.js';
import { EXACT, OTHER_READING, SURE } from './NameIndex.js';
import { CITY_SIZED_M, liesElsewhere, namingOf } from './namedAreas.js';
import { NAME_ENDINGS, ROAD_WORDS } from './vocabulary.js';
import { COMMON_WEIGHT, isNumber, wordsOf } from './words.js';

// A shorter name is a code, which is also some shop's or office's initials.
const SHORTEST_NAME = 5;
const MOSTLY_NAMED = 0.65;
/** The least quality of a name that is taken for the address of something unknown. */
const LIKELY = 80;
/** With this share of a spot's name typed, an unknown word in its address does not outvote it. */
const WELL_NAMED = 0.75;
/** Colonies and streets are named after people and places anywhere, so such a name leads nowhere. */
const NAMED_AFTER = [...NAME_ENDINGS, ...ROAD_WORDS, 'street'];
const ELSEWHERE_M = 3_000;

const isTelling = (term) => term.weight === 1 || isNumber(term.word);

/** A city's name is in many of its places' names, and tells one from another only when nothing else was typed. */
function withoutCity(termIds, areas) {
  const isCity = (termId) =>
    areas.some(({ place, telling }) => place.radiusM > CITY_SIZED_M && telling.includes(termId));
  return termIds.every(isCity) ? termIds : termIds.filter((termId) => !isCity(termId));
}

/** Whether a query that has words which the place lacks still names it, as the area or the landmark of something. */
function isAddressOf(index, placeId, query, byName) {
  const { terms } = query;
  // Half of an unknown name is no name: Kaggalipura is not near Allipura.
  const isUnknownHalf = ({ gluedIn, weight }, termId) =>
    gluedIn &&
    weight === 1 &&
    byName[termId] === 0 &&
    terms.some((half, at) => half.gluedIn === gluedIn && byName[at] > 0);
  if (terms.some(isUnknownHalf)) return false;
  const isSpot = index.places[placeId].radiusM === 0;
  const naming = namingOf(index, placeId, query);
  if (!naming) {
    const named = terms.filter((term, termId) => term.weight > COMMON_WEIGHT && byName[termId] >= SURE);
    return isSpot && named.length > 1 && index.coverOf(placeId) >= MOSTLY_NAMED;
  }
  if (naming.length >= SHORTEST_NAME) return naming.quality >= LIKELY;
  return !isSpot && index.isSpelled(placeId, naming.termIds.map((termId) => terms[termId].word).join(''));
}

/** Whether the typed words, all finished, are also in the name of a place elsewhere: a chain's, such as "ITC". */
function isSharedName(index, placeId, name) {
  const hasWords = (id) => name.every((termId) => index.qualityOf(id, termId) >= OTHER_READING);
  if (!hasWords(placeId)) return false;
  const metresTo = metresFrom(index.places[placeId]);
  return index.matched.some(
    (id) => index.places[id].rank > 0 && hasWords(id) && metresTo(index.places[id]) > ELSEWHERE_M,
  );
}

/** Whether a place that has every word of the typed name may yet be another than the one meant. */
function isInDoubt(index, placeId, query, { name, address, worstOf, isNamed }) {
  const place = index.places[placeId];
  if (worstOf(name) < SURE) return true;
  if (worstOf(address) < SURE && (place.radiusM > 0 || index.coverOf(placeId) < WELL_NAMED)) return true;
  if (place.kind === 'airport') return false;
  if (!isNamed) return true;
  const isTrainForBus = query.kind === 'bus' && isTrainStop(place);
  // A few letters sound like many names: BHEL is not BEL.
  const isShort = query.spelling.length < SHORTEST_NAME;
  if ((isTrainForBus || isShort) && !index.isSpelled(placeId, query.spelling)) return true;
  if (query.kind) return false;
  // "Murugan Temple" is a whole name, and need not be Vadapalani Murugan Temple.
  const isWholeName = name.length > 1 && !isTelling(query.terms[name.at(-1)]);
  const mayBeAnother =
    (isWholeName && !index.hasStartOfName(placeId)) ||
    (index.coverOf(placeId) < MOSTLY_NAMED && isSharedName(index, placeId, name));
  return mayBeAnother && !index.fullNameOf(placeId);
}

/**
 * What a matched place is to the query: `exact` if it is what was typed, `area` if that is only somewhere around it or
 * is in doubt, and null if it is another place. `byName` and `byArea` give each term's quality.
 */
export function judgeMatch(index, placeId, query, { areas, byName, byArea }) {
  const place = index.places[placeId];
  const { terms, name, address } = query;
  const worstOf = (termIds) =>
    termIds.reduce((worst, termId) => Math.min(worst, Math.max(byName[termId], byArea[termId])), EXACT);

  if (worstOf(name) === 0) {
    return isAddressOf(index, placeId, query, byName) && !liesElsewhere(place, byName, areas) ? 'area' : null;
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
  return isInDoubt(index, placeId, query, { name, address, worstOf, isNamed }) ? 'area' : 'exact';
}

/**
 * For a query that names no known place: `area` if this one's name starts with all that tells in it. Richmond Circle is
 * likely to be near Richmond Town, but Mysore Bank is not on Mysore Road.
 */
export function judgeLead(index, placeId, { terms, name }, { areas, byName }) {
  const place = index.places[placeId];
  if (place.rank === 0 || place.radiusM > CITY_SIZED_M || liesElsewhere(place, byName, areas)) return null;
  if (name.some((termId) => NAMED_AFTER.includes(terms[termId].word))) return null;
  const telling = name.filter((termId) => terms[termId].weight === 1 && terms[termId].word.length > 1);
  const spelling = telling.map((termId) => terms[termId].word).join('');
  if (spelling.length < SHORTEST_NAME || telling.some((termId) => byName[termId] < SURE)) return null;
  const isRoad = wordsOf(place.label).some((word) => ROAD_WORDS.includes(word));
  return index.isSpelled(placeId, spelling) && !isRoad ? 'area' : null;
}
