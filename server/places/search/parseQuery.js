import { withLatinDigits } from '../../../core/typedText.js';
import { CATEGORY_WORDS, KIND_WORDS, OTHER_READINGS, SIDE_WORDS } from './vocabulary.js';
import { COMMON_WEIGHT, FILLER_WEIGHT, isNumber, soundOf, weightOf, wordsOf } from './words.js';

export const MOST_TERMS = 10;
const MOST_LETTERS = 240;
const CATEGORY_WEIGHT = 0.7;
const PIN_CODE = /\b[1-9]\d\d ?\d{3}\b/;
// A slash between digits is in a house number.
const ADDRESS_BREAK = /[,;\n]| - |(?<=[a-z]{3}) ?\//i;
const BRACKETS = /\(([^(),]*)\)?([^(,]*)/g;
const READINGS = new Map(OTHER_READINGS.map(([word, ...readings]) => [word, readings]));

const isCommon = (word) => READINGS.has(word) || weightOf(word) < 1;

/** A bus station is a bus stand, by any of its names. */
const readingsOf = (word, before) =>
  before === 'bus' && KIND_WORDS.station.includes(word) ? READINGS.get('stop') : (READINGS.get(word) ?? []);

function termOf({ word, gluedIn, part }, at, words) {
  const before = words[at - 1]?.word;
  const isJustBegun = at > 0 && at === words.length - 1 && word.length < 3 && !isNumber(word);
  const readings = readingsOf(word, before);
  const meanings = [word, ...readings];
  const isCategory = meanings.some((meaning) => CATEGORY_WORDS.includes(meaning));
  const weight = isCategory ? CATEGORY_WEIGHT : Math.min(isJustBegun ? COMMON_WEIGHT : 1, ...meanings.map(weightOf));
  const isWayOut = SIDE_WORDS.includes(word) && KIND_WORDS.station.includes(before);
  return {
    word,
    part,
    gluedIn,
    sound: soundOf(word),
    readings: (gluedIn ? [...readings, gluedIn] : readings).map(soundOf),
    weight: isWayOut ? FILLER_WEIGHT : weight,
  };
}

/** "andheristation" as its two words, if no name starts that way and both parts are words of names. */
function unglue({ word, part }, index) {
  const whole = [{ word, part }];
  if (word.length < 6 || isNumber(word) || isCommon(word) || index.hasPrefix(soundOf(word))) return whole;
  for (let cut = word.length - 3; cut >= 2; cut--) {
    const halves = [word.slice(0, cut), word.slice(cut)];
    const isLikely = isCommon(halves[1]) || halves.every((half) => half.length > 3);
    if (isLikely && halves.every((half) => READINGS.has(half) || index.hasWord(soundOf(half)))) {
      return halves.map((half) => ({ word: half, part, gluedIn: word }));
    }
  }
  return whole;
}

/** Each word, with the number of its `part`: the name is part 0, and the rest are its address. */
function wordsInParts(text) {
  // What is in brackets says where, though the name may go on after it: "Sion (E) Police Station".
  const parts = text.replace(PIN_CODE, ' ').replace(BRACKETS, ' $2, $1 ').split(ADDRESS_BREAK).map(wordsOf);
  const words = [];
  for (const [part, ofPart] of parts.filter(({ length }) => length > 0).entries()) {
    ofPart.forEach((word, nth) => words.push({ word: nth > 0 && word === 'nagara' ? 'nagar' : word, part }));
  }
  return words;
}

/** A pasted address: its numbers and fillers, and then its middle, would crowd out the locality near its end. */
function shortened(words) {
  if (words.length <= MOST_TERMS) return words;
  const [first, ...rest] = words;
  const telling = [first, ...rest.filter(({ word }) => weightOf(word) > FILLER_WEIGHT && !isNumber(word))];
  return telling.toSpliced(MOST_TERMS / 2 - 1, Math.max(0, telling.length - MOST_TERMS));
}

/**
 * What a rider typed, as `{terms, name, address, weight, spelling, kind, pinCode}`. `name` has the indexes of the terms
 * before the first comma, and `address` of those after it, both without fillers.
 */
export function parseQuery(typed, index) {
  const text = withLatinDigits(typed.slice(0, MOST_LETTERS)).slice(0, MOST_LETTERS);
  const words = shortened(wordsInParts(text));
  const terms = (words.length < MOST_TERMS ? [].concat(...words.map((word) => unglue(word, index))) : words)
    .slice(0, MOST_TERMS)
    .map(termOf);
  const meant = [...terms.keys()].filter((termId) => terms[termId].weight > FILLER_WEIGHT);
  const counted = meant.length > 0 ? meant : [...terms.keys()];
  const isName = (termId) => terms[termId].part === terms[counted[0]].part;
  return {
    terms,
    name: counted.filter(isName),
    address: counted.filter((termId) => !isName(termId)),
    weight: terms.reduce((sum, term) => sum + term.weight, 0),
    spelling: words.map(({ word }) => word).join(''),
    kind: Object.keys(KIND_WORDS).find((kind) =>
      KIND_WORDS[kind].some((word) => terms.some((term) => term.word === word && term.part === 0)),
    ),
    pinCode: PIN_CODE.exec(text)?.[0].replace(' ', ''),
  };
}
