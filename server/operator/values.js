// The single values of the operator's file. Each arrives as the text that was typed, so no price passes through a float.
import * as v from 'valibot';
import { parseGstin } from '../../core/gstin.js';
import { parseRupees } from '../../core/money.js';
import { parsePhone } from '../../core/phone.js';
import { withLatinDigits, withoutMarks } from '../../core/typedText.js';
import { INDIA_TIME } from '../indiaTime.js';

const MAX_PRICE = 1_000_000_00;
const DECIMAL = /^\d+(\.\d+)?$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.|$)/;
// 1.200 is twelve hundred in some spreadsheets, and a little over one in others.
const THREE_DECIMALS = /\.\d{3}/;
const DAY_AND_TIME = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:\d\d)?)?$/;
const SWITCH = new Map(Object.entries({ true: true, yes: true, false: false, no: false }));

/** A value that `read` turns into its result, or into null when it is not what `expected` describes. */
export const typed = (expected, read) =>
  v.pipe(
    v.string(`must be ${expected}`),
    v.rawTransform(({ dataset, addIssue }) => {
      const value = read(dataset.value.trim());
      if (value === null) addIssue({ message: `must be ${expected}` });
      return value;
    }),
  );

const within = (value, min, max) => (value !== null && value >= min && value <= max ? value : null);

function readDecimal(text) {
  const digits = withLatinDigits(text).trim();
  return DECIMAL.test(digits) ? Number(digits) : null;
}

function readPaise(text) {
  const amount = withLatinDigits(text).replace(/^(₹|Rs\.?|INR) ?/i, '');
  if (THREE_DECIMALS.test(amount)) return null;
  return parseRupees(GROUPED_DIGITS.test(amount) ? amount.replaceAll(',', '') : amount);
}

function readPoint(text) {
  const [lat, lng, ...rest] = text.split(',').map(readDecimal);
  return within(lat, 6, 38) && within(lng, 68, 98) && rest.length === 0 ? { lat, lng } : null;
}

function readInstant(text) {
  const [, day, time = '23:59:59.999', offset = INDIA_TIME.utcOffset] = DAY_AND_TIME.exec(text) ?? [];
  // Date would quietly turn 31 February into a day in March.
  return day && new Date(day).toJSON()?.startsWith(day) ? new Date(`${day}T${time}${offset}`).toJSON() : null;
}

export const words = (max) =>
  typed(`text of 1 to ${max} characters`, (text) =>
    withoutMarks(text).trim() && text.length <= max && !text.includes('\0') ? text : null,
  );

/** An id or a number, in whatever case it was typed. */
export const matching = (pattern, expected) =>
  typed(expected, (text) => (pattern.test(text) ? text.toLowerCase() : null));

export const oneOf = (choices) =>
  typed(`one of ${choices.join(', ')}`, (text) => choices.find((choice) => choice === text.toLowerCase()) ?? null);

export const decimal = (min, max) =>
  typed(`a number from ${min} to ${max}`, (text) => within(readDecimal(text), min, max));

export const whole = (min, max) =>
  typed(`a whole number from ${min} to ${max}`, (text) => {
    const number = readDecimal(text);
    return Number.isInteger(number) && !THREE_DECIMALS.test(withLatinDigits(text)) ? within(number, min, max) : null;
  });

export const price = typed('rupees such as 12 or 12.50, up to 10 lakh', (text) =>
  within(readPaise(text), 0, MAX_PRICE),
);

export const positivePrice = v.pipe(price, v.minValue(1, 'must be more than 0'));

export const yesOrNo = typed('true or false', (text) => SWITCH.get(text.toLowerCase()) ?? null);

export const instant = typed('a day such as 2030-03-31, or a day and a time such as 2030-03-31 18:00', readInstant);

export const gstin = typed('a GSTIN of 15 digits and letters', parseGstin);

export const stateCode = typed('a GST state code of two digits, such as 27', (text) =>
  /^\d\d?$/.test(text) ? text.padStart(2, '0') : null,
);

export const mobileNumber = typed('an Indian mobile number, which can receive texts', parsePhone);

export const numberToDial = typed('a phone number, such as 1800 123 4567', (text) => {
  const number = withLatinDigits(text);
  return /^\+?\d{3,15}$/.test(number.replace(/[ ()-]/g, '')) ? number : null;
});

export const webAddress = typed('a web address that starts with https://', (text) =>
  /^https?:\/\/\S+$/i.test(text) && URL.canParse(text) ? text : null,
);

export const point = v.pipe(
  v.unknown(),
  v.transform((value) => (Array.isArray(value) ? value.join(', ') : value)),
  typed('"latitude, longitude" in India, such as 19.076, 72.8777', readPoint),
);
