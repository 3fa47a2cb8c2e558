import { addToRecord } from '../drivers/queries.js';

const GRACE_MS = 2 * 60_000;
// A driver who steps in for a ride booked ahead, close to its time, is not blamed for the delay.
const TIME_TO_STEP_IN_MS = 15 * 60_000;

function wasLate({ mode, assignedAt, promisedAt, arrivedAt }) {
  const earliest = Date.parse(assignedAt) + (mode === 'later' ? TIME_TO_STEP_IN_MS : 0);
  return Date.parse(arrivedAt) > Math.max(Date.parse(promisedAt), earliest) + GRACE_MS;
}

/** Adds a ride that has just ended, or lost its driver, to that driver's record. */
export function countRide(tx, before, after) {
  // A walk-up trip can be neither cancelled nor late, so it says nothing of its driver.
  if (before.driverId === null || before.source !== 'app' || before.status === after.status) return;
  const id = before.driverId;
  if (after.status === 'completed') addToRecord(tx, { id, trips: 1, cancelled: 0, late: Number(wasLate(after)) });
  else if (after.status === 'confirmed' || after.cancelledBy === 'driver')
    addToRecord(tx, { id, trips: 0, cancelled: 1, late: 0 });
}
