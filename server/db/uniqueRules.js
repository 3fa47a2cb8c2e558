/** What each unique index means when a write runs into it. PostgreSQL names the index, SQLite its columns. */
export const UNIQUE_RULES = [
  { index: 'one_live_ride_per_rider', columns: 'bookings.user_id', code: 'ACTIVE_BOOKING_EXISTS' },
  { index: 'one_trip_per_driver', columns: 'bookings.driver_id', code: 'DRIVER_UNAVAILABLE' },
  { index: 'one_payment_per_trip', columns: 'payments.booking_id', code: 'ALREADY_PAID' },
  // Never reaches a rider, who is given the first answer instead.
  { index: 'one_answer_per_key', columns: 'answers.key', code: 'INVALID_STATE' },
];
