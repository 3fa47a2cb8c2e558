import { parsePhone } from '@citycab/core/phone.js';

/** Bundled in place of google-libphonenumber (see metro.config.js): all that the phone field asks of it. */
export const PhoneNumberUtil = {
  getInstance: () => ({ parse: parsePhone, isValidNumber: (phone) => phone !== null }),
};
