import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../store/connectionStore';
import { useDraftStore } from '../store/draftStore';
import { useBusinessProfile } from '../store/resources/account';
import { refreshBalances } from '../store/resources/payments';
import { useSessionStore } from '../store/sessionStore';
import { choiceOf } from '../utils/paymentChoices';
import { usePayer } from './usePayer';
import { usePromoCheck } from './usePromoCheck';

const usualPayment = ({ defaultPayment, defaultWalletId }) =>
  choiceOf(defaultPayment, defaultPayment === 'wallet' ? defaultWalletId : null);

/** A typed code is never passed over: it is applied, or the rider removes it. */
function promoProblem({ checking, unanswered, invalid }) {
  if (checking) return 'confirm.checkingCode';
  if (unanswered) return 'confirm.whyNot.codeUnchecked';
  return invalid ? 'confirm.whyNot.codeInvalid' : null;
}

/**
 * The draft's choices for a search (a Booking) or a ride for later (its quote), to give to <Choices>.
 * `body` is the same as the server takes them, and `whyNot` says why they cannot be sent yet, if so.
 */
export function useChoices(route) {
  const { t } = useTranslation();
  const { payment: chosen, promoText, isBusiness, passenger, change } = useDraftStore();
  const user = useSessionStore((state) => state.user);
  const online = useOnline();
  const business = useBusinessProfile().data;
  const { payer } = usePayer(isBusiness);
  const payment = chosen ?? usualPayment(user ?? { defaultPayment: 'cash' });
  const promoCheck = usePromoCheck(promoText, route.cityId);

  // A search can be opened from Home while the draft is of another trip.
  const [search] = useState(route.status === 'searching' ? route : null);
  useLayoutEffect(() => {
    const draft = useDraftStore.getState();
    if (search && draft.bookingId !== search.id) draft.takeUp(search);
  }, [search]);

  const problem = [
    !online && 'common.needsNetwork',
    promoProblem(promoCheck),
    isBusiness && business === null && 'confirm.whyNot.noBusiness',
    !payer && 'confirm.whyNot.checkingPayer',
  ].find(Boolean);

  return {
    ...{ payment, promoText, isBusiness, passenger, business, payer, promoCheck, choose: change },
    promo: promoCheck.promo,
    whyNot: problem && t(problem),
    body: {
      paymentMethod: payment.paymentMethod,
      walletId: payment.walletId ?? undefined,
      promoCode: promoCheck.promo?.code,
      isBusiness,
      payer,
      passenger: passenger ?? undefined,
    },
    /** Give it any refusal of `body`, so that what was true a moment ago is looked up again. */
    onRefusal({ code }) {
      if (promoCheck.promo && ['PROMO_INVALID', 'FARE_CHANGED'].includes(code)) promoCheck.recheck();
      if (['COMPANY_NOT_LISTED', 'WALLET_NOT_LINKED'].includes(code)) refreshBalances();
    },
  };
}
