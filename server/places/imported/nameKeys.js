// The index of an import's names: what writeNameKeys writes and openNameKeys reads.
import { join } from 'node:path';

/** Raise its number when the layout or the sound keys change. The server makes a missing index from the places. */
export const keysFolderIn = (folder) => join(folder, 'keys-1');
/** Each distinct key, with where its entries start. */
export const keysFileIn = (keysFolder) => join(keysFolder, 'keys.sqlite');
/** The entries of all keys, in the keys' order, so that those of any prefix are one stretch of the file. */
export const entriesFileIn = (keysFolder) => join(keysFolder, 'entries');

/** An entry's 32-bit fields: enough of a place to tell whether its row is worth reading. */
export const FIELD = { id: 0, lat: 1, lng: 2, traits: 3, lowMarks: 4, highMarks: 5 };
export const FIELDS = Object.keys(FIELD).length;
export const ENTRY_BYTES = FIELDS * 4;
export const UNITS_PER_DEGREE = 100_000;

export const traitsOf = ({ rank, startsName, nameLength }) => rank | (startsName << 2) | (nameLength << 3);
export const rankIn = (traits) => traits & 3;
export const startsNameIn = (traits) => (traits >> 2) & 1;
export const nameLengthIn = (traits) => traits >> 3;

export const LONGEST_KEY = 24;
/** Sorts after every key. */
export const END_OF_KEYS = '~';

/** A sound key's consonants, which most misspellings keep. No sound key has a "q". */
export const skeletonOf = (sound) => `q${sound[0]}${sound.slice(1).replace(/[aiuh]/g, '')}`.slice(0, LONGEST_KEY);

/** A 64-bit Bloom filter, as `[low, high]`, of how each sound starts. That of a word's start is a part of the word's. */
export function marksOf(sounds) {
  const marks = [0, 0];
  for (const sound of sounds) {
    let hash = 0;
    for (let at = 0; at < Math.min(sound.length, 4); at++) {
      hash = Math.imul(hash + sound.charCodeAt(at), 0x9e3779b1);
      marks[hash >>> 31] |= 1 << ((hash >>> 26) & 31);
    }
  }
  return marks;
}
