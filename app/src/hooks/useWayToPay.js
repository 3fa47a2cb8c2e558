import { useWallets } from '../store/resources/payments';
import { wayOf } from '../utils/paymentChoices';
import { wayName } from '../utils/paymentText';

/** The name of what pays for a booking: its company's account, its wallet, or its method. */
export function useWayToPay({ payer, paymentMethod, walletId, takesQr, paymentStatus }) {
  const wallet = useWallets({ enabled: Boolean(walletId) }).data?.find(({ id }) => id === walletId);
  const lacksCode = paymentMethod === 'bharat_qr' && takesQr === false && paymentStatus !== 'paid';
  return wayName(wayOf({ payer, method: lacksCode ? 'cash' : paymentMethod }), wallet?.provider);
}
