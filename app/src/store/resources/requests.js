import { hashKey } from '@tanstack/react-query';
import { serverNow } from '../../services/serverClock';
import { defineChange, dismissFailure, slotOf } from '../changes';
import { tripOf, useDraftStore } from '../draftStore';
import { endOffer } from '../offersStore';
import { onBookingChange, refreshBooking, refreshBookingLists, rememberBooking, rememberNewSearch } from './bookings';

const CLOCK_DOUBT_MS = 2000;

const draft = () => useDraftStore.getState();

/** The search that the draft asks for as it stands, and a `wish` that changes with any part of it. */
export function draftedSearch() {
  const { id, mode, carClasses } = draft();
  const search = { ...tripOf(draft()), carClasses };
  return { search, wish: hashKey([id, mode, search]) };
}

/** Takes the place of any search that the rider left open. Refused, it leaves that one as it was. */
export const startSearch = defineChange({
  name: 'startSearch',
  call: ({ search, pricedAt }) => ({
    url: '/bookings',
    data: { ...search, pricedAt, mode: 'now', replacesSearch: true },
  }),
  onAnswer(booking, { wish }) {
    if (wish === draftedSearch().wish) draft().change({ bookingId: booking.id, isBooked: false });
    rememberNewSearch(booking);
  },
  // These two are about a trip that this phone may not have heard of.
  onRefusal: ({ code }) => ['ACTIVE_BOOKING_EXISTS', 'UNPAID_TRIPS'].includes(code) && refreshBookingLists(),
});

export const scheduleRide = defineChange({
  name: 'scheduleRide',
  call: ({ ride }) => ({ url: '/bookings', data: { ...ride, mode: 'later' } }),
  onAnswer(booking, { draftId }) {
    rememberBooking(booking);
    if (draft().id === draftId) draft().markBooked(booking);
  },
  onRefusal: ({ code }) => code === 'UNPAID_TRIPS' && refreshBookingLists(),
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

// By the booking and not by Confirm's answer, since the server can also accept an offer for the rider.
onBookingChange((booking, previous) => {
  if (!booking.driverId || previous?.status !== 'searching') return;
  dismissFailure(slotOf(acceptOffer, booking.id));
  if (booking.id === draft().bookingId) draft().markBooked(booking);
});
