import { OTHER_READING, SURE } from './NameIndex.js';
import { CITY_SIZED_M, liesElsewhere } from './namedAreas.js';
import { FIXTURE_WORDS, NAME_ENDINGS, ROAD_WORDS, VILLAGE_ENDINGS, VILLAGE_WORDS } from './vocabulary.js';
import { SHORTEST_NAME, spellingOf, wordsOf } from './words.js';

/** Colonies and streets are named after people and places anywhere, so such a name leads nowhere. */
const NAMED_AFTER = [...NAME_ENDINGS, ...ROAD_WORDS, 'street'];
/** A word that is in more places' names than this does not say which is meant. */
const FEW_PLACES = 4;
/** A shorter start of a post office's name is mostly some person's. */
const RARE_NAME = 9;
const INITIALS = /^[A-Z]{3,}\b/;

const tells = ({ word, weight }) => weight === 1 && word.length > 1 && !FIXTURE_WORDS.includes(word);

/** Richmond Circle is likely to be near Richmond Town. */
function startsWithAllThatTells(index, placeId, { terms }, { telling, byName }) {
  const spelling = spellingOf(terms, telling);
  return (
    spelling.length >= (index.places[placeId].rank > 0 ? SHORTEST_NAME : RARE_NAME) &&
    telling.every((termId) => byName[termId] >= SURE) &&
    index.isSpelled(placeId, spelling)
  );
}

/** What starts with a village's name or a campus's initials is near it. A person's name says nothing. */
function sharesRareFirstWord(index, placeId, { terms }, { telling: [first], byName }) {
  if (first === undefined || byName[first] < OTHER_READING || !index.hasStartOfName(placeId)) return false;
  const { label, kind, radiusM, rank } = index.places[placeId];
  const { word } = terms[first];
  const isVillage =
    radiusM > 0 &&
    (VILLAGE_ENDINGS.some((ending) => word.endsWith(ending)) || VILLAGE_WORDS.includes(wordsOf(label)[1]));
  const isCode = word.length < SHORTEST_NAME && index.fullNameOf(placeId)?.length === word.length;
  const isInitials =
    rank > 0 &&
    kind !== 'station' &&
    index.isSpelled(placeId, word) &&
    (isCode || INITIALS.exec(label)?.[0].length === word.length);
  return (
    (isVillage || isInitials) &&
    index.matched.filter((id) => index.qualityOf(id, first) >= OTHER_READING).length <= FEW_PLACES
  );
}

/** For a query that names no known place: `area` if it is likely to be near this one, or else null. */
export function judgeLead(index, placeId, query, { areas, byName }) {
  const { terms, name } = query;
  const place = index.places[placeId];
  if (place.radiusM > CITY_SIZED_M || name.some((termId) => NAMED_AFTER.includes(terms[termId].word))) return null;
  const telling = name.filter((termId) => tells(terms[termId]));
  const leads = [startsWithAllThatTells, sharesRareFirstWord].some((test) =>
    test(index, placeId, query, { telling, byName }),
  );
  // Mysore Bank is not on Mysore Road.
  const isRoad = () => wordsOf(place.label).some((word) => ROAD_WORDS.includes(word));
  return leads && !isRoad() && !liesElsewhere(place, byName, areas) ? 'area' : null;
}
