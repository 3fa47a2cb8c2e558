import { metresFrom } from '../nearness.js';
import { isLandmark } from '../placeRecord.js';
import { REACH_M } from './homes.js';
import { judgeMatch } from './judgeMatch.js';
import { CITY_SIZED_M, includesCity, matchByAreas } from './namedAreas.js';
import { EXACT, SURE } from './NameIndex.js';
import { isBareName } from './withAreaOfStop.js';
import { FILLER_WEIGHT, SHORTEST_NAME } from './words.js';

// A place's score is the sum of these, each times a share from 0 to 1.
export const POINTS = {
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
  onlyTheTown: -40,
  exactBeforeAddress: 20,
};
export const POINTS_BY_RANK = [0, 7, 11, 15];
/** Places that score this much less than the best are noise beside it. */
export const SCORE_SPREAD = 36;

/** How far away a town of each rank is still what its bare name means. */
const TOWN_FAME_M = [120_000, 500_000, 800_000, Infinity];
/** From this many letters, the start of a well-known town's name finds it. */
const TOWN_PREFIX = 4;
const ONE_OF_A_KIND = ['airport', 'station', 'landmark', 'business'];

/** Whatever is within a city's width is in reach, and the nearer part of it a little better. */
const nearnessPoints = (metres) =>
  POINTS.inReach * (metres < REACH_M ? 1 : (REACH_M / metres) ** 0.8) + POINTS.nextDoor / (1 + metres / 6_000);

const isFamous = (place, home) =>
  place.kind === 'town'
    ? home.metresTo(place) < TOWN_FAME_M[place.rank]
    : place.rank === 3 && ONE_OF_A_KIND.includes(place.kind);
const isDestination = ({ kind, rank }, preferTowns) => kind === 'town' && (rank > 0 || preferTowns);

/** A test of whether a place matters to a local ride from anywhere in the rider's city, unless the query names a city. */
export function mattersAround(home) {
  const fromCentre = metresFrom(home.city.center);
  const mayBeNamed = (town) => town.rank > 0 || fromCentre(town) < TOWN_FAME_M[0] + REACH_M;
  // Other cities' landmarks show which names are a chain's.
  const isKnownHere = (place) => isFamous(place, home) || isLandmark(place);
  return (place) => !home.isAway(place) || (place.radiusM > CITY_SIZED_M ? mayBeNamed(place) : isKnownHere(place));
}

/** Whether the query names the city that the place is in: "mg road bangalore", "delhi airport", "taj hotel, agra". */
const isAddressed = (place, { name, address }, areas) =>
  areas.some(
    ({ place: area, metresTo, isSure, telling, span }) =>
      isSure &&
      area.radiusM > CITY_SIZED_M &&
      name.length + address.length > span &&
      (area === place ? address.length > 0 && address.at(-1) === telling.at(-1) : metresTo(place) < area.radiusM),
  );

const isCodeOf = (place, { spelling }) => place.kind !== 'town' && spelling.length < SHORTEST_NAME;

/** Most names recur all over India, so a place far away is offered only if the query cannot mean one at home. */
function isWorthTheDistance(index, placeId, query, { byName, byArea, match, home, addressed, preferTowns }) {
  const place = index.places[placeId];
  const isTown = place.kind === 'town';
  const isAllTyped = [...query.name, ...query.address].every((termId) => byName[termId] + byArea[termId] > 0);
  if (addressed) return isAllTyped || isTown;
  if (preferTowns) return isAllTyped || (isTown && place.rank > 0);
  // Durga Puri is a colony, and no slip for Durgapur.
  const leastQuality = isTown && place.rank > 1 && query.name.length === 1 ? SURE : EXACT;
  if (!isFamous(place, home) || !isAllTyped || match !== 'exact') return false;
  const isSpelled = index.isSpelled(placeId, query.spelling);
  // Dell is not DEL.
  if (isCodeOf(place, query) && !isSpelled) return false;
  const isBeingTyped = query.spelling.length >= TOWN_PREFIX && isSpelled;
  return index.fullNameOf(placeId)?.quality >= leastQuality || (isTown && place.rank > 1 && isBeingTyped);
}

/** The start of a far place's name may be the whole of some name at home, and so may its code, or several words. */
const mayBeAtHome = (index, placeId, query) =>
  !index.fullNameOf(placeId) || isCodeOf(index.places[placeId], query) || (!query.kind && query.name.length > 1);

/**
 * The best `limit` of the index's current matches, best first, as `{place, match, score, isWanted, isSure}`. A wanted
 * place is in the rider's city or the one that they named. A sure one makes it needless to look for typos.
 */
export function rankMatches(index, query, { areas, home, preferTowns, limit, judge = judgeMatch }) {
  const { terms } = query;
  const heaviest = Math.max(...terms.map((term) => term.weight));
  const leading = terms.findIndex((term) => term.weight > FILLER_WEIGHT || term.weight === heaviest);
  // Two or three letters sound like too many names, so their spelling counts for more.
  const spellingPoints = POINTS.spelledAsTyped * (query.spelling.length < 4 ? 4 : 1);
  // "airport" alone asks for airports, and not for Airport Road.
  const kindPoints = POINTS.askedKind * (terms.length === 1 ? 2 : 1);
  const addressPoints = query.address.length > 0 ? POINTS.exactBeforeAddress : 0;
  const byName = terms.map(() => 0);
  const byArea = terms.map(() => 0);
  const staysHome = !preferTowns && !includesCity(areas);
  const best = [];
  let floor = 0;

  for (const placeId of index.matched) {
    const place = index.places[placeId];
    const isAway = home.isAway(place);
    if (isAway && staysHome && !isFamous(place, home)) continue;
    let named = 0;
    for (let termId = 0; termId < terms.length; termId++) {
      byName[termId] = index.qualityOf(placeId, termId);
      named += byName[termId] * terms[termId].weight;
    }
    // "road" alone does not make a match for "xyz road", nor "near" for anything.
    if (named < heaviest * 40) continue;
    if (areas.length > 0) matchByAreas(place, byName, areas, byArea);
    let explained = named;
    for (let termId = 0; termId < terms.length; termId++) {
      explained += Math.max(0, byArea[termId] - byName[termId]) * terms[termId].weight;
    }
    const matched = explained / query.weight / EXACT;

    let score =
      POINTS.queryMatched * matched +
      POINTS.nameCovered * index.coverOf(placeId) +
      (POINTS.eachWordNamed * named) / EXACT +
      POINTS_BY_RANK[place.rank] +
      (byName[leading] > 0 ? POINTS.namedFirst : 0) +
      (place.kind === query.kind ? kindPoints : 0) +
      (preferTowns && place.kind === 'town' ? POINTS.preferredTown : 0);
    if (score + spellingPoints + addressPoints + POINTS.inReach + POINTS.nextDoor <= floor) continue;

    const metres = home.metresTo(place);
    const addressed = (isAway || !home.city) && isAddressed(place, query, areas);
    let match = judge(index, placeId, query, { areas, byName, byArea });
    if (!match) continue;
    if (isAway && !isWorthTheDistance(index, placeId, query, { byName, byArea, match, home, addressed, preferTowns })) {
      continue;
    }
    // A small town shares its name with some colony of the rider's city, and that city is no point to ride to.
    if (!preferTowns && home.city && place.kind === 'town' && (place.rank < 2 || place.label === home.city.name))
      match = 'area';
    if (isAway && !preferTowns && !addressed && mayBeAtHome(index, placeId, query)) match = 'area';
    // The rider's own city is no answer to where in it something is.
    if (match === 'area' && place.label === home.city?.name && matched < 0.8) continue;

    score +=
      nearnessPoints(metres) +
      (index.isSpelled(placeId, query.spelling) ? spellingPoints : 0) +
      (match === 'exact' ? addressPoints : 0) +
      (match === 'area' && place.radiusM > CITY_SIZED_M && matched < 0.8 ? POINTS.onlyTheTown : 0) +
      (metres <= REACH_M || addressed || isDestination(place, preferTowns) ? 0 : POINTS.unlikelyTrip);
    if (score <= floor) continue;

    const isWanted = preferTowns || addressed || home.isInCity(place);
    const isSure = matched > 0.8 && (place.rank > 0 || terms.length > 1) && (isWanted || place.rank === 3);
    // A rough point is in doubt, but its name is not, so it keeps its score.
    if (place.isRough) match = 'area';
    const at = best.findIndex((other) => other.score < score);
    best.splice(at < 0 ? best.length : at, 0, {
      place,
      match,
      score,
      isWanted,
      isSure,
      isBare: isBareName(index, placeId, query),
    });
    if (best.length > limit) best.pop();
    floor = Math.max(best[0].score - SCORE_SPREAD, best.length === limit ? best[limit - 1].score : 0);
  }
  return best;
}
