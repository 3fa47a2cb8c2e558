import { keyTables } from './SortedKeys.js';
import { FILLER_WEIGHT, soundOf, weightOf, wordsOf } from './words.js';

/** How many words at the end of a name say only what sort of place it is. A lesser "Layout" may be any Vinayaka's. */
function suffixLength(words, { rank }) {
  if (words.at(-1) === 'station' && ['railway', 'metro'].includes(words.at(-2))) return 2;
  return rank > 1 && words.at(-1) === 'layout' ? 1 : 0;
}

/** Which of a name's words must be typed to have named it in full. */
function neededOf(words, weights, place) {
  const needed = weights.map((weight, at) => weight > FILLER_WEIGHT && at < words.length - suffixLength(words, place));
  return needed.includes(true) ? needed : words.map(() => true);
}

/**
 * What a NameIndex searches, as plain arrays that can be stored as JSON. Every word of every name is the start of a
 * key that runs to the name's end with no spaces, so a query matches however it is spaced.
 */
export function nameTables(places) {
  const keys = [];
  const word = { length: [], weight: [], isNeeded: [], name: [] };
  const name = { place: [], weight: [], firstWord: [], spelling: [] };
  const firstName = [];

  places.forEach((place, placeId) => {
    firstName.push(name.place.length);
    for (const words of [place.label, ...place.aliases].map(wordsOf)) {
      const sounds = words.map(soundOf);
      const weights = words.map(weightOf);
      const needed = neededOf(words, weights, place);
      name.firstWord.push(word.name.length);
      sounds.forEach((sound, at) => {
        keys.push(sounds.slice(at).join(''));
        word.length.push(sound.length);
        word.weight.push(weights[at]);
        word.isNeeded.push(Number(needed[at]));
        word.name.push(name.place.length);
      });
      name.place.push(placeId);
      name.weight.push(weights.reduce((sum, weight) => sum + weight, 0));
      name.spelling.push(words.join(''));
    }
  });
  firstName.push(name.place.length);
  name.firstWord.push(word.name.length);
  return { keys: keyTables(keys), word, name, firstName };
}
