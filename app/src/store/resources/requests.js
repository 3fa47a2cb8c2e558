import { serverNow } from '../../services/serverClock';
import { defineChange } from '../changes';
import { endOffer } from '../offersStore';
import { refreshBooking, refreshBookingLists, rememberBooking, rememberNewSearch } from './bookings';

const CLOCK_DOUBT_MS = 2000;

/** Takes the trip and its `carClasses`. */
export const startSearch = defineChange({
  name: 'startSearch',
  call: (search) => ({ url: '/bookings', data: { ...search, mode: 'now', replacesSearch: true } }),
  onAnswer: rememberNewSearch,
  onRefusal: refreshBookingLists,
});

export const scheduleRide = defineChange({
  name: 'scheduleRide',
  call: (ride) => ({ url: '/bookings', data: { ...ride, mode: 'later' } }),
  onAnswer: rememberBooking,
});

export const isOfferLost = (refusal) => ['OFFER_EXPIRED', 'DRIVER_UNAVAILABLE'].includes(refusal?.code);

// The server has one code for an offer that ran out and for one that was withdrawn.
const lossOf = (offer) => (offer.expiresAtMs - serverNow() > CLOCK_DOUBT_MS ? 'withdrawn' : 'expired');

export const acceptOffer = defineChange({
  name: 'acceptOffer',
  call: ({ offer, choices }) => ({
    url: `/bookings/${offer.rideRequestId}/accept`,
    data: { offerId: offer.id, ...choices },
  }),
  onAnswer: rememberBooking,
  onRefusal(refusal, { offer }) {
    if (isOfferLost(refusal)) endOffer({ ...offer, reason: lossOf(offer) });
    refreshBooking(offer.rideRequestId);
  },
});
