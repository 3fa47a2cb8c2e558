import { PAY_LATER } from '../../core/kinds.js';
import { remember } from './loopback.js';

/** Every phone's opening play money, in paise. The empty wallet is the one that declines. */
export const PLAY_WALLETS = { 'Play Wallet': 50_000_00, 'Pocket Wallet': 1_000_00, 'Empty Wallet': 0 };

const PAY_LATER_LIMIT = 10_000_00;

/** The stand-in gateway's books: for each phone, what is left in each wallet and of its pay-later limit. */
export function playAccounts({ keep, wallets, payLaterNeedsLink }) {
  const accounts = new Map();
  const opening = () => ({
    left: new Map([...Object.entries(wallets), [PAY_LATER, PAY_LATER_LIMIT]]),
    // The server's wallets outlive these books, so one that they have never heard of counts as linked.
    unlinked: new Set(payLaterNeedsLink ? [PAY_LATER] : []),
  });
  const accountOf = (phone) => accounts.get(phone) ?? remember(accounts, phone, opening(), keep);
  const balanceOf = (phone, provider) => accountOf(phone).left.get(provider);
  const credit = (phone, provider, amount) => accountOf(phone).left.set(provider, balanceOf(phone, provider) + amount);

  return {
    balanceOf,
    credit,
    offers: (provider) => provider === PAY_LATER || Object.hasOwn(wallets, provider),
    setLinked: (phone, provider, linked) => accountOf(phone).unlinked[linked ? 'delete' : 'add'](provider),

    debit(phone, provider, amount) {
      const isCovered = !accountOf(phone).unlinked.has(provider) && amount <= balanceOf(phone, provider);
      if (isCovered) credit(phone, provider, -amount);
      return isCovered;
    },

    statement: (phone) => ({
      wallets: Object.keys(wallets).map((provider) => ({ provider, balance: balanceOf(phone, provider) })),
      payLater: {
        active: !accountOf(phone).unlinked.has(PAY_LATER),
        limit: PAY_LATER_LIMIT,
        used: PAY_LATER_LIMIT - balanceOf(phone, PAY_LATER),
      },
    }),
  };
}
