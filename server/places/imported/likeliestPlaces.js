import { METRES_PER_DEGREE, RADIANS } from '../../../core/geo.js';
import { REACH_M } from '../search/homes.js';
import { POINTS, POINTS_BY_RANK, SCORE_SPREAD } from '../search/rankMatches.js';
import { FILLER_WEIGHT, isNumber } from '../search/words.js';
import {
  FIELD,
  FIELDS,
  marksOf,
  nameLengthIn,
  rankIn,
  skeletonOf,
  startsNameIn,
  UNITS_PER_DEGREE,
} from './nameKeys.js';

const MOST_CANDIDATES = 8;
const MOST_PROBES = 3;
const MOST_AREAS = 2;
/** One or two letters start too many names, and must be a whole one. */
const SHORTEST_PREFIX = 3;
const MISSPELT_PREFIX = 4;
/** After the first, a probe of more entries than this is a word that says little. */
const WIDE_PROBE = 4_000;
const METRES_PER_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;

/** The longest run of terms from `first` with which some key starts, or else what that term may be a misspelling of. */
function probeFrom(keys, terms, first) {
  let text = '';
  let found;
  for (let last = first; last < terms.length && terms[last].part === terms[first].part; last++) {
    text += terms[last].sound;
    const isShort = text.length < SHORTEST_PREFIX && !isNumber(text);
    const range = isShort ? keys.equalTo(text) : keys.startingWith(text);
    if (range.size > 0) found = { range, first, last };
    else if (!isShort) break;
  }
  const { sound, weight } = terms[first];
  if (found || weight < 1 || sound.length < MISSPELT_PREFIX) return found;
  const alike = keys.equalTo(skeletonOf(sound));
  const range = alike.size > 0 ? alike : keys.startingWith(sound.slice(0, MISSPELT_PREFIX));
  return range.size > 0 ? { range, first, last: first } : undefined;
}

/** The few stretches of the index that say most about the query: the narrowest, and a name's before an address's. */
function probesFor(keys, { terms }, areas) {
  const probes = [];
  for (let first = 0; first < terms.length; first++) {
    const probe = (first === 0 || terms[first].weight > FILLER_WEIGHT) && probeFrom(keys, terms, first);
    if (!probe) continue;
    const run = terms.slice(first, probe.last + 1);
    const isAddress = run.every((_, at) => areas.some(({ telling }) => telling.includes(first + at)));
    const saysLittle = isAddress || run.every((term) => term.weight < 1);
    probes.push({ ...probe, saysLittle });
    if (run.length === terms.length && probe.range.size >= MOST_CANDIDATES) break;
  }
  return probes
    .sort((a, b) => a.saysLittle - b.saysLittle || a.range.size - b.range.size)
    .filter(({ range }, at) => at === 0 || (at < MOST_PROBES && range.size <= WIDE_PROBE));
}

/** A function that gives an entry's distance from a point. */
function metresFrom({ lat, lng }) {
  const [north, east, squeeze] = [lat * UNITS_PER_DEGREE, lng * UNITS_PER_DEGREE, Math.cos(lat * RADIANS)];
  return (fields, at) => {
    const northward = fields[at + FIELD.lat] - north;
    const eastward = (fields[at + FIELD.lng] - east) * squeeze;
    return Math.sqrt(northward * northward + eastward * eastward) * METRES_PER_UNIT;
  };
}

/** A function that estimates what rankMatches would give an entry of the probe, or 0 if that is not above `floor`. */
function scorerOf({ first, last }, query, { near, areas }) {
  const pointsOf = (terms) => (POINTS.queryMatched * terms.reduce((sum, term) => sum + term.weight, 0)) / query.weight;
  const run = query.terms.slice(first, last + 1);
  const [runPoints, runLetters] = [pointsOf(run), run.reduce((sum, term) => sum + term.sound.length, 0)];
  const others = query.terms.flatMap((term, termId) => {
    if (run.includes(term) || term.weight <= FILLER_WEIGHT) return [];
    const [low, high] = marksOf([term.sound]);
    const around = areas
      .filter(({ telling }) => telling.includes(termId))
      .slice(0, MOST_AREAS)
      .map(({ place }) => ({ metresTo: metresFrom(place), radiusM: place.radiusM }));
    return [{ low, high, around, points: pointsOf([term]), letters: term.sound.length }];
  });
  const metresTo = near ? metresFrom(near) : () => 0;

  return (fields, at, floor) => {
    let score = runPoints;
    let letters = runLetters;
    for (let other = 0; other < others.length; other++) {
      const { low, high, around, points, letters: more } = others[other];
      if ((fields[at + FIELD.lowMarks] & low) === low && (fields[at + FIELD.highMarks] & high) === high) {
        score += points;
        letters += more;
        continue;
      }
      let inward = 0;
      for (const area of around) inward = Math.max(inward, 1 - area.metresTo(fields, at) / area.radiusM);
      if (inward > 0) score += points * (0.75 + 0.2 * inward);
    }
    const traits = fields[at + FIELD.traits];
    score +=
      POINTS.nameCovered * Math.min(1, letters / nameLengthIn(traits)) +
      POINTS_BY_RANK[rankIn(traits)] +
      POINTS.spelledAsTyped * startsNameIn(traits);
    if (score + POINTS.inReach + POINTS.nextDoor <= floor) return 0;
    const metres = metresTo(fields, at);
    // Further than the ranking would set it back, since there it must also be beyond doubt.
    return metres > REACH_M ? score - POINTS.inReach : score + POINTS.inReach + POINTS.nextDoor / (1 + metres / 6_000);
  };
}

/** The ids of the few places of an import that are worth ranking for a query, judged from their index alone. */
export function likeliestPlaces(keys, query, surroundings) {
  const best = [];
  let floor = 0;

  function keep(id, score) {
    const known = best.findIndex((other) => other.id === id);
    if (known >= 0 && best[known].score >= score) return;
    if (known >= 0) best.splice(known, 1);
    const at = best.findIndex((other) => other.score < score);
    best.splice(at < 0 ? best.length : at, 0, { id, score });
    if (best.length > MOST_CANDIDATES) best.pop();
    if (best.length === MOST_CANDIDATES) floor = best.at(-1).score;
  }

  // Most entries are in other cities, and one glance at the latitude rules those out once enough are found nearby.
  const isLocal = surroundings.near && surroundings.areas.every(({ isAway }) => !isAway);
  const [north, reach] = isLocal
    ? [surroundings.near.lat * UNITS_PER_DEGREE, REACH_M / METRES_PER_UNIT]
    : [0, Infinity];

  for (const probe of probesFor(keys, query, surroundings.areas)) {
    const scoreOf = scorerOf(probe, query, surroundings);
    keys.read(probe.range, (fields, length) => {
      for (let at = 0; at < length; at += FIELDS) {
        if (floor > 0 && Math.abs(fields[at + FIELD.lat] - north) > reach) continue;
        const score = scoreOf(fields, at, floor);
        if (score > floor) keep(fields[at + FIELD.id], score);
      }
    });
  }
  return best.filter(({ score }) => score > best[0].score - SCORE_SPREAD).map(({ id }) => id);
}
