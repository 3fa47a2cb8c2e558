import { LIMITS } from '@citycab/core/limits.js';

const LINK = /\S*(?::\/\/|\.\w+\/|geo:)\S*/g;

/** What a rider typed into place search, as an address for the driver: no link, nor the mere start of the area's name. */
export function typedAddress(typed, area) {
  const words = [...typed.replace(LINK, '').trim()].slice(0, LIMITS.placeAddress).join('');
  return area?.label.toLowerCase().includes(words.toLowerCase()) ? area.label : words;
}
