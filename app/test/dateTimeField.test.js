import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { DateTimeField } from '../src/components/schedule/DateTimeField';
import { pickupWindow } from '../src/utils/pickerWindow';

const MUMBAI = { timezone: 'Asia/Kolkata', utcOffset: '+05:30' };
const inIndia = (day, time) => Date.parse(`2031-03-${day}T${time}+05:30`);
const RANGE = pickupWindow(inIndia('05', '10:00:00'));

function Field({ onChange = () => {} }) {
  const [value, setValue] = useState(inIndia('05', '12:00:00'));
  function change(instant) {
    setValue(instant);
    onChange(instant);
  }
  return <DateTimeField label="Pickup" value={value} range={RANGE} city={MUMBAI} onChange={change} />;
}

/** Taps a field, and gives the options that the phone's picker was opened with. */
function openPicker(part) {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^Pickup: ${part}`) }));
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test('the phone’s picker is held to the window, in the city’s zone', () => {
  render(<Field />);
  expect(openPicker('Date')).toMatchObject({
    mode: 'date',
    timeZoneName: 'Asia/Kolkata',
    minimumDate: new Date(inIndia('05', '10:30:00')),
    maximumDate: new Date(inIndia('12', '10:00:00')),
  });
});

// Android's time picker ignores its limits, so any of these can come back.
test.each([
  ['10:29', inIndia('05', '10:29:00'), inIndia('05', '10:30:00'), /^The earliest is Wed, 5 Mar.* 10:30 am/],
  ['10:30', inIndia('05', '10:30:00'), inIndia('05', '10:30:00'), null],
  ['10:00, 7 days on', inIndia('12', '10:00:40'), inIndia('12', '10:00:00'), null],
  ['10:01, 7 days on', inIndia('12', '10:01:00'), inIndia('12', '10:00:00'), /^The latest is Wed, 12 Mar.* 10:00 am/],
  ['8 days on', inIndia('13', '10:00:00'), inIndia('12', '10:00:00'), /^The latest is Wed, 12 Mar.* 10:00 am/],
])('at 10:00, the picker answers %s', (name, answer, kept, refusal) => {
  const onChange = jest.fn();
  render(<Field onChange={onChange} />);
  const picker = openPicker('Time');
  act(() => picker.onValueChange({}, new Date(answer)));

  expect(onChange.mock.calls).toEqual([[kept]]);
  expect(screen.queryByRole('alert')?.props.children ?? null).toEqual(refusal && expect.stringMatching(refusal));
});

test('a picker left open is not reopened by a render, and closing it changes nothing', () => {
  const onChange = jest.fn();
  render(<Field onChange={onChange} />);
  const picker = openPicker('Time');
  screen.rerender(<Field onChange={onChange} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);

  if (Platform.OS === 'android') act(() => picker.onDismiss());
  else fireEvent.press(screen.getByRole('button', { name: /^Pickup: Time/ }));
  expect(screen.getByRole('button', { name: 'Pickup: Time, 12:00 pm', expanded: false })).toBeTruthy();
  expect(onChange).not.toHaveBeenCalled();
});

test('between whole minutes, the window rounds inwards', () => {
  expect(pickupWindow(inIndia('05', '10:00:20'))).toEqual({
    earliest: inIndia('05', '10:31:00'),
    latest: inIndia('12', '10:00:00'),
  });
});
