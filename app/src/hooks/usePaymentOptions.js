import { useBusinessProfile } from '../store/resources/account';
import { usePaymentAccount, usePaymentMethods, useWallets } from '../store/resources/payments';
import { useConfig } from '../store/resources/service';
import { paymentOptions, wayOf } from '../utils/paymentChoices';
import { wayName } from '../utils/paymentText';

/**
 * Who pays for a trip: the rider's company if it is a business trip and the gateway lists that company for them.
 * `payer` is undefined until that is known.
 */
export function usePayer(isBusiness) {
  const business = useBusinessProfile();
  const account = usePaymentAccount();
  if (!isBusiness) return { payer: 'rider' };
  const company = business.data?.company;
  if (business.isLoading || account.isLoading) return { payer: undefined, company };
  return { payer: account.data?.companies.includes(business.data?.gstin) ? 'company' : 'rider', company };
}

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

/** The name of what pays for a booking: its company's account, its wallet, or its method. */
export function useWayToPay({ payer, paymentMethod, walletId, takesQr, paymentStatus }) {
  const wallet = useWallets({ enabled: Boolean(walletId) }).data?.find(({ id }) => id === walletId);
  const lacksCode = paymentMethod === 'bharat_qr' && takesQr === false && paymentStatus !== 'paid';
  return wayName(wayOf({ payer, method: lacksCode ? 'cash' : paymentMethod }), wallet?.provider);
}
