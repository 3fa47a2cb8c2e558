export const TRIP_TYPES = ['local', 'rental', 'outstation'];
export const OUTSTATION_KINDS = ['one_way', 'return'];
export const PACKAGE_KINDS = ['hourly', 'half_day', 'full_day'];
export const FARE_MODES = ['exact', 'estimate'];
export const PAYMENT_METHODS = ['cash', 'wallet', 'pay_later', 'bharat_qr'];
export const PROBLEM_KINDS = ['fare', 'lost_item', 'driver', 'trip_over', 'other'];
export const PAYERS = ['rider', 'company'];
/** Pay-later is linked as a wallet is, under this provider's name. */
export const PAY_LATER = 'pay_later';
export const PLACE_KINDS = [
  'airport',
  'station',
  'metro',
  'bus',
  'locality',
  'business',
  'landmark',
  'street',
  'town',
  'pin',
];
/** The label of a pin that is near nothing known. The app shows it in the rider's language. */
export const UNNAMED_PIN = 'Pinned location';

/** A trip's `paymentStatus`, by the status of its latest payment. */
export const TRIP_STATUS_AFTER_PAYMENT = { pending: 'pending', success: 'paid', refunded: 'paid', failed: 'unpaid' };
