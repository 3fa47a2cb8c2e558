// The digits of every Indian script sit at 6 to F of a row of 16 code points; Urdu's sit at 0 to 9.
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const URDU_DIGITS = /[٠-٩۰-۹]/g;
// Spaces, and the invisible direction marks that come along when text is pasted from a contact card.
const BLANKS = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export const withLatinDigits = (text) =>
  text
    .normalize('NFKC')
    .replace(INDIC_DIGITS, (digit) => (digit.charCodeAt(0) % 16) - 6)
    .replace(URDU_DIGITS, (digit) => digit.charCodeAt(0) % 16);

/** A promo code, sign-in code or GSTIN, whatever its case, spacing and digits. */
export const normalizeCode = (text) => withLatinDigits(text).replace(BLANKS, '').toUpperCase();
