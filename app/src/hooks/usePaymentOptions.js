import { usePaymentAccount, usePaymentMethods, useWallets } from '../store/resources/payments';
import { useConfig } from '../store/resources/service';
import { paymentOptions } from '../utils/paymentChoices';

/** How this rider can pay for a `trip`, if one is known. Until `isComplete`, an option that is missing may yet turn up. */
export function usePaymentOptions(trip) {
  const methods = usePaymentMethods().filter((method) => method !== 'bharat_qr' || trip?.takesQr !== false);
  const config = useConfig();
  const wallets = useWallets();
  const payLater = usePaymentAccount().data?.payLater;

  return {
    options: paymentOptions({ methods, wallets: wallets.data, payLater, hasCompany: trip?.payer === 'company' }),
    canLinkWallet: methods.includes('wallet'),
    isComplete: config.data !== undefined && wallets.isSuccess && !wallets.isFetching,
  };
}
