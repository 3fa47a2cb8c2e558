import { INDIA_TIME } from '../indiaTime.js';

// Indian networks drop any SMS whose wording is not registered, so a change here is an upgrade step for operators.
export const TEMPLATES = {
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
};

// The most that a registered template's variable may hold. Links are registered by their domain instead.
const MAX_VALUE_LENGTH = 30;

const onOneLine = (value) =>
  String(value)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const fitted = (name, value) => (name === 'link' ? value : [...onOneLine(value)].slice(0, MAX_VALUE_LENGTH).join(''));

/** What the SMS gateway is sent. */
export function writeText({ template, to, values: given }) {
  const values = {};
  const text = TEMPLATES[template].replace(/\{(\w+)\}/g, (_, name) => {
    if (given[name] == null) throw new Error(`The text ${template} needs a ${name}`);
    return (values[name] = fitted(name, given[name]));
  });
  return { to, text, template, values };
}

const inIndia = new Intl.DateTimeFormat('en-IN', {
  timeZone: INDIA_TIME.timezone,
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

/** An instant as a text gives it: "7 Jan, 5:00 am". */
export const timeInText = (instant) => inIndia.format(new Date(instant));
