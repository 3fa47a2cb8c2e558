const NEXT_STATUSES = {
  searching: ['driver_assigned', 'cancelled', 'no_driver'],
  confirmed: ['driver_assigned', 'cancelled', 'no_driver'],
  // Back to `confirmed` is a scheduled ride whose driver dropped out.
  driver_assigned: ['arriving', 'cancelled', 'confirmed'],
  arriving: ['on_trip', 'cancelled', 'confirmed'],
  on_trip: ['completed'],
  completed: [],
  cancelled: [],
  no_driver: [],
};

export const BOOKING_STATUSES = Object.keys(NEXT_STATUSES);

/** A driver is held by the booking. */
const WITH_DRIVER = ['driver_assigned', 'arriving', 'on_trip'];

/** Happening now: neither waiting for a later day nor over. */
const LIVE = ['searching', ...WITH_DRIVER];

export const canMove = (from, to) => NEXT_STATUSES[from].includes(to);
export const canCancel = (status) => canMove(status, 'cancelled');
export const hasEnded = (status) => NEXT_STATUSES[status].length === 0;
export const isCalledOff = (status) => status === 'cancelled' || status === 'no_driver';
export const hasDriver = (status) => WITH_DRIVER.includes(status);
export const isLive = (status) => LIVE.includes(status);
