import { parseEmail } from '@citycab/core/email.js';
import { parseGstin } from '@citycab/core/gstin.js';
import { LIMITS, textLength } from '@citycab/core/limits.js';
import { parsePhone } from '@citycab/core/phone.js';
import { isFilledText, isUsableText } from '@citycab/core/typedText.js';
import { object, string } from 'yup';

// Each message is a translation key. Fields are judged by the parsers and limits that the server uses.
export const readBy = (parse, message) => string().test('parses', message, (text = '') => parse(text) !== null);

/** Free text. With a `missing` message, it must have something in it that can be seen. */
export const typedText = (limit, missing) =>
  string()
    .trim()
    .test('usable', 'form.hiddenCharacter', (text = '') => isUsableText(text))
    .test('filled', missing, (text = '') => !missing || isFilledText(text))
    .test('fits', 'form.tooLong', (text = '') => textLength(text) <= limit);

const phone = readBy(parsePhone, 'refusal.INVALID_PHONE');

export const signInRules = object({ phone });

export const profileRules = object({
  name: typedText(LIMITS.name, 'form.nameMissing'),
  email: readBy((text) => text.trim() && parseEmail(text), 'refusal.INVALID_EMAIL'),
});

export const businessRules = object({
  company: typedText(LIMITS.company, 'form.companyMissing'),
  address: typedText(LIMITS.companyAddress),
  gstin: readBy(parseGstin, 'refusal.INVALID_GSTIN'),
  billingEmail: readBy(parseEmail, 'refusal.INVALID_EMAIL'),
});

export const contactRules = ({ ownPhone, otherPhones }) =>
  object({
    name: typedText(LIMITS.contactName, 'form.nameMissing'),
    phone: phone
      .test('notOwn', 'form.ownPhone', (text = '') => parsePhone(text) !== ownPhone)
      .test('notTwice', 'form.phoneTwice', (text = '') => !otherPhones.includes(parsePhone(text))),
  });

export const savedPlaceRules = (isTaken) =>
  object({
    name: typedText(LIMITS.savedPlaceName, 'savedPlaces.nameMissing')
      // In a web address, a name of dots alone would mean a folder.
      .test('hasName', 'savedPlaces.nameMissing', (text = '') => /[^\s.]/.test(text))
      .test('notTaken', 'savedPlaces.nameTaken', (text = '') => !isTaken(text)),
  });
