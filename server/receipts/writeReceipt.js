import { formatMoney } from '../../core/money.js';
import { formatPlate } from '../../core/plate.js';
import { riderView } from '../bookings/views.js';

const kilometres = (metres) => `${(metres / 1000).toFixed(1)} km`;
const minutes = (seconds) => `${Math.round(seconds / 60)} min`;

const LINE_NAMES = {
  base: () => 'Base fare',
  distance: (metres) => `Distance, ${kilometres(metres)}`,
  time: (seconds) => `Time, ${minutes(seconds)}`,
  minimum_fare: () => 'Top-up to the minimum fare',
  driver_price: () => 'Driver’s price against the estimate',
  package: () => 'Rental package',
  extra_km: (km) => `Extra distance, ${km} km`,
  extra_hours: (hours) => `Extra time, ${hours} h`,
};
const METHOD_NAMES = { cash: 'Cash', wallet: 'Wallet', pay_later: 'Pay later', bharat_qr: 'Bharat QR' };
const CLASS_NAMES = { hatchback: 'Hatchback', sedan: 'Sedan', suv: 'SUV' };

const placeName = ({ label, address, lat, lng }) => [label, address].filter(Boolean).join(', ') || `${lat}, ${lng}`;

// So that a line break in a rider's text cannot pass for a line of the receipt.
const indented = (text) => text.replace(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/g, '\n    ');

function paidBy(payment, { paymentStatus }) {
  if (!payment) return paymentStatus === 'paid' ? 'Nothing to pay' : 'Not paid yet';
  return `${METHOD_NAMES[payment.method]}${payment.walletProvider ? ` (${payment.walletProvider})` : ''}`;
}

/** A receipt as plain text. No rider's text goes into a header. `payment` is the successful one, if any. */
export function writeReceipt(booking, payment) {
  const { timezone, business } = booking.internal;
  const trip = riderView(booking);
  const inCity = (instant, style) =>
    new Date(instant).toLocaleString('en-IN', { timeZone: timezone, dateStyle: 'medium', ...style });
  const timeOf = (instant) => inCity(instant, { timeStyle: 'short' });

  const sections = [
    [
      ['Trip', trip.id],
      ['Rider', trip.rider.name],
      ['Company', business?.company],
      ['GSTIN', business?.gstin],
    ],
    [
      ['From', trip.pickup && placeName(trip.pickup)],
      ...trip.stops.map((stop, index) => [`Stop ${index + 1}`, placeName(stop)]),
      [trip.outstationKind === 'return' ? 'To, and back' : 'To', trip.drop && placeName(trip.drop)],
      ['Started', timeOf(trip.startedAt)],
      ['Ended', timeOf(trip.endedAt)],
      ['Travelled', `${kilometres(trip.meter.distanceM)} in ${minutes(trip.meter.durationS)}`],
      ['Driver', trip.driver.name],
      ['Cab', `${trip.driver.carModel}, ${CLASS_NAMES[trip.carClass]}, ${formatPlate(trip.driver.plate)}`],
    ],
    [
      ...trip.fareLines.map(({ kind, quantity, amount }) => [LINE_NAMES[kind](quantity), formatMoney(amount)]),
      ['Fare', formatMoney(trip.finalFare)],
      [`Discount (${trip.promoCode})`, trip.discount > 0 && formatMoney(-trip.discount)],
      ['Total', formatMoney(trip.amountDue)],
      ['Payment', paidBy(payment, trip)],
      ['Reference', payment?.providerRef],
    ],
  ];
  const written = sections.map((rows) =>
    rows.flatMap(([name, value]) => (value ? `${name}: ${indented(value)}` : [])).join('\n'),
  );
  return {
    subject: `Your City Cab receipt for ${inCity(trip.endedAt)}`,
    text: ['Thank you for riding with City Cab.', ...written].join('\n\n'),
  };
}
