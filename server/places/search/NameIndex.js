import { nameTables } from './nameTables.js';
import { MOST_TERMS } from './parseQuery.js';
import { SortedKeys } from './SortedKeys.js';
import { COMMON_WEIGHT, isNumber, stemLength, withoutLastVowel } from './words.js';

// How well a typed word is matched, in percent.
export const EXACT = 100;
export const OTHER_READING = 96;
export const BEING_TYPED = 86;
const CUT_SHORT = 66;
const MISSPELT = 92;
const MISSPELT_AND_UNFINISHED = 72;
/** From this quality, a word is taken to be the one that was meant. Below it, it may be another place's. */
export const SURE = 85;
/** The share of a name's word that counts as matched when only its start was typed. */
const PART_OF_WORD = 55;

const INITIALS = 3;
const MANY_NAMES = 60;
const MOST_JOINED_TERMS = 5;
/** By the number of words run together. Each walk costs as much as ten exact searches. */
const MOST_FUZZY_WALKS = { 1: 3, 2: 1 };
/** By the length of a word's stem. Any more, and most names of a region would pass for each other. */
const editBudget = (length) => (length < 4 ? 0 : length < 5 ? 1 : length < 9 ? 2 : 3);

/**
 * Finds the places whose names match a query's words.
 *
 * A search writes into arrays that the next one clears: read the matches before searching again.
 */
export class NameIndex {
  /** Indexes into `places` of those that the current query matched. */
  matched = [];

  #allKeys;
  /** Those that the current query is matched against. */
  #keys;
  #wordLength;
  #wordWeight;
  #wordName;
  #wordIsNeeded;
  #namePlace;
  #nameWeight;
  #nameSpelling;
  /** A name's words are those from its entry here up to the next name's. */
  #firstWord;
  /** A place's names are those from its entry here up to the next place's. */
  #firstName;

  #isMatched;
  #termQuality;
  #wordCover;
  #nameCover;
  #wordQuality;
  /** A bit for each term of the run that matched the word best. */
  #wordTerms;
  #narrowing = [];
  #bestOfTerm = new Uint8Array(MOST_TERMS);

  constructor(places, { keys, word, name, firstName } = nameTables(places)) {
    this.places = places;
    this.#allKeys = new SortedKeys(keys);
    this.#wordLength = new Uint16Array(word.length);
    this.#wordWeight = new Float32Array(word.weight);
    this.#wordName = new Int32Array(word.name);
    this.#wordIsNeeded = new Uint8Array(word.isNeeded);
    this.#firstWord = new Int32Array(name.firstWord);
    this.#namePlace = new Int32Array(name.place);
    this.#nameWeight = new Float32Array(name.weight);
    this.#nameSpelling = name.spelling;
    this.#firstName = new Int32Array(firstName);
    this.#isMatched = new Uint8Array(places.length);
    this.#termQuality = new Uint8Array(places.length * MOST_TERMS);
    this.#wordCover = new Uint8Array(word.name.length);
    this.#wordQuality = new Uint8Array(word.name.length);
    this.#wordTerms = new Uint16Array(word.name.length);
    this.#nameCover = new Float32Array(name.place.length);
  }

  hasPrefix = (sound) => this.#allKeys.startingWith(sound).length > 0;

  hasWord = (sound) => this.#allKeys.startingWith(sound).some((word) => this.#endsWord(word, sound.length));

  /** Keys that confine a search to some of the places. */
  keysOf(isWanted) {
    const wanted = this.places.map(isWanted);
    return this.#allKeys.only((word) => wanted[this.#namePlace[this.#wordName[word]]]);
  }

  /** Starts a search with the names that have the query's words, or start with them. */
  matchExactly({ terms, spelling }, keys = this.#allKeys) {
    this.#keys = keys;
    this.matched = [];
    this.#isMatched.fill(0);
    this.#bestOfTerm.fill(0);
    // One or two letters are far more often the start of a name than all of a word.
    const whole = spelling.length < 3 ? BEING_TYPED : EXACT;
    const shortestCut = terms.length > 3 ? 4 : 3;
    const hasTellingWord = terms.some((term) => term.weight === 1);
    this.#narrowing = [];
    terms.forEach((term, first) => {
      let saysLittle = hasTellingWord && term.weight <= COMMON_WEIGHT;
      for (const text of term.readings) this.#matchRun({ text, first, last: first, whole: OTHER_READING }, saysLittle);
      let text = '';
      for (let last = first; last < Math.min(terms.length, first + MOST_JOINED_TERMS); last++) {
        text += terms[last].sound;
        saysLittle &&= terms[last].weight <= COMMON_WEIGHT;
        const clipped = withoutLastVowel(text);
        if (clipped !== text) this.#matchRun({ text: clipped, first, last, whole: OTHER_READING }, saysLittle);
        const unfinished = last === terms.length - 1 ? BEING_TYPED : text.length >= shortestCut ? CUT_SHORT : 0;
        const partial = isNumber(terms[last].sound) ? unfinished / 2 : unfinished;
        const isOneLetter = first > 0 && text.length === 1 && this.matched.length > 0;
        if (!this.#matchRun({ text, first, last, whole, partial }, saysLittle || isOneLetter)) break;
      }
    });
    this.#narrow();
  }

  /** Adds the names that are a typo or two away from `width` of the query's words, run together. False if none is. */
  matchLoosely({ terms }, width) {
    let hasFound = false;
    const spans = [];
    for (let first = 0, last = width - 1; last < terms.length; first++, last++) {
      const span = terms.slice(first, last + 1);
      const text = span.map((term) => term.sound).join('');
      const stem = stemLength(text);
      if (editBudget(stem) === 0 || span.every((term) => term.weight < 1)) continue;
      spans.push({ first, last, text, stem, certainty: Math.min(...this.#bestOfTerm.subarray(first, last + 1)) });
    }
    spans.sort((a, b) => a.certainty - b.certainty);
    for (const { first, last, text, stem } of spans.slice(0, MOST_FUZZY_WALKS[width])) {
      const mayBeUnfinished = last === terms.length - 1 && text.length > 4;
      this.#keys.forEachAlike(text, editBudget(stem), (word, length, cost) => {
        const isWhole = this.#endsWord(word, length);
        // A match of three letters would mostly be some station's code.
        if (cost === 0 || length < 4 || (!isWhole && (!mayBeUnfinished || cost * 3 > text.length))) return;
        // A short word after a rightly spelt one is not a typo in it.
        if (width > 1 && length <= this.#wordLength[word] && this.#isSurelyMatched(word)) return;
        const quality = (isWhole ? MISSPELT : MISSPELT_AND_UNFINISHED) - (cost * 45) / stem;
        this.#record(word, length, first, last, quality);
        hasFound = true;
      });
    }
    if (hasFound) this.#narrow();
    return hasFound;
  }

  /** How well one term of the query matches any name of the place, in percent. */
  qualityOf(placeId, termId) {
    return this.#termQuality[placeId * MOST_TERMS + termId];
  }

  /** The largest share of one of the place's names that the query covers, up to 1. */
  coverOf(placeId) {
    let best = 0;
    for (let name = this.#firstName[placeId]; name < this.#firstName[placeId + 1]; name++) {
      if (this.#nameCover[name] > 0) best = Math.max(best, this.#nameCover[name] / this.#nameWeight[name]);
    }
    return best / 100;
  }

  /**
   * The best of the place's names that the query holds in full, or null: the `quality` of its worst word, its `length`,
   * and a bit for each of the `terms` that spell it.
   */
  fullNameOf(placeId) {
    let best = null;
    for (let name = this.#firstName[placeId]; name < this.#firstName[placeId + 1]; name++) {
      let quality = EXACT;
      let terms = 0;
      for (let word = this.#firstWord[name]; word < this.#firstWord[name + 1] && quality > 0; word++) {
        if (this.#wordIsNeeded[word]) quality = Math.min(quality, this.#wordQuality[word]);
        if (this.#wordQuality[word] > 0 && this.#wordIsNeeded[word]) terms |= this.#wordTerms[word];
      }
      const { length } = this.#nameSpelling[name];
      if (quality > 0 && (!best || quality + length > best.quality + best.length)) best = { quality, terms, length };
    }
    return best;
  }

  /** Whether the query has the start of one of the place's names, initials aside. */
  hasStartOfName(placeId) {
    for (let name = this.#firstName[placeId]; name < this.#firstName[placeId + 1]; name++) {
      for (let word = this.#firstWord[name]; word < this.#firstWord[name + 1]; word++) {
        if (this.#wordCover[word] > 0 && this.#wordWeight[word] > COMMON_WEIGHT) return true;
        if (this.#wordWeight[word] === 1 && this.#wordLength[word] > INITIALS) break;
      }
    }
    return false;
  }

  /** Whether one of the place's names starts with these very letters, and not just with their sound. */
  isSpelled(placeId, spelling) {
    for (let name = this.#firstName[placeId]; name < this.#firstName[placeId + 1]; name++) {
      if (this.#nameSpelling[name].startsWith(spelling)) return true;
    }
    return false;
  }

  /** Whether these very letters are anywhere in one of the place's names. */
  hasLetters(placeId, letters) {
    for (let name = this.#firstName[placeId]; name < this.#firstName[placeId + 1]; name++) {
      if (this.#nameSpelling[name].includes(letters)) return true;
    }
    return false;
  }

  /** Clears what an earlier search wrote of a place. */
  #forget(placeId) {
    for (let term = 0; term < MOST_TERMS; term++) this.#termQuality[placeId * MOST_TERMS + term] = 0;
    for (let name = this.#firstName[placeId]; name < this.#firstName[placeId + 1]; name++) {
      this.#nameCover[name] = 0;
      for (let word = this.#firstWord[name]; word < this.#firstWord[name + 1]; word++) {
        this.#wordCover[word] = this.#wordQuality[word] = 0;
      }
    }
  }

  #isSurelyMatched(word) {
    return this.#isMatched[this.#namePlace[this.#wordName[word]]] === 1 && this.#wordQuality[word] >= SURE;
  }

  #endsWord(word, length) {
    while (length > 0) length -= this.#wordLength[word++];
    return length === 0;
  }

  /**
   * Matches terms `first` to `last`, typed as `text`, at the quality of a `whole` word or a `partial` one. False if no
   * key starts with it. A run that says little, such as "station", does not bring in all the many names that have it.
   */
  #matchRun({ text, first, last, whole, partial = 0 }, saysLittle) {
    const words = this.#keys.startingWith(text);
    const match = (word) => {
      const quality = this.#endsWord(word, text.length) ? whole : partial;
      if (quality > 0) this.#record(word, text.length, first, last, quality);
    };
    if (saysLittle && words.length > MANY_NAMES) this.#narrowing.push({ words, match });
    else for (let at = 0; at < words.length; at++) match(words[at]);
    return words.length > 0;
  }

  /** Adds the runs that say little to the places that others have matched. */
  #narrow() {
    for (const { words, match } of this.#narrowing) {
      for (let at = 0; at < words.length; at++) {
        if (this.#isMatched[this.#namePlace[this.#wordName[words[at]]]]) match(words[at]);
      }
    }
  }

  #record(word, length, first, last, quality) {
    const name = this.#wordName[word];
    const placeId = this.#namePlace[name];
    if (!this.#isMatched[placeId]) {
      this.#isMatched[placeId] = 1;
      this.matched.push(placeId);
      this.#forget(placeId);
    }
    for (let term = first; term <= last; term++) {
      const slot = placeId * MOST_TERMS + term;
      if (quality > this.#termQuality[slot]) this.#termQuality[slot] = quality;
      if (quality > this.#bestOfTerm[term]) this.#bestOfTerm[term] = quality;
    }
    for (; length > 0; word++) {
      length -= this.#wordLength[word];
      const isBetter = quality > this.#wordQuality[word] || (quality === this.#wordQuality[word] && last > first);
      if (length >= 0 && isBetter) {
        this.#wordQuality[word] = quality;
        this.#wordTerms[word] = (2 << last) - (1 << first);
      }
      const gain = (length >= 0 ? 100 : PART_OF_WORD) - this.#wordCover[word];
      if (gain <= 0) continue;
      this.#wordCover[word] += gain;
      this.#nameCover[name] += gain * this.#wordWeight[word];
    }
  }
}
