import { refusalText } from '../src/i18n/refusalText';
import { learnServerTime, serverNow } from '../src/services/serverClock';
import { mergeOrders } from '../src/utils/mergeOrders';
import { arrangeOffers } from '../src/utils/arrangeOffers';
import { formatCityDateTime, formatCityTime } from '../src/utils/cityTime';
import { describePrice } from '../src/utils/describePrice';
import { formatDistance, formatDuration } from '../src/utils/format';

test('a slow answer does not spoil the clock that a quick one set', () => {
  const offset = () => Math.round((serverNow() - Date.now()) / 100) * 100;
  learnServerTime(new Date(600_010).toISOString(), 0, 20);
  expect(offset()).toBe(600_000);
  learnServerTime(new Date(601_050).toISOString(), 1000, 9000);
  expect(offset()).toBe(600_000);
});

test('merged orders agree with each list, and with the later one where two conflict', () => {
  const merged = (...lists) => mergeOrders(lists.map((list) => [...list])).join('');
  expect(merged('abc', 'xby')).toBe('xabyc');
  expect(merged('abc', 'cba')).toBe('cba');
  expect(merged('abc', 'xyz', 'xyz')).toBe(merged('abc', 'xyz', 'abc'));
});

test('a refusal that this app does not know is shown in the server’s words', () => {
  expect(refusalText({ code: 'FROM_A_NEWER_SERVER', message: 'Not today.' })).toBe('Not today.');
});

test('times are the city’s, and name the year when it is another', () => {
  expect(formatCityTime('2020-03-01T04:30:00Z', { utcOffset: '+05:30' })).toBe('10:00 am');
  expect(formatCityDateTime('2020-02-29T18:30:00Z', null)).toBe('Sun, 1 Mar 2020, 12:00 am');
});

test('distances and durations round without a "1000 m" or a "60 min"', () => {
  expect([444, 999, 8540].map(formatDistance)).toEqual(['440 m', '1 km', '8.5 km']);
  expect([5, 3590, 15_600].map(formatDuration)).toEqual(['1 min', '1 h', '4 h 20 min']);
});

test('a fare range is discounted at both ends', () => {
  expect(describePrice({ low: 20_005, high: 30_000 }, { discountPct: 10, maxDiscount: 2500 })).toEqual({
    fare: '₹200.05 – ₹300',
    discount: '₹20 – ₹25',
    payable: '₹180.05 – ₹275',
  });
});

test('a mark goes only to an offer that can be taken and that beats another', () => {
  const offer = (id, fields) => ({
    id,
    driverId: id,
    carClass: 'sedan',
    carModel: id,
    fare: 100,
    etaMin: 5,
    driverRating: 4,
    ...fields,
  });
  const offers = [offer('a'), offer('b', { etaMin: 3 }), offer('c', { fare: 50, gone: 'expired' })];
  const { marks, tallies } = arrangeOffers({ offers, ranked: offers }, { carClass: 'all', carClasses: ['sedan'] });
  expect(marks).toEqual({ b: { fastest: true } });
  expect(tallies.sedan).toEqual({ count: 2, lowestFare: 100 });
});
