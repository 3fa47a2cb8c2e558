import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { normalizeCode } from './typedText.js';

/** An Indian mobile number in E.164, however it was typed, or null. */
export function parsePhone(text) {
  const unbracketed = normalizeCode(text).replace(/[()]/g, '');
  const phone = parsePhoneNumberFromString(unbracketed, { defaultCountry: 'IN', extract: false });
  return phone?.country === 'IN' && phone.isValid() ? phone.number : null;
}

export const formatPhone = (e164) => parsePhoneNumberFromString(e164).formatInternational();
