import { LIMITS } from '../../../core/limits.js';
import { CATEGORY_WORDS, KIND_WORDS, OTHER_READINGS } from './vocabulary.js';
import { COMMON_WEIGHT, FILLER_WEIGHT, isNumber, soundOf, weightOf, wordsOf } from './words.js';

export const MOST_TERMS = 10;
const CATEGORY_WEIGHT = 0.7;
const PIN_CODE = /^\d{6}$/;
const READINGS = new Map(OTHER_READINGS.map(([word, ...readings]) => [word, readings]));

const isCommon = (word) => READINGS.has(word) || weightOf(word) < 1;

function termOf({ word, gluedIn }, at, words) {
  const isJustBegun = at > 0 && at === words.length - 1 && word.length < 3 && !isNumber(word);
  const readings = READINGS.get(word) ?? [];
  const meanings = [word, ...readings];
  const isCategory = meanings.some((meaning) => CATEGORY_WORDS.includes(meaning));
  return {
    word,
    sound: soundOf(word),
    readings: (gluedIn ? [...readings, gluedIn] : readings).map(soundOf),
    weight: isCategory ? CATEGORY_WEIGHT : Math.min(isJustBegun ? COMMON_WEIGHT : 1, ...meanings.map(weightOf)),
  };
}

/** "andheristation" as its two words, if no name starts that way and both parts are words of names. */
function unglue(word, index) {
  if (word.length < 6 || isNumber(word) || isCommon(word) || index.hasPrefix(soundOf(word))) return [{ word }];
  for (let cut = word.length - 3; cut >= 2; cut--) {
    const parts = [word.slice(0, cut), word.slice(cut)];
    const isLikely = isCommon(parts[1]) || parts.every((part) => part.length > 3);
    if (isLikely && parts.every((part) => READINGS.has(part) || index.hasWord(soundOf(part)))) {
      return parts.map((part) => ({ word: part, gluedIn: word }));
    }
  }
  return [{ word }];
}

/** What a rider typed, as `{terms, weight, spelling, kind}`, or null if it has no word. */
export function parseQuery(text, index) {
  let words = wordsOf(text.slice(0, LIMITS.placeQuery * 2)).filter((word) => !PIN_CODE.test(word));
  // A pasted address: its numbers and fillers would crowd out the locality at its end.
  if (words.length > MOST_TERMS) words = words.filter((word) => weightOf(word) > FILLER_WEIGHT && !isNumber(word));
  if (words.length === 0) return null;

  const terms = words
    .slice(0, MOST_TERMS)
    .flatMap((word) => unglue(word, index))
    .slice(0, MOST_TERMS)
    .map(termOf);
  return {
    terms,
    weight: terms.reduce((sum, term) => sum + term.weight, 0),
    spelling: words.join(''),
    kind: Object.keys(KIND_WORDS).find((kind) =>
      KIND_WORDS[kind].some((word) => terms.some((term) => term.word === word)),
    ),
  };
}
