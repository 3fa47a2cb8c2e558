import { metresBetween } from '../../../core/geo.js';
import { NameIndex } from './NameIndex.js';
import { parseQuery } from './parseQuery.js';
import { areasNamed, rankMatches, SCORE_SPREAD } from './rankMatches.js';
import { keyOf } from './words.js';

const MOST_RESULTS = 8;
const SAME_PLACE_M = 1_500;

/** Typos cost the most to look for, so they are tried only when the words as typed find nothing sure. */
function searchIndex(index, query, options) {
  const rank = () => {
    const areas = options.areas ?? areasNamed(index, query);
    return { areas, hits: rankMatches(index, query, { ...options, areas, limit: MOST_RESULTS }) };
  };
  index.matchExactly(query);
  let ranked = rank();
  for (const width of [1, 2]) {
    if (ranked.hits[0]?.isSure || width > query.terms.length) break;
    index.matchLoosely(query, width);
    ranked = rank();
  }
  return ranked;
}

const isSamePlace = (a, b) => metresBetween(a, b) < SAME_PLACE_M && keyOf(a.label) === keyOf(b.label);

/** `search({q, near, preferTowns})` over the places of loadPlaces and, if there is one, the imported map's. */
export function createSearch({ builtIn, tables, own }, importedPlaces) {
  const index = new NameIndex(builtIn, tables);
  const ownIndexes = own.length > 0 ? [new NameIndex(own)] : [];

  return ({ q, near, preferTowns }) => {
    const query = parseQuery(q, index);
    if (!query) return [];
    const { hits, areas } = searchIndex(index, query, { near, preferTowns });

    const imported = importedPlaces ? [new NameIndex(importedPlaces.candidatesFor(query, { near, areas }))] : [];
    for (const other of [...ownIndexes, ...imported]) {
      for (const hit of searchIndex(other, query, { near, preferTowns, areas }).hits) {
        if (!hits.some(({ place }) => isSamePlace(place, hit.place))) hits.push(hit);
      }
      hits.sort((a, b) => b.score - a.score);
    }
    return hits
      .filter(({ score }) => score > hits[0].score - SCORE_SPREAD)
      .slice(0, MOST_RESULTS)
      .map(({ place }) => place);
  };
}
