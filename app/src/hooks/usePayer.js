import { useBusinessProfile } from '../store/resources/account';
import { usePaymentAccount } from '../store/resources/payments';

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
