import { api } from '../../services/api';
import { defineChange } from '../changes';
import { refreshBooking, rememberBooking } from './bookings';

const urlOf = (bookingId) => `/bookings/${bookingId}/auto-accept`;

export const startAutoAccept = defineChange({
  name: 'startAutoAccept',
  call: ({ bookingId, terms }) => ({ url: urlOf(bookingId), data: terms }),
  onAnswer: rememberBooking,
  onRefusal: (_, { bookingId }) => refreshBooking(bookingId),
});

export const stopAutoAccept = defineChange({
  name: 'stopAutoAccept',
  call: (bookingId) => ({ method: 'delete', url: urlOf(bookingId) }),
  reread: (bookingId) => api.get(`/bookings/${bookingId}`),
  onAnswer: rememberBooking,
});
