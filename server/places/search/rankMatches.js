import { metresFrom } from '../nearness.js';
import { EXACT } from './NameIndex.js';
import { COMMON_WEIGHT, FILLER_WEIGHT, isNumber } from './words.js';

// A place's score is the sum of these, each times a share from 0 to 1.
const POINTS = {
  queryMatched: 100,
  nameCovered: 26,
  namedFirst: 8,
  eachWordNamed: 3,
  spelledAsTyped: 6,
  askedKind: 12,
  preferredTown: 24,
  inReach: 18,
  nextDoor: 6,
  unlikelyTrip: -12,
  otherNumber: -24,
};
const POINTS_BY_RANK = [0, 7, 11, 15];
/** Places that score this much less than the best are noise beside it. */
export const SCORE_SPREAD = 36;

const REACH_M = 60_000;
const MOST_AREAS = 12;
const CITY_SIZED_M = 10_000;

/** The localities and towns that the query names, each with the terms that name it: the "kurla" of "mall kurla". */
export function areasNamed(index, { terms }) {
  if (terms.length < 2) return [];
  const areas = [];
  for (const placeId of index.matched) {
    const place = index.places[placeId];
    if (place.radiusM === 0 || index.coverOf(placeId) < 0.97) continue;
    const qualities = terms.map((_, termId) => index.qualityOf(placeId, termId));
    if (!terms.some((term, termId) => term.weight > COMMON_WEIGHT && qualities[termId] > 0)) continue;
    areas.push({ place, qualities, metresTo: metresFrom(place), best: Math.max(...qualities) });
  }
  return areas.sort((a, b) => b.best - a.best || b.place.rank - a.place.rank).slice(0, MOST_AREAS);
}

function qualityByArea(place, termId, areas) {
  let best = 0;
  for (const { place: area, qualities, metresTo } of areas) {
    if (qualities[termId] <= best || area.radiusM < place.radiusM) continue;
    const outward = metresTo(place) / area.radiusM;
    if (outward > 1) continue;
    best = Math.max(best, qualities[termId] * (area.radiusM > CITY_SIZED_M ? 0.95 : 0.9 - 0.2 * outward));
  }
  return best;
}

/** Whatever is within a city's width is in reach, and the nearer part of it a little better. */
const nearnessPoints = (metres) =>
  POINTS.inReach * Math.min(1, (REACH_M / (metres + 1)) ** 0.8) + POINTS.nextDoor / (1 + metres / 6_000);

/** Sector 45 is not Sector 18, however much of its name it shares. */
const hasOtherNumber = (index, placeId, numberTerms) =>
  numberTerms.length > 0 &&
  numberTerms.every((termId) => index.qualityOf(placeId, termId) === 0) &&
  /\d/.test(index.places[placeId].label);

const isDestination = ({ kind, rank }, preferTowns) => kind === 'town' && (rank > 0 || preferTowns);

/**
 * The best `limit` of the index's current matches, best first, as `{place, score, isSure}`. A sure match has every
 * word of the query, and is near or well known.
 */
export function rankMatches(index, query, { areas, near, preferTowns, limit }) {
  const { terms } = query;
  const metresTo = near ? metresFrom(near) : () => 0;
  const heaviest = Math.max(...terms.map((term) => term.weight));
  const leading = terms.findIndex((term) => term.weight > FILLER_WEIGHT || term.weight === heaviest);
  const numberTerms = terms.flatMap((term, termId) => (isNumber(term.word) ? [termId] : []));
  // Two or three letters sound like too many names, so their spelling counts for more.
  const spellingPoints = POINTS.spelledAsTyped * (query.spelling.length < 4 ? 4 : 1);
  // "airport" alone asks for airports, and not for Airport Road.
  const kindPoints = POINTS.askedKind * (terms.length === 1 ? 2 : 1);
  const best = [];
  let floor = 0;

  for (const placeId of index.matched) {
    const place = index.places[placeId];
    let byName = 0;
    let byArea = 0;
    for (let termId = 0; termId < terms.length; termId++) {
      const quality = index.qualityOf(placeId, termId);
      byName += quality * terms[termId].weight;
      if (quality < EXACT && areas.length > 0) {
        byArea += Math.max(0, qualityByArea(place, termId, areas) - quality) * terms[termId].weight;
      }
    }
    const matched = (byName + byArea) / query.weight / EXACT;
    // "road" alone does not make a match for "xyz road", nor "near" for anything.
    if (byName < heaviest * 20 || (matched < 0.5 && byName < 72)) continue;
    const cover = index.coverOf(placeId);
    if (matched < 0.55 && cover < 0.5) continue;

    let score =
      POINTS.queryMatched * matched +
      POINTS.nameCovered * cover +
      (POINTS.eachWordNamed * byName) / EXACT +
      POINTS_BY_RANK[place.rank] +
      (index.qualityOf(placeId, leading) > 0 ? POINTS.namedFirst : 0) +
      (place.kind === query.kind ? kindPoints : 0) +
      (preferTowns && place.kind === 'town' ? POINTS.preferredTown : 0);
    if (score + spellingPoints + POINTS.inReach + POINTS.nextDoor <= floor) continue;

    const metres = metresTo(place);
    const isInReach = metres <= REACH_M;
    if (!isInReach && place.rank === 0 && matched < (preferTowns ? 0.7 : 0.8)) continue;
    score +=
      nearnessPoints(metres) +
      (index.isSpelled(placeId, query.spelling) ? spellingPoints : 0) +
      (isInReach || byArea > 0 || isDestination(place, preferTowns) ? 0 : POINTS.unlikelyTrip) +
      (hasOtherNumber(index, placeId, numberTerms) ? POINTS.otherNumber : 0);
    if (score <= floor) continue;

    const isSure = matched > 0.72 && (place.rank === 3 || (place.rank > 0 && isInReach));
    const at = best.findIndex((other) => other.score < score);
    best.splice(at < 0 ? best.length : at, 0, { place, score, isSure });
    if (best.length > limit) best.pop();
    floor = Math.max(best[0].score - SCORE_SPREAD, best.length === limit ? best[limit - 1].score : 0);
  }
  return best;
}
