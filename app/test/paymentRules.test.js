import { choiceOf, optionFor, paymentOptions } from '../src/utils/paymentChoices';
import { settlementOf } from '../src/utils/settlementOf';

const METHODS = ['cash', 'wallet', 'pay_later', 'bharat_qr'];
const WALLETS = [
  { id: 'a', provider: 'First', balance: 500 },
  { id: 'b', provider: 'Second', balance: null },
];

describe('ways to pay', () => {
  const payLaterOption = (payLater) => optionFor(paymentOptions({ methods: METHODS, payLater }), choiceOf('pay_later'));

  test('wallets linked earlier are not offered once the operator has no gateway', () => {
    expect(paymentOptions({ methods: ['cash'], wallets: WALLETS })).toEqual([{ choice: choiceOf('cash') }]);
  });

  test('pay later is withheld only when the gateway says that there is no active account', () => {
    expect(payLaterOption(null)).toBeUndefined();
    expect(payLaterOption({ active: false, limit: 100, used: 0 })).toBeUndefined();
    expect(payLaterOption(undefined)).toEqual({ choice: choiceOf('pay_later') });
    expect(payLaterOption({ active: true, limit: 100, used: 30 }).available).toBe(70);
    expect(payLaterOption({ active: true, limit: null, used: 30 }).available).toBeNull();
  });

  test('an unlinked wallet is never swapped for another', () => {
    const options = paymentOptions({ methods: METHODS, wallets: WALLETS });
    expect(optionFor(options, choiceOf('wallet', 'gone'))).toBeUndefined();
    expect(optionFor(options, choiceOf('wallet', 'b')).provider).toBe('Second');
  });
});

describe('where a trip’s payment stands', () => {
  const failed = { id: '1', method: 'wallet', status: 'failed' };
  const cash = { id: '2', method: 'cash', status: 'success' };

  test('the server’s answer counts before the booking has been fetched again', () => {
    expect(settlementOf({ paymentStatus: 'unpaid', payments: [failed] }, cash)).toEqual({
      status: 'paid',
      payment: cash,
    });
  });

  test('cash that the operator later marks as not received is owed again', () => {
    const undone = { ...cash, status: 'failed' };
    expect(settlementOf({ paymentStatus: 'unpaid', payments: [undone] }, cash)).toEqual({
      status: 'unpaid',
      payment: undone,
    });
  });

  test('an earlier failure is not shown as how a trip was paid', () => {
    expect(settlementOf({ paymentStatus: 'paid', payments: [failed] })).toEqual({ status: 'paid', payment: undefined });
  });
});
