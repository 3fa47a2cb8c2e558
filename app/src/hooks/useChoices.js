import { useChoicesStore } from '../store/choicesStore';
import { useSessionStore } from '../store/sessionStore';
import { choiceOf } from '../utils/paymentChoices';
import { usePromoCheck } from './usePromoCheck';

const usualPayment = ({ defaultPayment, defaultWalletId }) =>
  choiceOf(defaultPayment, defaultPayment === 'wallet' ? defaultWalletId : null);

/** The rider's payment mode, promo code and business switch, and in `body` the same as the server takes them. */
export function useChoices(cityId) {
  const { payment: chosen, promoText, isBusiness } = useChoicesStore();
  const user = useSessionStore((state) => state.user);
  const payment = chosen ?? usualPayment(user ?? { defaultPayment: 'cash' });
  const promoCheck = usePromoCheck(promoText, cityId);

  const body = {
    paymentMethod: payment.paymentMethod,
    walletId: payment.walletId ?? undefined,
    promoCode: promoCheck.promo?.code,
    isBusiness,
  };
  return { payment, promoText, isBusiness, promoCheck, promo: promoCheck.promo, body };
}
