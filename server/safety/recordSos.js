import { parsePhone } from '../../core/phone.js';
import { findBooking } from '../bookings/queries.js';
import { requireOwnBooking } from '../bookings/records.js';
import { isoTime, newId, reportedTime } from '../stamps.js';
import { insertSosEvent } from './queries.js';

export const recordSos = ({ clock }, { rider, body, write }) =>
  write(async (tx) => {
    const { bookingId = null, lat = null, lng = null, at, sentTo } = body;
    if (bookingId) requireOwnBooking(await findBooking(tx, { id: bookingId }), rider);
    const now = clock.now();
    const event = {
      id: newId(),
      bookingId,
      userId: rider.id,
      lat,
      lng,
      // An alert is kept even if a number in it is odd.
      sentTo: sentTo.map((typed) => parsePhone(typed) ?? typed),
      at: isoTime(reportedTime(at, now)),
    };
    insertSosEvent(tx, { id: event.id, userId: rider.id, data: JSON.stringify(event) });
    tx.publish('sos', event);
    return event;
  });
