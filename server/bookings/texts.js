import { formatPlate } from '../../core/plate.js';
import { timeInText } from '../texts/templates.js';
import { dropTextsAbout, queueText } from '../texts/textJob.js';
import { mayTextPassenger } from '../texts/textLimits.js';
import { tripLink } from './tripLink.js';

// A booking lists the texts that it has caused, and is changed under a lock, so each is queued once.
// Another driver is other news: the rider must not look for the wrong cab.
const markOf = (template, driver) => (driver ? `${template} ${driver.id}` : template);
const isMarked = ({ internal }, mark) => internal.textsSent.includes(mark);
const passengerTopic = ({ id }) => `${id}-passenger`;

const cabValues = (driver) => driver && { driver: driver.name, car: driver.carModel, plate: formatPlate(driver.plate) };

export const wasRiderWarned = (booking) => isMarked(booking, 'ride_not_taken');
export const wasPassengerTexted = (booking) =>
  booking.passenger !== null && isMarked(booking, markOf('passenger', booking.driver));

/** Texts the rider about a ride booked ahead, and gives the booking's new `textsSent`. */
export function textRider(services, tx, booking, template, driver) {
  const mark = markOf(template, driver);
  if (isMarked(booking, mark)) return booking.internal.textsSent;
  const values = { time: timeInText(booking.scheduledAt), ...cabValues(driver) };
  queueText(services, tx, { userId: booking.userId, topic: booking.id, template, to: booking.rider.phone, values });
  return [...booking.internal.textsSent, mark];
}

/** Tells a booking's passenger of its cab, unless the limits forbid it, and gives its new `textsSent`. */
export async function textPassenger(services, tx, booking) {
  const { userId, passenger, driver, internal } = booking;
  const to = passenger.phone;
  if (wasPassengerTexted(booking) || !(await mayTextPassenger(services, tx, { userId, to }))) return internal.textsSent;
  const link = await tripLink(services, tx, booking);
  const template = link ? 'passenger_cab_link' : 'passenger_cab';
  queueText(services, tx, {
    userId,
    topic: passengerTopic(booking),
    template,
    to,
    values: { ...cabValues(driver), link },
  });
  return [...internal.textsSent, markOf('passenger', driver)];
}

/** For when the cab that they tell of is no longer coming. */
export function dropUnsentTexts(tx, booking) {
  if (booking.internal.textsSent.length === 0) return;
  for (const topic of [booking.id, passengerTopic(booking)]) dropTextsAbout(tx, { userId: booking.userId, topic });
}
