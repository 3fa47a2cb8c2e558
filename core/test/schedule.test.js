import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holdsFor } from '../../test-support/holdsFor.js';
import { canSchedule, claimsOpenAt, scheduleWindow } from '../schedule.js';

process.env.TZ = 'America/Los_Angeles';

const inIndia = (time) => Date.parse(`${time}:00+05:30`);

// Los Angeles puts its clocks forward during this week.
const NOW = inIndia('2027-03-10T10:00');

for (const [time, allowed] of [
  ['2027-03-10T10:29', false],
  ['2027-03-10T10:30', true],
  ['2027-03-17T10:00', true],
  ['2027-03-17T10:01', false],
  ['2027-03-18T10:00', false],
  ['2027-03-10T09:00', false],
]) {
  test(`at 10:00 in India on the 10th, a phone set to Los Angeles ${allowed ? 'allows' : 'refuses'} ${time}`, () => {
    assert.equal(canSchedule(inIndia(time), NOW), allowed);
  });
}

test('the window is 30 minutes to 7 days from any instant, both ends allowed', () => {
  holdsFor(fc.integer({ min: NOW, max: NOW + 400 * 86_400_000 }), (now) => {
    const [earliest, latest] = [now + 1_800_000, now + 604_800_000];
    assert.deepEqual(scheduleWindow(now), { earliest, latest });
    assert.deepEqual(
      [earliest - 1, earliest, latest, latest + 1].map((time) => canSchedule(time, now)),
      [false, true, true, false],
    );
  });
});

test('a time that could not be read is refused', () => {
  assert.equal(canSchedule(NaN, NOW), false);
});

test('claims open 30 minutes before the pickup', () => {
  assert.equal(claimsOpenAt(NOW), inIndia('2027-03-10T09:30'));
});
