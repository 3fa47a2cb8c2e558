// The digits of every Indian script sit at 6 to F of a row of 16 code points; Urdu's sit at 0 to 9.
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const URDU_DIGITS = /[٠-٩۰-۹]/g;
// They come along when text is pasted from a contact card or a chat.
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export const withoutMarks = (text) => text.replace(INVISIBLE_MARKS, '');

export const withLatinDigits = (text) =>
  withoutMarks(text)
    .normalize('NFKC')
    .replace(INDIC_DIGITS, (digit) => (digit.charCodeAt(0) % 16) - 6)
    .replace(URDU_DIGITS, (digit) => digit.charCodeAt(0) % 16);

/** A promo code, sign-in code or GSTIN, whatever its case, spacing and digits. */
export const normalizeCode = (text) => withLatinDigits(text).replace(/\s/g, '').toUpperCase();
