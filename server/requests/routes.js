import { CAR_CLASSES } from '../../core/carClasses.js';
import { reloadBooking } from '../bookings/findOwnBooking.js';
import { Booking, choices, fareMode, mode } from '../bookings/schemas.js';
import * as t from '../http/schemaTypes.js';
import { carClass, TRIP_FIELDS } from '../pricing/schemas.js';
import { cancelBooking } from './cancelBooking.js';
import { createBooking } from './createBooking.js';

export const requestRoutes = [
  {
    call: 'POST /bookings',
    door: 'rider',
    summary: 'Start a search (now, with carClasses) or book ahead (later, with carClass, scheduledAt and fareMode)',
    body: t.input(
      { ...TRIP_FIELDS.required, mode },
      {
        ...TRIP_FIELDS.optional,
        carClasses: t.listOf(carClass, { minItems: 1, maxItems: CAR_CLASSES.length }),
        replacesSearch: t.described(t.boolean, 'Cancels the rider’s open search as this one starts'),
        carClass,
        fareMode,
        expectedFare: t.described(t.paise, 'The estimate shown to the rider; FARE_CHANGED if the server’s differs'),
        ...choices,
      },
    ),
    answer: Booking,
    act: createBooking,
    reload: reloadBooking,
  },
  {
    call: 'POST /bookings/:id/cancel',
    door: 'rider',
    summary: 'Cancel a booking whose trip has not started',
    params: t.byId,
    body: t.nothing,
    answer: Booking,
    act: cancelBooking,
    reload: reloadBooking,
  },
];
