// With fewer, one bad day would brand a newcomer.
const TRIPS_FOR_A_RECORD = 20;

export function recordOf({ priorRecord, ownRecord }) {
  const trips = priorRecord.trips + ownRecord.trips;
  if (trips < TRIPS_FOR_A_RECORD) return null;
  const cancelled = priorRecord.cancelled + ownRecord.cancelled;
  const onTime = trips - priorRecord.late - ownRecord.late;
  return {
    trips,
    cancelPct: Math.round((100 * cancelled) / (trips + cancelled)),
    onTimePct: Math.round((100 * onTime) / trips),
  };
}

/** A driver as a rider is shown them. A booking keeps this copy, whatever becomes of the driver. */
export function cardOf(driver) {
  const { id, name, photoUrl, rating, phoneMasked, carModel, carClass, plate } = driver;
  return { id, name, photoUrl, rating, phoneMasked, carModel, carClass, plate, driverRecord: recordOf(driver) };
}

export const operatorView = ({ driver, tagQr }) => ({ ...driver, driverRecord: recordOf(driver), tagQr });
