import { defineTable, flag, group, instant, json, plain } from '../db/defineTable.js';
import { wasPassengerTexted } from './texts.js';

const Place = group({ lat: plain, lng: plain, label: plain, address: plain, kind: plain, note: plain });

// JSON is for what is frozen (the tariffs, the driver as the rider was shown them) or short-lived.
export const bookings = defineTable('bookings', {
  id: plain,
  version: plain,
  userId: plain,
  cityId: plain,
  tripType: plain,
  mode: plain,
  status: plain,
  source: plain,
  carClass: plain,
  carClasses: json,
  pickup: Place,
  drop: Place,
  stops: json,
  // `pickup_note` is the rider's note for the driver.
  pickupNote: { ...plain, column: 'pickup_advice' },
  routeLine: json,
  distanceM: plain,
  durationS: plain,
  packageId: plain,
  outstationKind: plain,
  returnAt: instant,
  scheduledAt: instant,
  passenger: group({ phone: plain, name: plain }),
  taggedBy: plain,
  tagConfirmed: flag,
  placesHidden: flag,
  searchExpiresAt: instant,
  driversAsked: plain,
  reservedDriver: json,
  offerId: plain,
  driverId: plain,
  driver: json,
  etaMin: plain,
  startPin: plain,
  autoAccept: group({ maxFare: plain, maxEtaMin: plain, choices: json }),
  autoAcceptRefusal: plain,
  fareMode: plain,
  fares: json,
  quotedFare: plain,
  estimateLow: plain,
  estimateHigh: plain,
  paymentMethod: plain,
  // No foreign key: the trip still names a wallet that was unlinked, so that no other is charged in its place.
  walletId: plain,
  promo: group({ code: plain, discountPct: plain, maxDiscount: plain }),
  payer: plain,
  meter: group({ distanceM: plain, durationS: plain }),
  finalFare: plain,
  fareLines: json,
  discount: plain,
  amountDue: plain,
  stillDue: plain,
  paymentStatus: plain,
  cancelledBy: plain,
  closeReason: plain,
  createdAt: instant,
  assignedAt: instant,
  promisedAt: instant,
  arrivedAt: instant,
  startedAt: instant,
  leftAt: instant,
  endedAt: instant,
  internal: group(
    {
      phase: plain,
      dueAt: plain,
      timezone: plain,
      offered: flag,
      invited: json,
      reservedDriverId: plain,
      held: flag,
      textsSent: json,
      merchantId: plain,
      business: group({ gstin: plain, company: plain, address: plain }),
      refusedTaggers: json,
    },
    '',
  ),
});

/** Bookings with their riders and ratings, as `readBookings` takes them. */
export const selectBookings = (db) =>
  db
    .selectFrom('bookings')
    .leftJoin('users', 'users.id', 'bookings.user_id')
    .leftJoin('ratings', 'ratings.booking_id', 'bookings.id')
    .select(bookings.columns)
    .select(['users.name as rider_name', 'users.phone as rider_phone'])
    .select(['ratings.stars', 'ratings.tags', 'ratings.comment']);

/** A Place leaves out what it lacks, where a column has null. */
function dropBlanks(place) {
  if (place === null) return;
  place.kind ??= undefined;
  place.note ??= undefined;
}

/** Sets the fields that have no column. Left to the views, each new field would make a copy several times slower. */
export function fillInUnstored(booking) {
  booking.promoCode = booking.promo?.code ?? null;
  booking.isBusiness = booking.internal.business !== null;
  booking.takesQr = Boolean(booking.internal.merchantId);
  booking.passengerTexted = wasPassengerTexted(booking);
}

function readBooking(row) {
  const booking = bookings.read(row);
  dropBlanks(booking.pickup);
  dropBlanks(booking.drop);
  booking.rider = row.rider_phone === null ? null : { name: row.rider_name, phone: row.rider_phone };
  booking.rating = row.stars === null ? null : { stars: row.stars, tags: JSON.parse(row.tags), comment: row.comment };
  fillInUnstored(booking);
  return booking;
}

export const readBookings = (rows) => rows.map(readBooking);
export const firstBooking = (rows) => (rows.length > 0 ? readBooking(rows[0]) : null);
