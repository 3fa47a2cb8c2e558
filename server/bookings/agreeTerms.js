import { discountOn } from '../../core/fares.js';
import { choosePayment } from '../accounts/paymentChoice.js';
import { requirePhone } from '../accounts/users.js';
import { meansToPay } from '../accounts/meansToPay.js';
import { requirePromo, requireUseLeft } from '../pricing/promos.js';
import { refuse } from '../Refusal.js';

export function amountsFor(fare, promo) {
  const discount = discountOn(fare, promo);
  return { discount, amountDue: fare - discount };
}

async function promoChosen(services, tx, rider, { promoCode }, cityId) {
  if (!promoCode?.trim()) return null;
  const promo = requirePromo(services, promoCode, cityId);
  const { code, discountPct, maxDiscount } = await requireUseLeft(tx, promo, rider);
  return { code, discountPct, maxDiscount };
}

const passengerChosen = ({ passenger }) =>
  passenger ? { name: passenger.name.trim(), phone: requirePhone(passenger.phone, 'passenger.phone') } : null;

/** The choices that give these terms again, with no default left to fill in. */
export const choicesIn = ({ paymentMethod, walletId, promoCode, isBusiness, payer, passenger }) => ({
  paymentMethod,
  walletId,
  promoCode,
  isBusiness,
  payer,
  passenger,
});

/**
 * The changes that fix a booking's class, its fare (null if metered) and the rider's choices. They hold only if the
 * rider is locked: otherwise the wallet may be unlinked, or the promo's last use taken, before the commit.
 */
export async function agreeTerms(services, tx, { booking, rider, fare, quotedFare, choices }) {
  const means = await meansToPay(tx, rider, choices);
  const promo = await promoChosen(services, tx, rider, choices, booking.cityId);
  const business = choices.isBusiness
    ? (means.business ?? refuse('BUSINESS_PROFILE_MISSING', { field: 'isBusiness' }))
    : null;
  const amounts = quotedFare === null ? null : amountsFor(quotedFare, promo);
  if (amounts && (choices.expectedAmountDue ?? amounts.amountDue) !== amounts.amountDue) refuse('FARE_CHANGED');
  const { method, wallet } = choosePayment(services, means, choices.paymentMethod, choices.walletId);
  return {
    carClass: fare.carClass,
    fares: [fare],
    packageId: fare.tariff.id ?? null,
    quotedFare,
    ...amounts,
    paymentMethod: method,
    walletId: wallet?.id ?? null,
    promoCode: promo?.code ?? null,
    promo,
    isBusiness: business !== null,
    passenger: passengerChosen(choices),
    payer: (business && choices.payer) || 'rider',
    internal: { ...booking.internal, business },
  };
}
