import { CLASS_NAMES } from '../../core/carClasses.js';
import { isPackage } from '../../core/fares.js';
import { formatMoney } from '../../core/money.js';
import { formatPlate } from '../../core/plate.js';
import { riderView } from '../bookings/views.js';

// A row is [name, value]. The mail and the printed page lay the same rows out.

const kilometres = (metres) => `${(metres / 1000).toFixed(1)} km`;
const minutes = (seconds) => `${Math.round(seconds / 60)} min`;

export const LINE_NAMES = {
  base: () => 'Base fare',
  distance: (metres) => `Distance, ${kilometres(metres)}`,
  daily_minimum: (metres) => `Daily minimum distance, ${kilometres(metres)}`,
  time: (seconds) => `Time, ${minutes(seconds)}`,
  minimum_fare: () => 'Top-up to the minimum fare',
  allowance: (nights) => `Driver’s allowance, ${nights} ${nights === 1 ? 'night' : 'nights'}`,
  driver_price: () => 'Driver’s price against the estimate',
  operator_fare: () => 'Fare set by the operator',
  package: () => 'Rental package',
  extra_km: (km) => `Extra distance, ${km} km`,
  extra_hours: (hours) => `Extra time, ${hours} h`,
  toll: () => 'Tolls',
  parking: () => 'Parking',
  permit: () => 'Permits',
};
const METHOD_NAMES = { cash: 'Cash', wallet: 'Wallet', pay_later: 'Pay later', bharat_qr: 'Bharat QR' };
const PACKAGE_NAMES = { hourly: 'Hourly', half_day: 'Half day', full_day: 'Full day' };

export const filled = (rows) => rows.filter(([, value]) => value);

export const dateIn = (timeZone, instant, style) =>
  new Date(instant).toLocaleString('en-IN', { timeZone, dateStyle: 'medium', ...style });

const placeName = ({ label, address, lat, lng }) => [label, address].filter(Boolean).join(', ') || `${lat}, ${lng}`;

function packageRows({ fares }) {
  const tariff = fares[0]?.tariff;
  if (!tariff || !isPackage(tariff)) return [];
  return [
    ['Package', `${PACKAGE_NAMES[tariff.kind]}, ${tariff.hours} h and ${tariff.includedKm} km`],
    ['Beyond the package', `${formatMoney(tariff.extraKm)} a km, ${formatMoney(tariff.extraHour)} an hour`],
  ];
}

export function itineraryRows({ booking }) {
  const trip = riderView(booking);
  const timeOf = (instant) => instant && dateIn(booking.internal.timezone, instant, { timeStyle: 'short' });
  return filled([
    ['From', trip.pickup && placeName(trip.pickup)],
    ...trip.stops.map((stop, index) => [`Stop ${index + 1}`, placeName(stop)]),
    [trip.outstationKind === 'return' ? 'To, and back' : 'To', trip.drop && placeName(trip.drop)],
    ...packageRows(trip),
    ['Started', timeOf(trip.startedAt)],
    ['Ended', timeOf(trip.endedAt)],
    ['Travelled', trip.meter && `${kilometres(trip.meter.distanceM)} in ${minutes(trip.meter.durationS)}`],
    ['Driver', trip.driver.name],
    ['Cab', `${trip.driver.carModel}, ${CLASS_NAMES[trip.carClass]}, ${formatPlate(trip.driver.plate)}`],
  ]);
}

export const fareRows = ({ booking }) =>
  filled([
    ...booking.fareLines.map(({ kind, quantity, amount }) => [LINE_NAMES[kind](quantity), formatMoney(amount)]),
    ['Fare', formatMoney(booking.finalFare)],
    [`Discount (${booking.promoCode})`, booking.discount > 0 && formatMoney(-booking.discount)],
    ['Total', formatMoney(booking.amountDue)],
  ]);

function paidBy({ booking, payment }) {
  if (!payment) return booking.paymentStatus === 'paid' ? 'Nothing to pay' : 'Not paid yet';
  const { business } = booking.internal;
  if (payment.payer === 'company') return `Company account${business ? ` (${business.company})` : ''}`;
  const method = `${METHOD_NAMES[payment.method]}${payment.walletProvider ? ` (${payment.walletProvider})` : ''}`;
  return business ? `${method}, paid by the rider` : method;
}

export function paymentRows(papers) {
  const { booking, payment } = papers;
  const refunds = payment?.refunds.filter(({ status }) => status === 'success') ?? [];
  return filled([
    ['Payment', paidBy(papers)],
    ['Reference', payment?.providerRef],
    ...refunds.map(({ amount, at }) => [`Refunded on ${dateIn(booking.internal.timezone, at)}`, formatMoney(amount)]),
  ]);
}

export const customerRows = ({ booking }) =>
  filled([
    ['Trip', booking.id],
    ['Rider', booking.rider?.name],
    ['Company', booking.internal.business?.company],
    ['GSTIN', booking.internal.business?.gstin],
  ]);

export const titleOf = ({ refundId }) => (refundId ? 'Credit note' : 'Tax invoice');
