import { createRequire } from 'node:module';
import { DEVANAGARI_WORDS } from './vocabulary.js';

// Unicode gives each of these scripts 128 code points, in this order, from U+0900.
const SCRIPTS = ['devanagari', 'bengali', 'gurmukhi', 'gujarati', 'oriya', 'tamil', 'telugu', 'kannada', 'malayalam'];
const INDIC_WORD = /[\u0900-\u0d7f]+/g;
const JOINERS = /[\u200c\u200d]/g;

let sanscript;

function transliterate(word) {
  // Loaded on first use, to keep it out of the server's start.
  sanscript ??= createRequire(import.meta.url)('@indic-transliteration/sanscript');
  const script = SCRIPTS[(word.charCodeAt(0) - 0x900) >> 7];
  const scholarly = sanscript.t(word.replace(/\u093c|\u09bc/g, '').replaceAll('ॉ', 'ो'), script, 'iast');
  const spoken = ['devanagari', 'gurmukhi', 'gujarati', 'bengali'].includes(script)
    ? scholarly.replace(/(?<=..)a$/, '')
    : scholarly;
  return spoken
    .replace(/ṃ(?=[pb]|$)/g, 'm')
    .replace(/ṃ|~|m̐/g, 'n')
    .replace(/ṛ/g, 'ri')
    .replace(/c|jhjh/g, 'ch');
}

/** Rewrites words of Indian scripts in Latin letters, close enough for a search that forgives spelling. */
export const toLatin = (text) =>
  text.replace(JOINERS, '').replace(INDIC_WORD, (word) => DEVANAGARI_WORDS.get(word) ?? transliterate(word));
