import { parsePhone } from '../../core/phone.js';
import { findBooking } from '../bookings/queries.js';
import { contactOf, requireOwnBooking } from '../bookings/records.js';
import { isoTime, newId, reportedTime } from '../stamps.js';
import { sosEvents } from './queries.js';
import { raiseAlarm, REMIND_EVERY_MS } from './raiseAlarm.js';
import { dispatchViewOfSos, withLastPing } from './views.js';

export const recordSos = (services, { rider, body, write }) =>
  write(async (tx) => {
    const { bookingId = null, lat = null, lng = null, positionAt, at, sentTo } = body;
    const booking = bookingId && requireOwnBooking(await findBooking(tx, { id: bookingId }), rider);
    const now = services.clock.now();
    const event = withLastPing(services, {
      id: newId(),
      bookingId,
      userId: rider.id,
      rider: contactOf(rider),
      at: isoTime(reportedTime(at, now)),
      lat,
      lng,
      positionAt: positionAt && lat !== null ? isoTime(reportedTime(positionAt, now)) : null,
      // An alert is kept even if a number in it is odd.
      sentTo: sentTo.map((typed) => parsePhone(typed) ?? typed),
      cab: booking?.driver ? { driverId: booking.driverId, plate: booking.driver.plate } : null,
      lastPing: null,
      remindAt: now + REMIND_EVERY_MS,
      acknowledgedAt: null,
      note: null,
    });
    sosEvents.insert(tx, event);
    await raiseAlarm(services, tx, event);
    tx.publish('sos', dispatchViewOfSos(services, event));
    return event;
  });
