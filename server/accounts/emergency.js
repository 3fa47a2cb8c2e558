import { parsePhone } from '../../core/phone.js';
import { requireOwnBooking } from '../bookings/records.js';
import { findBooking } from '../bookings/queries.js';
import { isoTime, newId, reportedTime } from '../stamps.js';
import { insertSosEvent } from './queries.js';
import { changeUser, requirePhone } from './users.js';

const replaceSlot = ({ rider, params, write }, replacements) =>
  write((tx) =>
    changeUser(tx, rider.id, ({ contacts }) => ({
      contacts: [...contacts.filter(({ slot }) => slot !== params.slot), ...replacements].sort(
        (a, b) => a.slot - b.slot,
      ),
    })),
  );

export async function saveContact(_, call) {
  const { rider, params, body } = call;
  const contact = {
    id: newId(),
    userId: rider.id,
    name: body.name,
    phone: requirePhone(body.phone),
    slot: params.slot,
  };
  await replaceSlot(call, [contact]);
  return contact;
}

export const removeContact = (_, call) => replaceSlot(call, []).then(() => ({}));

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
