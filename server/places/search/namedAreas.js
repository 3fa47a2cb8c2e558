import { metresFrom } from '../nearness.js';
import { SURE } from './NameIndex.js';
import { DISTRICT_WORDS, ROAD_WORDS } from './vocabulary.js';
import { COMMON_WEIGHT, FILLER_WEIGHT } from './words.js';

const MOST_AREAS = 12;
export const CITY_SIZED_M = 10_000;
/** The share of a locality's reach in which a place is surely in it, and not in the next one. */
const HEART = 0.6;
/** The multiple of its reach beyond which a place is surely not in it. */
const OUTSKIRTS = 1.2;
/** An address gives a town's name to all of its district: "Mira Road, Thane". */
const DISTRICT_M = 22_000;

const isRoadWord = (term) => ROAD_WORDS.includes(term?.word);

const idsOf = (bits, terms) => terms.map((_, termId) => termId).filter((termId) => bits & (1 << termId));

/**
 * The place's name as the query holds it in full, `{quality, length, termIds}`, or null. Its words must stand together:
 * "Anna Salai, Gandhi Nagar" does not name Anna Nagar.
 */
export function namingOf(index, placeId, { terms }) {
  const name = index.fullNameOf(placeId);
  if (!name) return null;
  const termIds = idsOf(name.terms, terms);
  const run = terms.slice(termIds[0], termIds.at(-1) + 1);
  const isWhole = run.every((term, at) => termIds.includes(termIds[0] + at) || term.weight <= FILLER_WEIGHT);
  return isWhole ? { quality: name.quality, length: name.length, termIds } : null;
}

/** Whether the words up to this term are a road's name: "Hosur Main Road" is not in Hosur. */
const namesRoad = (terms, last) =>
  isRoadWord(terms[last]) ||
  isRoadWord(terms[last + 1]) ||
  (terms[last + 1]?.word === 'main' && isRoadWord(terms[last + 2]));

/** The localities and towns that the query names, each with the terms that name it: the "kurla" of "mall kurla". */
export function areasNamed(index, query, home) {
  const { terms } = query;
  if (terms.length < 2) return [];
  const areas = [];
  for (const placeId of index.matched) {
    const place = index.places[placeId];
    const naming = place.radiusM > 0 && namingOf(index, placeId, query);
    if (!naming) continue;
    const { quality, termIds } = naming;
    const telling = termIds.filter((termId) => terms[termId].weight > COMMON_WEIGHT);
    const isAway = home.isAway(place);
    if (telling.length === 0 || (isAway && (place.rank === 0 || quality < SURE))) continue;
    const namesDistrict = place.radiusM < CITY_SIZED_M && DISTRICT_WORDS.includes(terms[termIds.at(-1) + 1]?.word);
    const isSure = place.rank > 0 && quality >= SURE && !namesRoad(terms, termIds.at(-1)) && !namesDistrict;
    const isLast = terms.slice(termIds.at(-1) + 1).every((term) => term.weight <= FILLER_WEIGHT);
    areas.push({
      place,
      quality,
      qualities: terms.map((_, termId) => index.qualityOf(placeId, termId)),
      telling,
      span: termIds.length,
      isAway,
      isSure,
      /** Only an area that is beyond doubt may rule a place out. */
      isBinding: isSure && (!isAway || (place.kind === 'town' && place.rank === 3 && isLast)),
      metresTo: metresFrom(place),
    });
  }
  return areas
    .sort((a, b) => a.isAway - b.isAway || b.quality - a.quality || b.place.rank - a.place.rank)
    .slice(0, MOST_AREAS);
}

export const includesCity = (areas) => areas.some(({ place }) => place.radiusM > CITY_SIZED_M);

/** An area says nothing for a place whose own name has a part of its name: Jayanagar is not in Jaya Prakash Nagar. */
function isNamesake(place, byName, { place: area, telling }) {
  const shared = telling.filter((termId) => byName[termId] > 0).length;
  return shared > 0 && (shared < telling.length || area.radiusM === place.radiusM);
}

/** Writes in `byArea` how well each term is matched by an area that the place lies in. From SURE, it surely does. */
export function matchByAreas(place, byName, areas, byArea) {
  byArea.fill(0);
  for (const named of areas) {
    const { radiusM } = named.place;
    const outward = named.metresTo(place) / radiusM;
    if (outward > 1 || radiusM < place.radiusM || isNamesake(place, byName, named)) continue;
    const share = radiusM > CITY_SIZED_M ? 0.95 : 0.95 - ((0.95 - SURE / 100) * outward) / HEART;
    named.qualities.forEach((quality, termId) => (byArea[termId] = Math.max(byArea[termId], quality * share)));
  }
}

/**
 * Whether the query puts what it asks for somewhere else: "Apollo Hospital Jayanagar" is not the branch in Belapur. Of
 * two localities, the later one is the address, and stands.
 */
export function liesElsewhere(place, qualities, areas) {
  const first = qualities.findIndex((quality) => quality > 0);
  const isOutside = ({ place: area, metresTo }) =>
    metresTo(place) >
    Math.max(area.radiusM * OUTSKIRTS + place.radiusM / 3, area.radiusM > CITY_SIZED_M ? DISTRICT_M : 0);
  return areas.some(
    ({ isBinding, telling }) =>
      isBinding &&
      telling.every((termId) => qualities[termId] === 0 && (place.radiusM === 0 || termId > first)) &&
      areas.every((other) => other.qualities[telling[0]] === 0 || isOutside(other)),
  );
}
