import { unescape } from 'node:querystring';
import { readCoordinates } from './readCoordinates.js';

const LINK = /(?:https?:\/\/|geo:|\b(?:www\.|maps\.|goo\.gl\/|g\.co\/|share\.google\/|plus\.codes\/|google\.co))\S+/i;
/** Where map apps put what is marked, most telling first. Each gives a point, a plus code or a name. */
const MARKED = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /[?&](?:destination|daddr|to|coordinate)=(?:ll\.)?([^&#]+)/,
  /[?&](?:q|query)=([^&#]+)/,
  /[?&]ll=([^&#]+)/,
  /\/maps\/dir\/(?:[^/@]*\/)*?([^/@?]+)\/?(?:@|data=|\?|$)/,
  /\/maps\/(?:place|search)\/([^/@?]+)/,
  /plus\.codes\/([^/?]+)/,
  /^geo:([^?;]+)/,
];
/** Where they put the middle of the view. */
const VIEWED = [/[/@](-?[\d.]+,-?[\d.]+)/, /[?&](?:center|cp|sll)=([^&#]+)/, /#map=[\d.]+\/([^&]+)/];

function partsOf(link, patterns) {
  const found = patterns.map((pattern) => pattern.exec(link)).filter(Boolean);
  return found.map(([, ...parts]) => unescape(parts.join(',').replace(/\+(?!\w{2,3}$)|(?<!\b\w{8})\+/g, ' ')));
}

/**
 * What the link in a text holds, read from its letters alone: the `point` that it marks, or else the `words` that it
 * searches for and the middle of its `view`. A short link holds none of them. Undefined if there is no link.
 */
export function readLink(text) {
  // A link that somebody typed may have a space after its comma.
  const [link] = LINK.exec(text.replace(/(?<=\d,) (?=\d)/g, '')) ?? [];
  if (!link) return undefined;
  const marked = partsOf(link, MARKED);
  const pointIn = (parts) => parts.map(readCoordinates).find(Boolean);
  return {
    point: pointIn(marked),
    words: marked.find((part) => /\p{L}/u.test(part)),
    view: pointIn(partsOf(link, VIEWED)),
  };
}
