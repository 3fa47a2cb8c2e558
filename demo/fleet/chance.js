import { createHash } from 'node:crypto';

export const between = (low, high) => low + Math.random() * (high - low);

/** `pick(choices)`, making the same run of choices whenever it is given the same seed. Good for 32 picks. */
export function pickerFor(seed) {
  const bytes = createHash('sha512').update(seed).digest();
  let picks = 0;
  return (choices) => choices[bytes.readUInt16BE(2 * picks++) % choices.length];
}
