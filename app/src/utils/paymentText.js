import { i18n } from '../i18n';
import { formatMoney } from './format';
import { wayOf } from './paymentChoices';

/** What there is to spend by a method or, where that is unknown or has no meaning, how the method works. */
export const availableText = (method, available) =>
  available == null
    ? i18n.t(`payment.about.${method}`)
    : i18n.t(`payment.available.${method}`, { amount: formatMoney(available) });

export const wayName = (way, provider) =>
  provider && way === 'wallet' ? provider : i18n.t(way === 'company' ? 'payment.company' : `paymentMethod.${way}`);

export const optionText = ({ choice: { paymentMethod }, provider, available }) => ({
  title: wayName(paymentMethod, provider),
  subtitle: availableText(paymentMethod, available),
});

/** How a paid trip was paid. `payment` is unknown for a trip read from the phone, and absent for a free one. */
export function paidText({ amountDue }, payment) {
  if (amountDue === 0) return i18n.t('payment.nothingToPay');
  const amount = formatMoney(amountDue);
  if (!payment) return i18n.t('payment.paidPlain', { amount });
  return i18n.t(`payment.paid.${wayOf(payment)}`, { amount, provider: payment.walletProvider });
}
