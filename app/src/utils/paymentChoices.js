import { PAYMENT_METHODS } from '@citycab/core/kinds.js';

// A choice is {paymentMethod, walletId}, as the API takes it.
export const choiceOf = (paymentMethod, walletId = null) => ({ paymentMethod, walletId });

export const CASH = choiceOf('cash');

/** Offered as a way to pay of its own. The API takes it as pay-later, with the company as `payer`. */
export const BY_COMPANY = choiceOf('company');

/** A Payment's method, or "company". */
export const wayOf = ({ payer, method }) => (payer === 'company' ? BY_COMPANY.paymentMethod : method);

export const isSameChoice = (a, b) =>
  a.paymentMethod === b.paymentMethod && (a.paymentMethod !== 'wallet' || a.walletId === b.walletId);

/** One option for each method on offer and each linked wallet, with the paise `available` where that is known. */
export function paymentOptions({ methods, wallets = [], payLater, hasCompany }) {
  function optionsFor(method) {
    if (method === 'wallet') {
      return wallets.map(({ id, provider, balance }) => ({
        choice: choiceOf(method, id),
        provider,
        available: balance,
      }));
    }
    // Null is the gateway saying that there is no such account; undefined is not having heard from it.
    if (method === 'pay_later' && payLater !== undefined) {
      return payLater?.active ? [{ choice: choiceOf(method), available: payLaterLeft(payLater) }] : [];
    }
    return [{ choice: choiceOf(method) }];
  }
  const own = PAYMENT_METHODS.filter((method) => methods.includes(method)).flatMap(optionsFor);
  return hasCompany ? [{ choice: BY_COMPANY }, ...own] : own;
}

/** Null where the gateway does not give both figures. */
export const payLaterLeft = ({ limit, used }) => (limit === null || used === null ? null : Math.max(0, limit - used));

/** The option for a choice. A wallet choice that names no wallet means the first one. */
export const optionFor = (options, wanted) =>
  options.find(({ choice }) =>
    wanted.walletId ? isSameChoice(choice, wanted) : choice.paymentMethod === wanted.paymentMethod,
  );
