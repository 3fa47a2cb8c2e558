import { keyOf, soundOf, wordsOf } from '../search/words.js';

/** In how many districts a name must be some post office's, and a namesake's word be in some office's name. */
const DISTRICTS_OF_NAME = 4;
const DISTRICTS_OF_WORD = 5;
/** Any builder or board may name a settlement after a god or a leader. */
const SETTLEMENT = /^(\w{3,}?) ?(?:nagar|colony|layout)$/i;

/** A function that counts the districts whose offices have a key. */
function districtCounter(offices, keysOf) {
  const districts = new Map();
  for (const { name, district } of offices) {
    for (const key of keysOf(name)) districts.set(key, (districts.get(key) ?? new Set()).add(district));
  }
  return (key) => districts.get(key)?.size ?? 0;
}

/** A function that tells whether a locality's name is a stock one, such as Khanpur or Prakash Nagar. */
export function recurringNames(offices) {
  const withName = districtCounter(offices, (name) => [keyOf(name)]);
  const withWord = districtCounter(offices, (name) => wordsOf(name.replace(/nagar$/i, '')).map(soundOf));
  return (name) =>
    withName(keyOf(name)) >= DISTRICTS_OF_NAME ||
    (SETTLEMENT.test(name) && withWord(keyOf(SETTLEMENT.exec(name)[1])) >= DISTRICTS_OF_WORD);
}
