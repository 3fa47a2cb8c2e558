import { formatPlate } from '@citycab/core/plate.js';
import { i18n } from '../i18n';
import { formatCityDateTime } from './cityTime';
import { placeName } from './placeName';

const mapLink = ({ lat, lng }) => `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
const sighting = (position, city) => ({ link: mapLink(position), time: formatCityDateTime(position.at, city) });
const lines = (...parts) => parts.filter(Boolean).join('\n');

/** A driver and their cab, as the values of a translated text. */
export const cabOf = ({ name, carModel, plate }) => ({ driver: name, car: carModel, plate: formatPlate(plate) });

const placeLine = (key, place) => place && i18n.t(key, { place: placeName(place), link: mapLink(place) });

/** The text of an emergency alert. `where` is an `sosPosition`, and `link` the trip's page, if it has one. */
export function sosMessage({ riderName, booking, where: { fix, isFixCurrent, ping, needsPlaces }, link, city }) {
  return lines(
    i18n.t('message.sos', { name: riderName }),
    fix && i18n.t(isFixCurrent ? 'message.location' : 'message.lastLocation', sighting(fix, city)),
    !fix && !ping && i18n.t('message.locationUnknown'),
    booking.driver && i18n.t('message.cab', cabOf(booking.driver)),
    !isFixCurrent && ping && i18n.t('message.cabLocation', sighting(ping, city)),
    needsPlaces && placeLine('message.pickup', booking.pickup),
    needsPlaces && placeLine('message.drop', booking.drop),
    link && i18n.t('message.follow', { link }),
  );
}

/** The text that a rider shares to say which cab they are taking, and where it is. */
export function shareMessage({ booking: { driver, pickup, drop }, link, ping, city }) {
  return lines(
    drop ? i18n.t('message.shareTo', { place: placeName(drop) }) : i18n.t('message.share'),
    i18n.t('message.cab', cabOf(driver)),
    link && i18n.t('message.follow', { link }),
    !link && (ping ? i18n.t('message.cabLocation', sighting(ping, city)) : placeLine('message.pickup', pickup)),
  );
}
