import { withoutMarks } from './typedText.js';

/** The names that the app offers, and shows in the rider's language. */
export const USUAL_PLACES = ['home', 'work'];

/** Names with the same key are one place: "Gym", "gym" and " GYM ". */
export const savedPlaceKey = (name) => withoutMarks(name).normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** The name under which a place is kept: as typed, but "Home" is `home`. */
export const savedPlaceName = (name) => USUAL_PLACES.find((usual) => usual === savedPlaceKey(name)) ?? name.trim();

const rankOf = ({ name }) => (USUAL_PLACES.includes(name) ? USUAL_PLACES.indexOf(name) : USUAL_PLACES.length);

/** Home and work first, then the others by name. */
export const sortSavedPlaces = (places) =>
  [...places].sort((a, b) => rankOf(a) - rankOf(b) || (savedPlaceKey(a.name) < savedPlaceKey(b.name) ? -1 : 1));
