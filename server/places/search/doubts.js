// Why a place that has every word of the typed name may yet be another than the one meant.
import { metresFrom } from '../nearness.js';
import { isTrainStop } from '../placeRecord.js';
import { BEING_TYPED, EXACT, OTHER_READING, SURE } from './NameIndex.js';
import { CITY_SIZED_M, namingOf } from './namedAreas.js';
import { TERMINUS_WORDS } from './vocabulary.js';
import { isTelling, SHORTEST_NAME, spellingOf } from './words.js';

export const MOSTLY_NAMED = 0.65;
/** With this share of a spot's name typed, an unknown word in its address does not outvote it. */
const WELL_NAMED = 0.75;
/** From this length, the start of a name is recognised by its sound alone. */
const TELLING_SOUNDS = 7;
const ELSEWHERE_M = 3_000;

const isMisspelt = ({ query, worstOf }) => worstOf(query.name) < SURE;

/** A station is one of a kind, but a lesser college or temple at an unknown address may be a branch. */
function hasOtherAddress({ index, placeId, place, query, worstOf }) {
  if (worstOf(query.address) >= SURE) return false;
  const isOneOfAKind = isTrainStop(place) || (place.radiusM === 0 && place.rank !== 1);
  return !isOneOfAKind || index.coverOf(placeId) < WELL_NAMED;
}

/** "Bus stand" or "church" may be any, and search knows few of them. It knows all the train stops. */
function isOnlyOfItsSort({ index, placeId, place, query, telling, isNamed }) {
  if (telling.length > 0) return !isNamed;
  return !(isTrainStop(place) && query.kind) && !index.fullNameOf(placeId);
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

/** A part of one name is often the whole of another: "Murugan Temple" need not be Vadapalani Murugan Temple. */
function isPartOfName(match) {
  const { index, placeId, place, query, byName } = match;
  if (query.kind || index.fullNameOf(placeId)) return false;
  const { terms, name } = query;
  const endsInSort = name.length > 1 && !isTelling(terms[name.at(-1)]);
  const isMostlyNamed = index.coverOf(placeId) >= MOSTLY_NAMED;
  const isFinished = byName[name.at(-1)] >= OTHER_READING;
  if (!index.hasStartOfName(placeId) && (endsInSort || (isFinished && !isMostlyNamed))) return true;
  // A lesser landmark has no claim to one word of its name, and Gopalan Mall need not be Gopalan Signature Mall.
  const isLesser = place.rank === 1;
  if (isFinished && isLesser && name.length === 1) return true;
  if (isFinished && (isLesser || place.radiusM > 0) && endsInSort && !index.hasTellingWords(placeId)) return true;
  return !isMostlyNamed && isSharedName(match);
}

const OF_ANY_PLACE = [isMisspelt, hasOtherAddress, startsOnlyByEar];
/** A city's airport is what any part of its names means. */
const OF_ALL_BUT_AIRPORTS = [
  isOnlyOfItsSort,
  isOtherCode,
  isSpeltAsOtherArea,
  isOtherFacility,
  borrowsFromArea,
  isPartOfName,
];

/**
 * `match` is `{index, placeId, place, query, areas, byName, telling, worstOf, isNamed}`, as judgeMatch has worked them out.
 */
export function isInDoubt(match) {
  const holds = (doubt) => doubt(match);
  return OF_ANY_PLACE.some(holds) || (match.place.kind !== 'airport' && OF_ALL_BUT_AIRPORTS.some(holds));
}
