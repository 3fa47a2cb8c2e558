import { endedShort, isExtra, isPackage, payableOn, totalOf } from './fares.js';

/** A tagged trip had no quote, so tagging it agrees to this much. */
export const TAG_LIMIT = 2_000_00;

/** The most that a booking's rider agreed to pay, which is all that may be charged without a tap. */
export function agreedAmountOf({ source, tagConfirmed, quotedFare, estimateHigh, promo }) {
  if (source !== 'app') return tagConfirmed ? TAG_LIMIT : 0;
  return payableOn(quotedFare ?? estimateHigh, promo);
}

function whyFareDiffers(booking, fare) {
  const { quotedFare, estimateHigh, fareLines, fares, meter } = booking;
  if (quotedFare === null ? fare <= estimateHigh : fare === quotedFare) return null;
  if (fareLines.some(({ kind }) => kind === 'operator_fare')) return 'operator';
  if (isPackage(fares[0].tariff)) return 'beyond_package';
  if (quotedFare === null) return 'above_estimate';
  return endedShort(booking, meter) ? 'ended_short' : 'route_changed';
}

/** Why a completed trip's amount is not the agreed one: a list of reasons, empty if it is. */
export function whyAmountDiffers(booking) {
  const agreed = agreedAmountOf(booking);
  if (booking.source !== 'app') return booking.tagConfirmed && booking.amountDue > agreed ? ['above_tag_limit'] : [];
  if (booking.quotedFare === null && booking.amountDue <= agreed) return [];
  const extras = totalOf(booking.fareLines.filter(isExtra));
  return [whyFareDiffers(booking, booking.finalFare - extras), extras > 0 && 'extras'].filter(Boolean);
}
