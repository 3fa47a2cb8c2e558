import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { waitFor } from '../../../test-support/waitFor.js';
import { bookingFields } from '../../bookings/schemas.js';

const newest = (copies) => copies.reduce((best, copy) => (copy.version > best.version ? copy : best));
const sortedIds = (offers) => [...new Set(offers.map(({ id }) => id))].sort();

const fieldsOf = (booking, names) => Object.fromEntries(names.map((name) => [name, booking[name]]));
const SEEN_WHILE_HIDDEN = ['id', 'version', 'status', 'driverId', 'paymentStatus', 'pickup', 'drop'];
const recordOf = (booking) => fieldsOf(booking, booking.placesHidden ? SEEN_WHILE_HIDDEN : Object.keys(bookingFields));
const asRiderSeesIt = (truth) => recordOf(truth.placesHidden ? { ...truth, pickup: null, drop: null } : truth);

/** A rider's app: it joins each booking, fetches it once, and from then on knows only what its socket tells it. */
export function createPhone(world, session) {
  const fetched = new Map();
  let link = null;
  let turn = Promise.resolve();
  const inTurn = (step) => (turn = turn.then(step));

  // A tagged trip can leave its rider at any moment of a round, so it is followed only between rounds.
  async function followNewBookings({ betweenRounds }) {
    if (!link) return;
    for (const { id, userId, isWalkUp } of Object.values(world.state.bookings)) {
      if (userId !== session.user.id || fetched.has(id) || (isWalkUp && !betweenRounds)) continue;
      assert.deepEqual(await link.socket.join(id), { ok: true });
      fetched.set(id, { round: world.round, booking: await link.rider.get(`/bookings/${id}`) });
    }
  }

  function hangUp() {
    link?.socket.close();
    link = null;
    fetched.clear();
  }

  function viewOf(truth) {
    const { round, booking: snapshot } = fetched.get(truth.id);
    const { received } = link.socket;
    const booking = newest([snapshot, ...received('booking:status').filter(({ id }) => id === truth.id)]);
    const ended = sortedIds(received('offer:expired'));
    // Of an offer made while it was joining, a phone may hear the start from one server and miss the end on another.
    const counts = ({ id }) => world.roundOfOffer.get(id) > round || sortedIds(truth.offers).includes(id);
    const heard = received('offer').filter((offer) => offer.rideRequestId === truth.id && counts(offer));
    const offers = [...snapshot.offers, ...heard].filter(({ id }) => !ended.includes(id));
    return { ...recordOf(booking), offers: booking.status === 'searching' ? sortedIds(offers) : [] };
  }

  return {
    goOffline: () => inTurn(hangUp),

    reconnect: (server) =>
      inTurn(async () => {
        hangUp();
        const rider = server.riderFor(session);
        link = { rider, socket: await rider.connect() };
        await followNewBookings({ betweenRounds: false });
      }),

    /** Waits until the phone, if it is online, shows its rider's `bookings` as the server has them. */
    async assertShows(bookings) {
      await inTurn(() => followNewBookings({ betweenRounds: true }));
      for (const truth of link ? bookings.filter(({ userId }) => userId === session.user.id) : []) {
        const wanted = { ...asRiderSeesIt(truth), offers: sortedIds(truth.offers) };
        await waitFor(() => isDeepStrictEqual(viewOf(truth), wanted), 'a phone to catch up').catch(() =>
          assert.deepEqual(viewOf(truth), wanted),
        );
      }
    },
  };
}
