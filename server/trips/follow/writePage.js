import escapeHtml from 'escape-html';
import { goesStaleAt, minutesLeft } from '../../../core/cabProgress.js';
import { formatPlate } from '../../../core/plate.js';
import { drawSketch } from './drawSketch.js';
import { WORDS } from './words.js';

function progressOf({ trip, ping, now, lang, words }) {
  if (!ping) return trip.driver ? words.unseen : '';
  if (now >= goesStaleAt(ping)) {
    const format = { timeZone: trip.internal.timezone, dateStyle: 'medium', timeStyle: 'short' };
    return words.lastSeen(new Date(ping.at).toLocaleString(`${lang}-IN`, format));
  }
  const minutes = minutesLeft(trip, ping);
  return minutes === null ? '' : (trip.status === 'on_trip' ? words.toDrop : words.toPickup)(minutes);
}

const cabCard = ({ plate, carModel, name }) =>
  `<section><strong>${formatPlate(plate)}</strong><p>${escapeHtml(carModel)} · ${escapeHtml(name)}</p></section>`;

function liveTrip(view) {
  const { trip, ping, words } = view;
  const place = (kind) => (one) => `<dt class="${kind}">${words[kind]}</dt><dd>${escapeHtml(one.label)}</dd>`;
  return `<main data-live>
    <h1>${words.status[trip.status]}</h1><p>${progressOf(view)}</p>
    ${drawSketch(trip, ping, words.sketch)}
    ${ping ? `<a class="button" href="https://maps.google.com/?q=${ping.lat},${ping.lng}">${words.openMap}</a>` : ''}
    ${trip.driver ? cabCard(trip.driver) : ''}
    <dl>${place('pickup')(trip.pickup)}${trip.stops.map(place('stop')).join('')}${trip.drop ? place('drop')(trip.drop) : ''}</dl>
  </main>`;
}

/** The page of a `trip` under way; with none, one that is the same for an ended trip as for a wrong link. */
export function writePage({ trip, ping, now, lang }) {
  const words = WORDS[lang];
  const { other } = words;
  return `<!doctype html><html lang="${lang}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><meta name="robots" content="noindex">
    <title>${words.title} · City Cab</title>
    <link rel="stylesheet" href="page.css"><script type="module" src="page.js"></script></head>
    <body><header><b>City Cab</b><a href="?lang=${other.lang}" lang="${other.lang}">${other.name}</a></header>
    <p role="alert" hidden>${words.offline}</p>
    ${trip ? liveTrip({ trip, ping, now, lang, words }) : `<main><h1>${words.over}</h1><p>${words.overText}</p></main>`}
    </body></html>`;
}
