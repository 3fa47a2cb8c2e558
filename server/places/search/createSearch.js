import { metresBetween } from '../../../core/geo.js';
import { NameIndex } from './NameIndex.js';
import { parseQuery } from './parseQuery.js';
import { areasNamed, rankMatches, SCORE_SPREAD } from './rankMatches.js';
import { keyOf } from './words.js';

const MOST_RESULTS = 8;
const SAME_NAME_M = 1_500;
const SAME_STATION_M = 250;
const STATIONS = ['station', 'metro'];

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

function isSamePlace(a, b) {
  const metres = metresBetween(a, b);
  if (a.kind === b.kind && STATIONS.includes(a.kind) && metres < SAME_STATION_M) return true;
  return metres < SAME_NAME_M && keyOf(a.label) === keyOf(b.label);
}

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
      const more = searchIndex(other, query, { near, preferTowns, areas }).hits;
      hits.push(...more.filter((hit) => !hits.some(({ place }) => isSamePlace(place, hit.place))));
      hits.sort((a, b) => b.score - a.score);
    }
    return hits
      .filter(({ score }) => score > hits[0].score - SCORE_SPREAD)
      .slice(0, MOST_RESULTS)
      .map(({ place }) => place);
  };
}
