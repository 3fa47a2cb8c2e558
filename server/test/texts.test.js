import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEMPLATES, timeInText, writeText } from '../texts/templates.js';

test('the wording that operators have registered stays as it is', () => {
  assert.deepEqual(TEMPLATES, {
    sign_in_code: '{code} is your City Cab sign-in code. It works for 5 minutes. Do not share it.',
    ride_promised: 'City Cab: {driver} has promised your ride of {time}, in {car}, {plate}.',
    driver_on_way: 'City Cab: {driver} is on the way for your ride of {time}, in {car}, {plate}.',
    ride_not_taken:
      'City Cab: no driver has taken your ride of {time} yet. We are still looking. Keep another plan ready.',
    ride_failed:
      'City Cab: sorry, we found no driver for your ride of {time}. No cab is coming, and you are not charged.',
    ride_closed: 'City Cab: sorry, we had to cancel your ride of {time}. No cab is coming, and you are not charged.',
    passenger_cab: 'City Cab: a cab is booked for you. {driver} is coming in {car}, {plate}.',
    passenger_cab_link: 'City Cab: a cab is booked for you. {driver} is coming in {car}, {plate}. Follow it: {link}',
    sos_alert:
      'City Cab SOS from {rider}, {phone}, at {time}. Cab: {plate}. Position: {position}. Acknowledge it in dispatch.',
  });
});

test('a text carries the values that fill it, each on one line and short enough to be let through', () => {
  const link = 'https://cabs.example.com/follow/0123456789abcdefghijkl';
  const values = { driver: 'Anil\n{link} $&', car: 'M'.repeat(40), plate: 'MH 01 AB 1234', link, unused: 'x' };
  assert.deepEqual(writeText({ template: 'passenger_cab_link', to: '+919876543210', values }), {
    to: '+919876543210',
    template: 'passenger_cab_link',
    values: { driver: 'Anil {link} $&', car: 'M'.repeat(30), plate: 'MH 01 AB 1234', link },
    text: `City Cab: a cab is booked for you. Anil {link} $& is coming in ${'M'.repeat(30)}, MH 01 AB 1234. Follow it: ${link}`,
  });
});

test('a time is India’s, in characters that fit a plain SMS', () => {
  const { values } = writeText({ template: 'ride_failed', values: { time: timeInText('2027-01-06T23:30:00Z') } });
  assert.equal(values.time, '7 Jan, 5:00 am');
});
