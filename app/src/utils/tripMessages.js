import { formatPlate } from '@citycab/core/plate.js';
import { i18n } from '../i18n';
import { formatCityDateTime } from './cityTime';

const FRESH_MS = 60_000;

const mapLink = ({ lat, lng }) => `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
const sighting = (position, city) => ({ link: mapLink(position), time: formatCityDateTime(position.at, city) });
const lines = (...parts) => parts.filter(Boolean).join('\n');

/** A driver and their cab, as the values of a translated text. */
export const cabOf = ({ name, carModel, plate }) => ({ driver: name, car: carModel, plate: formatPlate(plate) });

function whereRiderIs(position, isFresh, city) {
  if (!position) return i18n.t('message.locationUnknown');
  return i18n.t(isFresh ? 'message.location' : 'message.lastLocation', sighting(position, city));
}

/** The text of an emergency alert. `position` is the phone's last, `ping` the cab's; either may be missing. */
export function sosMessage({ riderName, booking, position, ping, city, now = Date.now() }) {
  const isFresh = Boolean(position) && now - Date.parse(position.at) < FRESH_MS;
  return lines(
    i18n.t('message.sos', { name: riderName }),
    whereRiderIs(position, isFresh, city),
    booking.driver && i18n.t('message.cab', cabOf(booking.driver)),
    !isFresh && ping && i18n.t('message.cabLocation', sighting(ping, city)),
  );
}

/** The text that a rider shares to say which cab they are taking, and where it is. */
export function shareMessage({ booking: { driver, pickup, drop }, ping, city }) {
  return lines(
    drop ? i18n.t('message.shareTo', { place: drop.label }) : i18n.t('message.share'),
    i18n.t('message.cab', cabOf(driver)),
    ping && i18n.t('message.cabLocation', sighting(ping, city)),
    !ping && pickup && i18n.t('message.pickup', { place: pickup.label, link: mapLink(pickup) }),
  );
}
