import { UNNAMED_PIN } from '@citycab/core/kinds.js';
import { i18n } from '../i18n';

// The server names a pin in English, and that is what the driver's tool gets.
const inRidersLanguage = (text) =>
  text === UNNAMED_PIN
    ? i18n.t('places.pinned')
    : text?.replace(/^Near ([^,]+)/, (_, name) => i18n.t('places.near', { name }));

export const placeName = (place) => inRidersLanguage(place?.label);

/** Null where it would only repeat the name. */
export const placeAddress = ({ label, address }) => (address && address !== label ? inRidersLanguage(address) : null);
