import { PLACES } from '../../test-support/samples.js';

export const SAVED_PLACES = { Home: PLACES.bandra, Work: PLACES.colaba };
const CLASS_CONTROL = /^(Hatchback|Sedan|SUV),/;

const NO_CHOICES = { code: '', isBusiness: false, payment: 'Cash', forPassenger: false };
const EDITS_CHOICES =
  /^(Book for business|Payment mode|Cash|Pay later|Bharat QR|Remove|Book without|Done|Book for myself)/i;
// Home, and the place search, which a finger reaches by missing.
const LEADS_TO_ANY_TRIP = /Book now|Choose your (pickup|drop)/;

export const classesAmong = (controls) => controls.flatMap(({ name }) => CLASS_CONTROL.exec(name)?.[1] ?? []);

/**
 * What the rider has in mind, worked out from their taps alone. `trip` holds the `drop`, `classes` and `choices`
 * that they expect to see, each null while they expect nothing. `consents` are their taps on a screen that books.
 */
export function createRiderMind() {
  let trips = 0;
  const another = (fields) => ({ number: ++trips, drop: null, classes: null, choices: null, ...fields });

  const bookedWith = ({ number }) =>
    mind.consents.findLast(({ trip, rideId }) => rideId && trip === number)?.screen.choices ?? null;

  const mind = {
    trip: another(),
    consents: [],
    taps: 0,

    noteTap({ name, isStray, readForMs, screen }) {
      mind.taps++;
      // The second half of a double tap is no wish of the rider's, whatever it hits.
      if (isStray) return;
      const { trip } = mind;
      const drop = SAVED_PLACES[name];
      const ticked = screen.text.includes('See offers')
        ? classesAmong(screen.controls.filter(({ checked }) => checked))
        : [];
      const terms = screen.controls.find((control) => /^(Confirm|Book for me) · /.test(control.name));

      if (drop) mind.trip = another({ drop: drop.label, choices: NO_CHOICES });
      else if (LEADS_TO_ANY_TRIP.test(screen.text) || /^(Open that ride|Swap|Your |Driver |No driver)/.test(name))
        mind.trip = another();
      else if (name === 'See offers' || (name === 'Try again' && ticked.length > 0)) trip.classes = ticked;
      else if (name === 'Ask all car classes') trip.classes = null;
      else if (/^(Stop searching|Leave)/.test(name)) mind.trip = another({ drop: trip.drop });
      else if (name === 'Search again' && screen.text.includes('Your driver cancelled'))
        trip.choices = bookedWith(trip);
      else if (EDITS_CHOICES.test(name)) trip.choices = null;
      else if (terms && (name === terms.name || name === 'Try again')) {
        mind.consents.push({ trip: trip.number, terms: terms.name, readForMs, screen });
      }
    },

    /** After a relaunch the app may open on whichever ride is live. */
    forgetTrip() {
      mind.trip = { ...mind.trip, drop: null, classes: null, choices: null };
    },
  };
  return mind;
}
