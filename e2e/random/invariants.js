import assert from 'node:assert/strict';
import { hasDriver } from '../../core/bookingStates.js';
import { formatMoney, parseRupees } from '../../core/money.js';
import { classesAmong } from './riderMind.js';

const LONG_ENOUGH_TO_READ_MS = 400;
const PAYMENTS = { cash: 'Cash', pay_later: 'Pay later', bharat_qr: 'Bharat QR' };
const MAIN_BUTTONS = /^(Confirm · |Book for me · |See offers|Search again|Choose a time|Continue)/;

export const controlOn = (screen, pattern) => screen.controls.find(({ name }) => pattern.test(name));
export const searchIn = (bookings) => bookings.find(({ status }) => status === 'searching');
export const rideIn = (bookings) => bookings.find(({ status }) => hasDriver(status));
export const showsList = (screen) => Boolean(controlOn(screen, /^Lowest fare/));
export const showsRide = (screen) => screen.text.includes('Your driver is on the way');
const showsHome = (screen) => Boolean(controlOn(screen, /^Book now$/));

const choicesOf = ({ promoCode, isBusiness, paymentMethod, passenger }) => ({
  code: promoCode ?? '',
  isBusiness,
  payment: PAYMENTS[paymentMethod],
  forPassenger: Boolean(passenger),
});

// The payment row has no "Change" until the ways to pay are known, and so cannot be read.
const sameChoices = (a, b) =>
  Object.keys(a).every((name) => a[name] === b[name] || (!(a.payment && b.payment) && name === 'payment'));

function isAsAgreed(booking, { terms, screen }, offers) {
  const offer = offers.find(({ id }) => id === booking.offerId);
  if (!screen.text.includes(booking.drop.label) || !sameChoices(screen.choices, choicesOf(booking))) return false;
  if (terms.startsWith('Book for me')) {
    const topFare = parseRupees(terms.split('₹')[1]);
    return Boolean(offer) && offer.fare <= topFare && offer.etaMin <= screen.longestWait;
  }
  return (
    terms === `Confirm · ${formatMoney(booking.amountDue)}` &&
    screen.text.includes(booking.pickup.label) &&
    screen.text.toLowerCase().includes(`${booking.carClass} · `) &&
    screen.plate === (offer?.plate ?? null) &&
    (!offer || offer.etaMin <= Number(/(\d+) min away/.exec(screen.text)[1]))
  );
}

/** Each ride on the server is one that the rider had read and agreed to, and no trip of theirs has two. */
export function checkBookings({ bookings, mind, offers }) {
  const rides = bookings.filter(({ mode, offerId }) => mode === 'later' || offerId);
  for (const ride of rides.filter(({ id }) => !mind.consents.some(({ rideId }) => rideId === id))) {
    const consent = mind.consents.findLast(
      (given) => !given.rideId && given.readForMs >= LONG_ENOUGH_TO_READ_MS && isAsAgreed(ride, given, offers),
    );
    const booked = { to: ride.drop.label, plate: ride.driver?.plate, amount: ride.amountDue, ...choicesOf(ride) };
    const last = mind.consents.at(-1);
    const agreed = last && { ...last, screen: { plate: last.screen.plate, ...last.screen.choices } };
    assert.ok(consent, `Booked ${JSON.stringify(booked)}, but the last consent was ${JSON.stringify(agreed)}`);
    consent.rideId = ride.id;
  }

  const standing = rides.filter(({ status }) => status !== 'cancelled').map(({ id }) => id);
  const trips = mind.consents.filter(({ rideId }) => standing.includes(rideId)).map(({ trip }) => trip);
  assert.equal(new Set(trips).size, trips.length, 'One trip was booked twice');
}

/** The screen is about the trip that the rider asked for, with the choices that they made for it and no others. */
export function checkTrip({ screen, mind: { trip } }) {
  if (trip.drop && (showsList(screen) || screen.choices)) {
    assert.ok(screen.text.includes(trip.drop), `The rider asked for ${trip.drop}`);
  }
  if (trip.classes && showsList(screen)) assert.deepEqual(classesAmong(screen.controls), trip.classes);
  if (!screen.choices) return;
  trip.choices ??= screen.choices;
  assert.ok(
    sameChoices(trip.choices, screen.choices),
    `The rider chose ${JSON.stringify(trip.choices)}, but is shown ${JSON.stringify(screen.choices)}`,
  );
}

/** News may be late, but no outcome that the screen claims is false. `bookings` were read after the screen. */
export function checkClaims({ screen, bookings, mind }) {
  const says = (words) => screen.text.includes(words);
  const ride = rideIn(bookings);
  const ofDriver = bookings.filter(({ driver }) => driver && driver.plate === screen.plate);
  const cancelled = (by) => bookings.some(({ cancelledBy }) => cancelledBy === by);
  const isTapped = ride && mind.consents.find(({ rideId }) => rideId === ride.id).terms.startsWith('Confirm');

  const isFalse = {
    'No driver this time': ride,
    'This search has ended': ride,
    'Search cancelled': ride || !cancelled('rider'),
    'Offer expired': isTapped && ofDriver.includes(ride),
    'Your driver is on the way': ofDriver.length === 0,
    'Your driver cancelled': !cancelled('driver'),
    'Ride cancelled': !cancelled('rider'),
  };
  for (const [claim, verdict] of Object.entries(isFalse)) assert.ok(!(says(claim) && verdict), `"${claim}" is false`);

  if (controlOn(screen, /^Keep my ride$/)?.enabled && ofDriver.length > 0) {
    assert.ok(!ofDriver.every(({ cancelledBy }) => cancelledBy === 'rider'), 'A cancelled ride is offered to keep');
  }
}

function listDisagrees(screen, search) {
  if (!search) return 'a list is shown of no search';
  if (!screen.text.includes(search.drop.label)) return 'the list is of another search';
  if (Boolean(search.autoAccept) !== Boolean(controlOn(screen, /^Turn off$/))) return '"Book for me" is not as set';
  const { length } = search.offers;
  const lowest = formatMoney(Math.min(...search.offers.map(({ fare }) => fare)));
  const tally =
    length === 0 ? 'no offers yet' : length === 1 ? `1 offer at ${lowest}` : `${length} offers from ${lowest}`;
  return !controlOn(screen, /^(All|Hatchback|Sedan|SUV),/).name.endsWith(tally) && `the list should have ${tally}`;
}

/** How a screen at rest differs from the server, or leaves the rider stuck; false if it does neither. */
export function disagreement({ screen, bookings, search }) {
  const ride = rideIn(bookings);
  const says = (pattern) => pattern.test(screen.text);
  const stuck = screen.controls.find(
    ({ name, enabled, explained }) => MAIN_BUTTONS.test(name) && !enabled && !explained,
  );

  if (says(/cannot tell|offline|Reconnecting|Checking/i) || screen.isLoading) return 'it is still waiting';
  if (stuck) return `"${stuck.name}" is disabled, and does not say why`;
  if (!screen.controls.some(({ enabled, spots }) => enabled && spots.length > 0)) return 'nothing can be tapped';
  if (says(/Stop searching\?/) && !search) return 'there is no search to stop';
  if (says(/Cancel this ride\?/) && !ride) return 'there is no ride to cancel';
  if (says(/No driver this time|Search cancelled/) && search) return 'a search is open';
  if (showsList(screen)) return listDisagrees(screen, search);
  if (showsRide(screen)) return ride?.driver.plate !== screen.plate && 'that driver is not on the way';
  if (showsHome(screen)) {
    if (says(/Finding offers/) !== Boolean(search)) return 'Home is wrong about a search';
    if (says(/Upcoming: /) !== bookings.some(({ status }) => status === 'confirmed'))
      return 'Home is wrong about a ride for later';
    return says(/Driver assigned/) !== Boolean(ride) && 'Home is wrong about a ride';
  }
  const isOnOffer = screen.plate && controlOn(screen, /^Confirm · /);
  return Boolean(isOnOffer) && !search?.offers.some(({ plate }) => plate === screen.plate) && 'that offer is gone';
}
