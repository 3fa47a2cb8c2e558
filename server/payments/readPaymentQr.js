import { checksum } from 'promptparse';
import { parseRupees } from '../../core/money.js';

const RUPEE_CURRENCY_CODE = '356';

function readUpiLink(text) {
  const fields = new URLSearchParams(text.slice(text.indexOf('?')));
  // With a field twice, the gateway might not read the one that was checked.
  if (fields.getAll('pa').length !== 1 || fields.getAll('am').length > 1) return null;
  if ((fields.get('cu') || 'INR').toUpperCase() !== 'INR') return null;
  return { payee: fields.get('pa'), rupees: fields.get('am') };
}

// promptparse's own decoder never returns from a negative length, which anyone could print on a sticker.
function readTags(text) {
  const tags = {};
  let rest = text;
  while (/^\d{4}/.test(rest)) {
    const end = 4 + Number(rest.slice(2, 4));
    tags[rest.slice(0, 2)] = rest.slice(4, end);
    rest = rest.slice(end);
  }
  return rest === '' ? tags : {};
}

function readBharatQr(text) {
  const signed = /^(000201.*6304)([0-9a-f]{4})$/i.exec(text);
  if (!signed || checksum(signed[1]) !== signed[2].toUpperCase()) return null;
  const tags = readTags(text);
  if ((tags['53'] ?? RUPEE_CURRENCY_CODE) !== RUPEE_CURRENCY_CODE) return null;
  return { payee: readTags(tags['26'] ?? '')['01'], rupees: tags['54'] };
}

/** `{payee, amount}` of a Bharat QR or a plain UPI code, with `amount` null if it is left open; else null. */
export function readPaymentQr(scanned) {
  const text = scanned.trim();
  const code = /^upi:\/\/pay\/?\?/i.test(text) ? readUpiLink(text) : readBharatQr(text);
  if (!code?.payee) return null;
  const amount = code.rupees ? parseRupees(code.rupees) : null;
  // Printed codes often say zero where they mean any amount.
  return code.rupees && amount === null ? null : { payee: code.payee.toLowerCase(), amount: amount || null };
}
