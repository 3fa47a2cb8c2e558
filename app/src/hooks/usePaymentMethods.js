import { useConfig } from './useConfig';

const CASH_ONLY = ['cash'];

/** The ways to pay that this operator has set up. */
export const usePaymentMethods = () => useConfig().data?.paymentMethods ?? CASH_ONLY;
