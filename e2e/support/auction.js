import { fareOfClass } from '../../core/fares.js';
import { bid, search } from '../../test-support/rides.js';
import { PLACES } from '../../test-support/samples.js';
import { waitFor } from '../../test-support/waitFor.js';

const driver = (name, carModel, carClass, rating, offBy, etaMin) => ({
  name,
  carModel,
  carClass,
  rating,
  offBy,
  etaMin,
});

/** `offBy` is the paise by which each asks more than the class's estimate. No two sorts give the same order. */
export const BIDDERS = {
  swift: driver('Ravi Kumar', 'Maruti Swift', 'hatchback', 4.3, -3000, 9),
  amaze: driver('Imran Shaikh', 'Honda Amaze', 'sedan', 4.9, -1250, 6),
  innova: driver('Gurpreet Singh', 'Toyota Innova Crysta', 'suv', 4.6, 2400, 2),
  tiago: driver('Meena Patil', 'Tata Tiago', 'hatchback', 4.7, 0, 5),
  dzire: driver('Suresh Nair', 'Maruti Dzire', 'sedan', 4.1, 3100, 4),
  ertiga: driver('Anil Yadav', 'Maruti Ertiga', 'suv', 4.5, -4000, 11),
};

/** A rider with an open search, which every bidder was asked about. `offer(bidder, changes)` makes that one's bid. */
export async function startAuction(server, options) {
  const rider = await server.signIn({ name: 'Asha Rao' });
  const drivers = new Map();
  for (const bidder of Object.values(BIDDERS)) {
    const { offBy, etaMin, ...fields } = bidder;
    drivers.set(bidder, await server.dispatch.addDriver(fields));
    await server.dispatch.locate(drivers.get(bidder), options?.trip?.pickup ?? PLACES.mumbaiAirport);
  }
  const booking = await search(rider, options);

  function offer(bidder, { offBy = bidder.offBy, etaMin = bidder.etaMin, to = booking } = {}) {
    return bid(server, to, drivers.get(bidder), { fare: fareOfClass(to, bidder.carClass).estimate + offBy, etaMin });
  }
  const offerAll = (bidders = Object.values(BIDDERS)) => Promise.all(bidders.map((bidder) => offer(bidder)));
  return { rider, booking, offer, offerAll, now: () => rider.get(`/bookings/${booking.id}`) };
}

export const cardOf = (page, { carModel }) => page.getByTestId('offer').filter({ hasText: carModel });
export const confirmButton = (page) => page.getByRole('button', { name: /^Confirm · / });
export const shownText = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** Waits until the list shows just these bidders' cards, in this order from the top. */
export function expectOrder(page, bidders) {
  const wanted = bidders.map(({ carModel }) => carModel);
  return waitFor(
    async () => {
      const cards = await page
        .getByTestId('offer')
        .filter({ visible: true })
        .evaluateAll((all) => all.map((card) => ({ text: card.textContent, top: card.getBoundingClientRect().top })));
      return (
        cards.length === wanted.length &&
        cards.every(
          ({ text, top }, index) => text.includes(wanted[index]) && (index === 0 || top > cards[index - 1].top),
        )
      );
    },
    `the offers to read ${wanted.join(', ')}`,
  );
}

/** Moves the server's clock, and brings the app to the front, which is when it asks the time again. */
export async function skipAhead(server, page, ms) {
  await server.advance(ms);
  const asked = page.waitForResponse(/\/config$/);
  await page.evaluate(() => {
    for (const state of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await asked;
}

/** For tests that are not about time: however slow the machine, nothing runs out. */
export const UNHURRIED = { server: { env: { OFFER_TTL_S: '600', SEARCH_TTL_S: '900' } } };
