import { between } from './chance.js';
import { somewhereNear } from './paths.js';

const CREW_SIZE = 12;
// The server invites no more of one class, and nobody should bid who was not counted as asked.
const MOST_OF_ONE_CLASS = 8;
const LAST_FIRST_BID_TICK = 6;
const METRES_PER_MINUTE = 270;

/** A fare in whole rupees at that share of the band, or the estimate where the band has room for none. */
function fareWithin({ estimate, low, high }, share) {
  const [least, most] = [Math.ceil(low / 100), Math.floor(high / 100)];
  return least > most ? estimate : 100 * Math.round(least + (most - least) * share);
}

/** `count` shares from 0 to 1, one in each equal slice so that they differ, in random order. */
const spread = (count) =>
  Array.from({ length: count }, (_, slice) => ({ share: (slice + between(0.2, 0.8)) / count, order: Math.random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ share }) => share);

function gatherCrew({ cityId, pickup, fares }, roster) {
  const perClass = Math.min(MOST_OF_ONE_CLASS, CREW_SIZE / fares.length);
  const [distances, turns] = [spread(perClass * fares.length), spread(perClass * fares.length)];
  return fares.flatMap((band) =>
    spread(perClass).map((share) => {
      const driver = roster.takeFree(cityId, band.carClass);
      const metres = 400 + 2600 * distances.pop();
      driver.position = somewhereNear(pickup, metres);
      const firstBidTick = 1 + Math.floor(turns.pop() * LAST_FIRST_BID_TICK);
      return { driver, band, share, firstBidTick, etaMin: Math.ceil(metres / METRES_PER_MINUTE), renewAt: 0 };
    }),
  );
}

/** The job of competing for one instant ride. */
export function createBidding(request, { dispatch, roster }) {
  const crew = gatherCrew(request, roster);
  let ticks = 0;

  // An offer is renewed only once it has run out, and a little cheaper, so none is pulled from under a rider.
  async function bid(bidder) {
    const { expiresAt } = await dispatch.offer({
      rideRequestId: request.rideRequestId,
      driverId: bidder.driver.id,
      fare: fareWithin(bidder.band, bidder.share),
      etaMin: bidder.etaMin,
    });
    bidder.renewAt = Date.parse(expiresAt);
    bidder.share *= between(0.85, 1);
  }

  async function tick() {
    ticks++;
    const due = crew.filter(({ firstBidTick, renewAt }) => ticks >= firstBidTick && Date.now() >= renewAt);
    await Promise.all(due.map(bid));
  }

  return { drivers: crew.map(({ driver }) => driver), tick };
}
