import { findBusinessProfile } from '../accounts/businessProfiles.js';
import { refuse } from '../Refusal.js';
import { accountOf } from './gateway.js';

/** A company pays on its own account, never from a wallet of the rider's. */
export const ON_COMPANY_ACCOUNT = { method: 'pay_later', payer: 'company' };

/**
 * A booking's choices with their `payer` settled: the company, if the gateway lists it for this rider.
 * It asks the gateway, so it comes before the write. The list is read again before a charge.
 */
export async function withPayer(services, rider, choices) {
  const byRider = { ...choices, payer: 'rider' };
  if (!choices.isBusiness || choices.payer === 'rider') return byRider;
  const business = await findBusinessProfile(services.db, { userId: rider.id });
  if (!business) return byRider;

  const { reachable, companies } = await accountOf(services, rider);
  const wasShownCompany = choices.payer === 'company';
  if (companies.includes(business.gstin) || (wasShownCompany && !reachable)) {
    return { ...choices, payer: 'company', paymentMethod: ON_COMPANY_ACCOUNT.method, walletId: null };
  }
  if (wasShownCompany) refuse('COMPANY_NOT_LISTED', { field: 'isBusiness' });
  return byRider;
}
