// What a rider may do with a trip: the server enforces these, and the app offers no more.

import { hasDriver, hasEnded } from './bookingStates.js';

/** Over for its rider: it has ended, or they have said so while its cab was silent. */
export const isOver = ({ status, leftAt }) => hasEnded(status) || Boolean(leftAt);

export const canBeFollowed = (trip) => !isOver(trip) && !trip.placesHidden;

/** It began without the app, and the driver has not yet said that this rider is the passenger. */
export const awaitsDriver = ({ source, tagConfirmed }) => source !== 'app' && !tagConfirmed;

/** Once money has moved, or may have, a trip stays with whoever paid. */
export const isUncharged = ({ paymentStatus }) => (paymentStatus ?? 'unpaid') === 'unpaid';

export const canGiveUp = (trip) => awaitsDriver(trip) && isUncharged(trip);

/** Not while it is searching, since drivers have bid for the route as it was. */
export const canChangeRoute = (trip) =>
  (trip.status === 'confirmed' || hasDriver(trip.status)) && !trip.leftAt && !awaitsDriver(trip);
