import { normalizeCode } from './typedText.js';

/** A GSTIN of 15 digits and letters in upper case, or null. */
export function parseGstin(text) {
  const gstin = normalizeCode(text);
  return /^[0-9A-Z]{15}$/.test(gstin) ? gstin : null;
}

/** Whether the last character is the Luhn mod 36 check of the others. A miss is a hint, never a refusal. */
export function gstinChecksOut(gstin) {
  const sum = [...gstin].reduce((total, character, index) => {
    const product = parseInt(character, 36) * (1 + (index % 2));
    return total + Math.floor(product / 36) + (product % 36);
  }, 0);
  return sum % 36 === 0;
}
