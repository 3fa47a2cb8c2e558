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

// Control characters other than tabs and line breaks, and halves of a character: nobody types them, and PostgreSQL
// refuses some.
const UNUSABLE = '\\u0000-\\u0008\\u000b\\u000c\\u000e-\\u001f\\u007f\\ud800-\\udfff';
// Spaces, joiners, fillers and selectors: text that is only these looks empty.
const UNSEEN =
  '\\s\\u0080-\\u009f\\u00ad\\u034f\\u061c\\u115f\\u1160\\u17b4\\u17b5\\u180b-\\u180f\\u200b-\\u200f\\u202a-\\u202e' +
  '\\u2060-\\u206f\\u2800\\u3164\\ufe00-\\ufe0f\\uffa0\\u{e0000}-\\u{e0fff}';

/** The one rule for all typed text, as patterns for the server's schemas, and as checks for the app's forms. */
export const USABLE_TEXT = `^[^${UNUSABLE}]*$`;
export const FILLED_TEXT = `^(?=[${UNSEEN}]*[^${UNSEEN}])[^${UNUSABLE}]*$`;

/** For a field that is kept however it is left, and so has no moment at which to refuse. */
export const withoutUnusable = (text) => text.replace(new RegExp(`[${UNUSABLE}]`, 'gu'), '');

export const isUsableText = (text) => new RegExp(USABLE_TEXT, 'u').test(text);
// eslint-disable-next-line no-misleading-character-class -- the marks are listed one by one, not combined
export const isFilledText = (text) => new RegExp(FILLED_TEXT, 'u').test(text);
