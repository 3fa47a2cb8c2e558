import { formatCityDateTime, startOfCityDay } from '../src/utils/cityTime';

const MUMBAI = { utcOffset: '+05:30' };

test('dates are read on the city’s clocks without Intl, which is slow on Hermes', () => {
  const intl = jest.spyOn(Intl, 'DateTimeFormat');
  expect(formatCityDateTime('2020-12-31T18:45:00Z', MUMBAI)).toBe('Fri, 1 Jan 2021, 12:15 am');
  expect(startOfCityDay('2020-12-31T18:45:00Z', MUMBAI)).toBe(Date.parse('2020-12-31T18:30:00Z'));
  expect(startOfCityDay('2020-12-31T18:29:00Z', MUMBAI)).toBe(Date.parse('2020-12-30T18:30:00Z'));
  expect(intl).not.toHaveBeenCalled();
});
