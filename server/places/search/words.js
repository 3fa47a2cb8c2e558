import { withLatinDigits } from '../../../core/typedText.js';
import { toLatin } from './toLatin.js';
import { COMMON_WORDS, FILLER_WORDS, NAME_ENDINGS } from './vocabulary.js';

export const FILLER_WEIGHT = 0.05;
export const COMMON_WEIGHT = 0.35;
const NUMBER_WEIGHT = 0.6;

const NOT_ASCII = /[^ -~]/;
const WORD = /[a-z]+|\d+/g;
// Apostrophes, and the ending of "5th".
const SILENT = /['’]|(?<=\d)(?:st|nd|rd|th)\b/g;

export const withoutAccents = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** The lower-case Latin words and numbers of a name or a query. */
export function wordsOf(text) {
  const latin = NOT_ASCII.test(text) ? withoutAccents(toLatin(withLatinDigits(text))) : text;
  return latin.toLowerCase().replace(SILENT, '').match(WORD) ?? [];
}

const SAME_SOUND = { e: 'i', y: 'i', o: 'u', w: 'v', z: 'j', q: 'k', f: 'p', x: 'ks' };
const ASPIRATED = 'bcdgjkpstz';

export const isNumber = (word) => word < 'a';

/**
 * One key for the usual spellings of an Indian name: Thiruvanmiyur and Tiruvanmyoor, Borivali and Boriwalee.
 * The key of a prefix is a prefix of the key. "ii" stays, or IIT would be IT.
 */
export function soundOf(word) {
  if (isNumber(word)) return word;
  let sound = '';
  let previous = '';
  let wasDoubled = false;
  for (const letter of word) {
    if (letter === 'h' && previous !== '' && ASPIRATED.includes(previous)) continue;
    const isDoubled = letter === previous && letter !== 'i' && !wasDoubled;
    if (!isDoubled) sound += SAME_SOUND[letter] ?? letter;
    previous = letter;
    wasDoubled = isDoubled;
  }
  return sound;
}

const ENDING = new RegExp(`(${NAME_ENDINGS.map(soundOf).join('|')})$`);

/** The length of what tells a name's sound from its neighbours': the "Kodi" of Kodihalli. */
export const stemLength = (sound) => sound.length - Math.max(0, (ENDING.exec(sound)?.[0].length ?? 0) - 1);

/** Kannada and Telugu end a name in a vowel that English drops: Hebbala, Domluru. */
export const withoutLastVowel = (sound) => (sound.length > 5 ? sound.replace(/(?<=[^aiu])[aiu]$/, '') : sound);

const WEIGHTS = new Map([
  ...FILLER_WORDS.map((word) => [word, FILLER_WEIGHT]),
  ...COMMON_WORDS.map((word) => [word, COMMON_WEIGHT]),
]);

/** How much a word says about which place is meant, up to 1. */
export const weightOf = (word) => WEIGHTS.get(word) ?? (isNumber(word) ? NUMBER_WEIGHT : 1);

/** Whether a query's term tells one place from another: no filler, and no word for a sort of place. */
export const isTelling = ({ word, weight }) => weight === 1 || isNumber(word);

/** The letters of some of a query's terms, run together. */
export const spellingOf = (terms, termIds) => termIds.map((termId) => terms[termId].word).join('');

/** A shorter name is a code, which is also some shop's or office's initials. */
export const SHORTEST_NAME = 5;

/** Equal for two spellings or spacings of one name. */
export const keyOf = (name) => wordsOf(name).map(soundOf).join('');
