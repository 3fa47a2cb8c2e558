import { withLatinDigits } from './typedText.js';

const STATE_SERIES = /^([A-Z]{2}) ?(\d{1,2}) ?((?:[A-Z] ?){0,3})(\d{1,4})$/;
const BHARAT_SERIES = /^(\d{2}) ?(BH) ?(\d{4}) ?([A-Z]{1,2})$/;

function partsOf(text) {
  const spaced = withLatinDigits(text)
    .toUpperCase()
    .replace(/[\s.\u2010-\u2015-]+/g, ' ')
    .trim();
  const bharat = BHARAT_SERIES.exec(spaced);
  if (bharat) return bharat.slice(1);
  const match = STATE_SERIES.exec(spaced);
  if (!match) return null;
  const [, state, office, series, number] = match;
  return [state, office.padStart(2, '0'), series.replaceAll(' ', ''), number.padStart(4, '0')];
}

/** One spelling for each registration plate (MH01AB1234), or null. */
export const parsePlate = (text) => partsOf(text)?.join('') ?? null;

export const formatPlate = (plate) => partsOf(plate).filter(Boolean).join(' ');
