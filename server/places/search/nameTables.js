import { keyTables } from './SortedKeys.js';
import { soundOf, weightOf, wordsOf } from './words.js';

/**
 * What a NameIndex searches, as plain arrays that can be stored as JSON. Every word of every name is the start of a
 * key that runs to the name's end with no spaces, so a query matches however it is spaced.
 */
export function nameTables(places) {
  const keys = [];
  const word = { length: [], weight: [], name: [] };
  const name = { place: [], weight: [], spelling: [] };
  const firstName = [];

  places.forEach((place, placeId) => {
    firstName.push(name.place.length);
    for (const words of [place.label, ...place.aliases].map(wordsOf)) {
      const sounds = words.map(soundOf);
      const weights = words.map(weightOf);
      sounds.forEach((sound, at) => {
        keys.push(sounds.slice(at).join(''));
        word.length.push(sound.length);
        word.weight.push(weights[at]);
        word.name.push(name.place.length);
      });
      name.place.push(placeId);
      name.weight.push(weights.reduce((sum, weight) => sum + weight, 0));
      name.spelling.push(words.join(''));
    }
  });
  firstName.push(name.place.length);
  return { keys: keyTables(keys), word, name, firstName };
}
