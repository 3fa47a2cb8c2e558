import { useState } from 'react';
import { useChange } from '../store/changes';
import { payTrip } from '../store/resources/payments';
import { CASH, choiceOf, optionFor, wayOf } from '../utils/paymentChoices';
import { settlementOf } from '../utils/settlementOf';
import { usePaymentOptions } from './usePaymentOptions';

/** Paying for a completed trip: where it stands, the ways to pay, and `pay.run(choice, qr?)`. */
export function usePayment(booking) {
  const { options } = usePaymentOptions(booking);
  const change = useChange(payTrip, { subject: booking.id });
  const pay = { ...change, run: (choice, qr) => change.run({ bookingId: booking.id, ...choice, qr }) };
  const { status, payment } = settlementOf(booking, pay.result);
  const failed = payment?.status === 'failed' ? payment : null;

  // What was picked before a failure is dropped, so that the next tap is not the same failure again.
  const [picked, setPicked] = useState(null);
  const usual = failed
    ? CASH
    : choiceOf(wayOf({ payer: booking.payer, method: booking.paymentMethod }), booking.walletId);
  const wanted = picked && picked.since === failed?.id ? picked.choice : usual;

  function choose(choice) {
    pay.reset();
    setPicked({ choice, since: failed?.id });
  }

  const choice = optionFor(options, wanted)?.choice ?? CASH;
  return { status, payment, failed, options, choice, choose, pay };
}
