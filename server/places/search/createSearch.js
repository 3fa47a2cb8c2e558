import { metresFrom } from '../nearness.js';
import { isTrainStop } from '../placeRecord.js';
import { homesIn } from './homes.js';
import { judgeLead } from './judgeLead.js';
import { areasNamed, includesCity } from './namedAreas.js';
import { NameIndex } from './NameIndex.js';
import { parseQuery } from './parseQuery.js';
import { mattersAround, rankMatches, SCORE_SPREAD } from './rankMatches.js';
import { withAreaOfStop } from './withAreaOfStop.js';
import { keyOf } from './words.js';

const MOST_RESULTS = 8;
const MOST_LEADS = 3;
/** How many words, run together, may be one misspelt name. */
const WIDEST_TYPO = 2;
const SAME_NAME_M = 1_500;
const SAME_STATION_M = 250;
const PIN_CODE_REACH_M = 6_000;

function isSamePlace(a, b) {
  const metres = metresFrom(a)(b);
  if (a.kind === b.kind && isTrainStop(a) && metres < SAME_STATION_M) return true;
  return metres < SAME_NAME_M && keyOf(a.label) === keyOf(b.label);
}

/** A place that two sources know is listed once: as the earlier source has it, unless only the later one is sure. */
function merged(hits, more) {
  const all = [...hits];
  for (const hit of more) {
    const at = hits.findIndex(({ place }) => isSamePlace(place, hit.place));
    if (at < 0) all.push(hit);
    else if (all[at].match === 'area' && hit.match === 'exact') {
      all[at] = { ...hit, score: Math.max(hit.score, all[at].score) };
    }
  }
  return all.sort((a, b) => b.score - a.score);
}

function matchedIn(names, query, width) {
  names.matchExactly(query);
  for (let step = 1; step <= width; step++) names.matchLoosely(query, step);
  return names;
}

/** A PIN code picks among the places that the words match, and stands in for them when none lies there. */
function withinPinCode(hits, localities) {
  const isThere = ({ place }) => localities.some((locality) => metresFrom(locality)(place) < PIN_CODE_REACH_M);
  const there = hits.filter(({ place }) => place.kind !== 'town').filter(isThere);
  if (there.length > 0) return there;
  return [...localities.map((place) => ({ place, match: 'area' })), ...hits.filter(({ match }) => match === 'exact')];
}

/**
 * `search({q, near, preferTowns})` gives `{place, match}` for the best places of loadPlaces and of each import.
 */
export function createSearch({ builtIn, tables, own, localitiesOfPinCode }, { cities, imports }) {
  const homeOf = homesIn(cities);
  const index = new NameIndex(builtIn, tables);
  const ownIndexes = own.length > 0 ? [new NameIndex(own)] : [];
  const keysByCity = new Map();

  /** Most searches are for a local ride, to which most of India's places are nothing. */
  function keysAround(home) {
    if (!keysByCity.has(home.city)) keysByCity.set(home.city, index.keysOf(mattersAround(home)));
    return keysByCity.get(home.city);
  }

  function importedIndexesFor(query, width, surroundings) {
    const candidates = imports.flatMap((imported) => imported.candidatesFor(query, surroundings));
    return candidates.length > 0 ? [matchedIn(new NameIndex(candidates), query, width)] : [];
  }

  /** Typos cost the most to look for, so they are tried only when the words as typed find nothing sure. */
  function searchWords(query, { home, preferTowns }) {
    const builtInIndexes = [index, ...ownIndexes];
    let staysHome = !preferTowns && Boolean(home.city);
    let areas, importedIndexes;
    /** Ranks what has been matched with typos of up to `width` words. */
    function rank(width) {
      const areasBefore = areas?.length;
      areas = areasNamed(index, query, home);
      if (staysHome && includesCity(areas)) {
        staysHome = false;
        areas = areasNamed(matchedIn(index, query, width), query, home);
      }
      // Which imported places are worth ranking depends on the areas.
      if (areas.length !== areasBefore) importedIndexes = importedIndexesFor(query, width, { near: home.near, areas });
      return [...builtInIndexes, ...importedIndexes]
        .map((names) => rankMatches(names, query, { areas, home, preferTowns, limit: MOST_RESULTS }))
        .reduce(merged);
    }

    index.matchExactly(query, staysHome ? keysAround(home) : undefined);
    for (const names of ownIndexes) names.matchExactly(query);
    let hits = rank(0);
    for (let width = 1; width <= WIDEST_TYPO && !hits[0]?.isSure; width++) {
      const found = [...builtInIndexes, ...importedIndexes].map((names) => names.matchLoosely(query, width));
      if (found.includes(true)) hits = rank(width);
    }
    if (hits.length === 0) {
      const leads = rankMatches(index, query, { areas, home, limit: MOST_LEADS, judge: judgeLead });
      return leads.filter(({ place }) => home.isInCity(place));
    }
    const close = hits.filter(({ score }) => score > hits[0].score - SCORE_SPREAD);
    return withAreaOfStop(close.sort((a, b) => b.isWanted - a.isWanted));
  }

  return ({ q, near, preferTowns }) => {
    const query = parseQuery(q, index);
    const hits = query.terms.length > 0 ? searchWords(query, { home: homeOf(near), preferTowns }) : [];
    const localities = localitiesOfPinCode(query.pinCode);
    return (localities.length > 0 ? withinPinCode(hits, localities) : hits).slice(0, MOST_RESULTS);
  };
}
