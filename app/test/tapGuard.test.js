import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from '../src/components/common/Button';
import { MOMENT_MS } from '../src/components/common/tapLimits';

const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const button = () => screen.getByRole('button');
const at = (pageY) => ({ nativeEvent: { pageX: 100, pageY } });
const touch = (y) => fireEvent(button(), 'pressIn', at(y));
const lift = (y) => fireEvent.press(button(), at(y));

function tapAt(y) {
  touch(y);
  lift(y);
}

let onPress;
beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  onPress = jest.fn();
  jest.advanceTimersByTime(MOMENT_MS);
});
afterAll(() => jest.useRealTimers());

test('the second half of a double tap misses a new control at that spot, but a tap elsewhere or later does not', () => {
  render(
    <View>
      <Button key="card" title="An offer" />
    </View>,
  );
  tapAt(700);
  screen.rerender(
    <View>
      <Button key="confirm" title="Confirm" onPress={onPress} />
    </View>,
  );
  pass(150);
  tapAt(710);
  expect(onPress).not.toHaveBeenCalled();
  tapAt(640);
  expect(onPress).toHaveBeenCalledTimes(1);
  pass(MOMENT_MS);
  tapAt(640);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a control that repeats takes every tap', () => {
  render(<Button repeats title="More" onPress={onPress} />);
  [700, 700, 700].forEach(tapAt);
  expect(onPress).toHaveBeenCalledTimes(3);
});

test.each([
  ['title', { title: 'Cancel' }, { title: 'Pay' }],
  ['meaning', { title: 'Switch', meaning: 'a' }, { title: 'Switch', meaning: 'b' }],
])('a press is dropped when the %s changes before the finger lifts, however late', (_, before, after) => {
  render(<Button {...before} onPress={onPress} />);
  pass(MOMENT_MS);
  touch(700);
  pass(50);
  screen.rerender(<Button {...after} onPress={onPress} />);
  pass(2 * MOMENT_MS);
  lift(700);
  expect(onPress).not.toHaveBeenCalled();
  tapAt(700);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a control with a meaning waits a moment after it appears, and after each change', () => {
  render(<Button title="Confirm" meaning="₹250" />);
  expect(button()).toBeDisabled();
  pass(MOMENT_MS);
  expect(button()).toBeEnabled();
  for (const meaning of ['₹290', '₹250']) screen.rerender(<Button title="Confirm" meaning={meaning} />);
  expect(button()).toBeDisabled();
  pass(MOMENT_MS);
  expect(button()).toBeEnabled();
});

test('a button disabled for a reason shows it, and tells a screen reader', () => {
  render(<Button title="Confirm" disabledReason="Checking the code" />);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByText('Checking the code', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(button()).toHaveProp('accessibilityHint', 'Checking the code');
});
