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

// Delhi joins a letter for the kind of vehicle to its office's number, which has no leading zero.
const delhiParts = ([state, office, series, number]) => [
  state,
  Number(office) + series.slice(0, 1),
  series.slice(1),
  number,
];

/** A plate in the groups that the car shows. */
export function formatPlate(plate) {
  const parts = partsOf(plate);
  return (parts[0] === 'DL' ? delhiParts(parts) : parts).filter(Boolean).join(' ');
}
