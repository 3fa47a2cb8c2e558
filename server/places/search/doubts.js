// Why a place that has every word of the typed name may yet be another than the one meant.
import { metresFrom } from '../nearness.js';
import { isLandmark, isTrainStop } from '../placeRecord.js';
import { BEING_TYPED, EXACT, OTHER_READING, SURE } from './NameIndex.js';
import { CITY_SIZED_M, namingOf } from './namedAreas.js';
import { CHAIN_WORDS, TERMINUS_WORDS, TRAIN_WORDS } from './vocabulary.js';
import { isTelling, SHORTEST_NAME, spellingOf } from './words.js';

export const MOSTLY_NAMED = 0.65;
/** With this share of a spot's name typed, an unknown word in its address does not outvote it. */
const WELL_NAMED = 0.75;
/** From this length, the start of a name is recognised by its sound alone. */
const TELLING_SOUNDS = 7;
const ELSEWHERE_M = 3_000;
const INTERCHANGE_M = 500;

/** One letter starts too many names. */
const isBarelyBegun = ({ query }) => query.spelling.length < 2;

const isMisspelt = ({ query, worstOf }) => worstOf(query.name) < SURE;

/** A station is one of a kind, but a lesser college or temple at an unknown address may be a branch. */
function hasOtherAddress({ index, placeId, place, query, worstOf }) {
  if (worstOf(query.address) >= SURE) return false;
  const isOneOfAKind =
    isTrainStop(place) || (place.radiusM === 0 && (!isLandmark(place) || place.rank === 0 || place.rank === 3));
  return !isOneOfAKind || index.coverOf(placeId) < WELL_NAMED;
}

/** The address is the whole name of a spot elsewhere. */
function hasAddressElsewhere({ index, place, query: { address }, worstOf }) {
  if (worstOf(address) >= SURE) return false;
  const bits = address.reduce((all, termId) => all | (1 << termId), 0);
  const named = index.matched.filter((id) => {
    const name = index.places[id].radiusM === 0 && index.fullNameOf(id);
    return name && (name.terms & bits) === bits && name.quality >= OTHER_READING;
  });
  const metresTo = metresFrom(place);
  return named.length > 0 && named.every((id) => metresTo(index.places[id]) > ELSEWHERE_M);
}

/** "Malad West station" is as often the west side of the railway station as it is the metro's stop. */
function mayBeRailwayStation({ index, place, query }) {
  if (place.kind !== 'metro' || query.kind !== 'station') return false;
  const metresTo = metresFrom(place);
  return index.matched.some((id) => {
    if (index.places[id].kind !== 'station' || !index.fullNameOf(id)) return false;
    const metres = metresTo(index.places[id]);
    return metres > INTERCHANGE_M && metres < ELSEWHERE_M;
  });
}

/** "Bus stand" or "church" may be any, and search knows few of them. It knows all the train stops. */
function isOnlyOfItsSort({ index, placeId, place, query, telling, isNamed }) {
  if (telling.length > 0) return !isNamed;
  // A city has a main railway station, but "metro" alone means the nearest.
  if (query.kind === 'metro' && query.terms.every(({ word }) => TRAIN_WORDS.includes(word))) return true;
  const asksForTrain = query.name.every((termId) => TRAIN_WORDS.includes(query.terms[termId].word));
  return !(isTrainStop(place) && (asksForTrain || (query.kind && place.rank === 3))) && !index.fullNameOf(placeId);
}

/** A short unfinished word sounds like the start of many: "dummy" is not on its way to Domestic. */
function startsOnlyByEar({ index, placeId, query: { terms, name }, byName }) {
  const unfinished = name.filter((termId) => byName[termId] === BEING_TYPED);
  const sounds = unfinished.reduce((sum, termId) => sum + terms[termId].sound.length, 0);
  return (
    sounds > 0 &&
    sounds < TELLING_SOUNDS &&
    !index.hasLetters(placeId, spellingOf(terms, unfinished)) &&
    !index.fullNameOf(placeId)
  );
}

/** A few letters sound like many names: BHEL is not BEL. */
function isOtherCode({ index, placeId, query: { terms, name, spelling } }) {
  const code = spellingOf(terms, name);
  return code.length < SHORTEST_NAME && !index.isSpelled(placeId, code) && !index.isSpelled(placeId, spelling);
}

/** The letters are those of a locality elsewhere, which this name only sounds like: Kelambakkam is not Kilambakkam. */
const isSpeltAsOtherArea = ({ index, placeId, place, query: { terms }, areas }) =>
  areas.some(({ place: area, telling, isBinding, metresTo }) => {
    if (!isBinding || area.radiusM > CITY_SIZED_M || metresTo(place) < area.radiusM * 2) return false;
    const spelling = spellingOf(terms, telling);
    return spelling === area.label.toLowerCase() && !index.hasLetters(placeId, spelling);
  });

/** A locality's depot, its bus terminus and its train stop are three places. */
function isOtherFacility({ index, placeId, place, query, byName }) {
  const isLesserStop = place.kind === 'metro' || (place.kind === 'station' && place.rank < 2);
  const isOtherWord = (termId) => {
    const { word } = query.terms[termId];
    return byName[termId] < EXACT && (word === 'depot' || (isLesserStop && TERMINUS_WORDS.includes(word)));
  };
  const isTrainForBus = query.kind === 'bus' && isTrainStop(place) && !index.isSpelled(placeId, query.spelling);
  return isTrainForBus || query.name.some(isOtherWord);
}

/** Only its surroundings have some of the words: Indira Nagar, beside Gandhi Nagar, is not Indira Gandhi Nagar. */
function borrowsFromArea({ index, placeId, query, byName, telling }) {
  if (telling.every((termId) => byName[termId] > 0) || namingOf(index, placeId, query)) return false;
  return index.fullNameOf(placeId) !== null || !index.hasStartOfName(placeId);
}

/** Whether the typed words, all finished, are also in the name of a place elsewhere: a chain's, such as "ITC". */
function isSharedName({ index, placeId, place, query }) {
  const hasWords = (id) => query.name.every((termId) => index.qualityOf(id, termId) >= OTHER_READING);
  if (!hasWords(placeId)) return false;
  const metresTo = metresFrom(place);
  return index.matched.some(
    (id) => index.places[id].rank > 0 && hasWords(id) && metresTo(index.places[id]) > ELSEWHERE_M,
  );
}

/** Whether the rider has finished a name that is less than any of the place's. */
const isCutShort = ({ index, placeId, query, byName }) =>
  !query.kind && byName[query.name.at(-1)] >= OTHER_READING && !index.fullNameOf(placeId);

const endsInSort = ({ terms, name }) => name.length > 1 && !isTelling(terms[name.at(-1)]);

/** One word of a lesser landmark's name, or of the person that an airport honours, is in many other names. */
function isOneWordOfName(match) {
  const { place, query, telling } = match;
  return (
    (place.rank === 1 || place.kind === 'airport') &&
    query.name.length === 1 &&
    telling.length === 1 &&
    isCutShort(match)
  );
}

/** A part of one name is often the whole of another: "Murugan Temple" need not be Vadapalani Murugan Temple. */
function isPartOfName(match) {
  const { index, placeId, place, query } = match;
  if (!isCutShort(match)) return false;
  if (endsInSort(query)) {
    if (place.rank === 1 || !index.hasStartOfName(placeId)) return true;
    const skipsWords = !index.isSpelled(placeId, spellingOf(query.terms, query.name));
    if (skipsWords && (place.rank === 2 || place.radiusM > 0)) return true;
  }
  return index.coverOf(placeId) < MOSTLY_NAMED && (!index.hasStartOfName(placeId) || isSharedName(match));
}

/** Search knows few of a city's hospitals and colleges, so a slip in the name of one may be the name of another. */
function isMisspeltLandmark({ index, placeId, place, query: { terms }, byName, telling }) {
  if (!isLandmark(place) || place.rank === 0 || place.rank === 3) return false;
  return telling.some((termId) => {
    const { word } = terms[termId];
    const isSlip = byName[termId] > 0 && byName[termId] < OTHER_READING;
    const isShort = byName[termId] === EXACT && word.length < SHORTEST_NAME;
    return (isSlip || isShort) && !index.hasLetters(placeId, word);
  });
}

/** A lesser hospital or university has branches that search does not know, so the rider must say where it is. */
const mayBeBranch = ({ place, query: { terms, name }, areas }) =>
  place.rank === 1 &&
  isLandmark(place) &&
  areas.length === 0 &&
  name.some((termId) => CHAIN_WORDS.includes(terms[termId].word));

const OF_ANY_PLACE = [isBarelyBegun, isMisspelt, hasOtherAddress, startsOnlyByEar, isOneWordOfName];
/** "Airport", or any other part of its names, means the city's. */
const OF_ALL_BUT_AIRPORTS = [
  isOnlyOfItsSort,
  isOtherCode,
  isSpeltAsOtherArea,
  isOtherFacility,
  mayBeRailwayStation,
  hasAddressElsewhere,
  borrowsFromArea,
  isPartOfName,
  isMisspeltLandmark,
  mayBeBranch,
];

/** `match` has the place, the query, and what judgeMatch has worked out about them. */
export function isInDoubt(match) {
  const holds = (doubt) => doubt(match);
  return OF_ANY_PLACE.some(holds) || (match.place.kind !== 'airport' && OF_ALL_BUT_AIRPORTS.some(holds));
}
