import { bestWithin } from '../../core/offerOrder.js';
import { lockUser } from '../accounts/queries.js';
import { agreeTerms, choicesIn } from '../bookings/agreeTerms.js';
import { hasRunOut } from '../bookings/phases.js';
import { lockBooking } from '../bookings/queries.js';
import { announceAgain, changeBooking, requireOwnBooking } from '../bookings/records.js';
import { riderView } from '../bookings/views.js';
import { createRota } from '../jobs/createRota.js';
import { withPayer } from '../payments/payer.js';
import { Refusal, refuse } from '../Refusal.js';
import { bookOffer } from './acceptOffer.js';
import { listAutoAccepting, listLiveOffers } from './queries.js';

// Long enough for the nearby drivers to bid, so that the first bid is not taken for the cheapest.
const WAIT_FOR_BIDS_MS = 10_000;
const OFFER_IS_GONE = ['OFFER_EXPIRED', 'DRIVER_UNAVAILABLE'];

export async function startAutoAccept(services, { rider, params, body, write }) {
  const { maxFare, maxEtaMin, ...choices } = await withPayer(services, rider, body);
  return write(async (tx) => {
    const booking = requireOwnBooking(await lockBooking(tx, params), rider);
    if (booking.status !== 'searching' || hasRunOut(booking, services.clock.now())) refuse('INVALID_STATE');
    // Checked now, while the rider is looking, and kept as they came out: a default may change before an offer fits.
    const terms = await agreeTerms(services, tx, { booking, rider, fare: booking.fares[0], quotedFare: null, choices });
    const autoAccept = { maxFare, maxEtaMin, choices: choicesIn(terms) };
    return riderView(changeBooking(tx, booking, { autoAccept, autoAcceptRefusal: null }));
  });
}

/** Too late, it changes nothing, and the answer shows the driver who was booked. */
export const stopAutoAccept = (_, { rider, params, write }) =>
  write(async (tx) => {
    const booking = requireOwnBooking(await lockBooking(tx, params), rider);
    return riderView(
      booking.autoAccept ? changeBooking(tx, booking, { autoAccept: null }) : announceAgain(tx, booking),
    );
  });

/** Unless the rider has changed it since, turns off an auto-accept whose choices no longer work, saying why. */
const turnOff = (db, { id, autoAccept }, { code }) =>
  db.write(async (tx) => {
    const booking = await lockBooking(tx, { id });
    if (JSON.stringify(booking.autoAccept) !== JSON.stringify(autoAccept)) return;
    changeBooking(tx, booking, { autoAccept: null, autoAcceptRefusal: code });
  });

async function acceptBest(services, search, goneIds = []) {
  const { id, user_id: userId } = search;
  const { db, clock } = services;
  let booking, offer;
  try {
    await db.write(async (tx) => {
      let rider, offers;
      [rider, booking, offers] = await Promise.all([
        lockUser(tx, { id: userId }),
        lockBooking(tx, { id }),
        listLiveOffers(tx, { bookingId: id, now: clock.now() }),
      ]);
      const { autoAccept } = booking;
      const untried = offers.filter((live) => !goneIds.includes(live.id));
      offer = autoAccept && bestWithin(untried, autoAccept);
      if (!offer) return;
      await bookOffer(services, tx, { booking, offer, rider, choices: autoAccept.choices });
    });
  } catch (error) {
    if (!(error instanceof Refusal) || error.status >= 500) throw error;
    if (OFFER_IS_GONE.includes(error.code)) await acceptBest(services, search, [...goneIds, offer.id]);
    else await turnOff(db, booking, error);
  }
}

/** Gives the sweep that books for riders who asked for it. */
export function createAutoAccepting(services) {
  const { db, clock } = services;
  const isDue = ({ created_at, fits }) => fits === 1 && clock.now() >= created_at + WAIT_FOR_BIDS_MS;
  return createRota({
    pageSize: 100,
    pagesPerSweep: 10,
    listPage: (page) => listAutoAccepting(db, { ...page, now: clock.now() }),
    visit: (searches) => Promise.all(searches.filter(isDue).map((search) => acceptBest(services, search))),
  });
}
