/** @jest-environment ./test/support/serverEnvironment.js */
import { screen, waitFor } from '@testing-library/react-native';
import { api } from '../src/services/api';
import { learnServerTime } from '../src/services/serverClock';
import { askForCode, openFromMenu, signInOnScreen, whileOffline } from './support/account';
import { rides, samples, server } from './support/backend';
import { device } from './support/device';
import { fill, openApp, restartApp, savedOnPhone, tap } from './support/openApp';

const { sms } = server.gateways;

test.each([
  ['98765 43210', '+919876543210'],
  ['098765 43210', '+919876543210'],
  ['919876543210', '+919876543210'],
  ['+91 09876543210', '+919876543210'],
  ['९८७६५४३२१०', '+919876543210'],
  ['9198765432', '+919198765432'],
])('the code for %s is texted to %s', async (typed, phone) => {
  const sentBefore = sms.messages.length;
  await openApp();
  await askForCode(typed);
  expect(sms.messages.slice(sentBefore)).toMatchObject([{ to: phone }]);
});

test.each(['', '987654321', '1234567890', '011 2345 6789'])('"%s" is refused beside the field', async (typed) => {
  const sentBefore = sms.messages.length;
  await openApp();
  await fill('Mobile number', typed);
  await tap('Continue');
  await screen.findByText('Enter a 10-digit Indian mobile number.');
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(typed);
  expect(sms.messages).toHaveLength(sentBefore);
});

test('production shows no code, a wrong one empties the boxes, and the right one may be pasted in any digits', async () => {
  const phone = samples.newPhone();
  await openApp();
  await askForCode(phone);
  const code = sms.codeFor(phone);
  expect(screen.queryByText(new RegExp(code))).toBeNull();

  await fill('6-digit code', code === '000000' ? '111111' : '000000');
  await screen.findByText(/That code is wrong/);
  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));

  const inDevanagari = [...code].map((digit) => '०१२३४५६७८९'[digit]).join(' ');
  await fill('6-digit code', inDevanagari);
  await screen.findByText('Profile setup');
});

test('a new code can be asked for after 30 seconds', async () => {
  const phone = samples.newPhone();
  await openApp();
  await askForCode(phone);
  expect(screen.getByText(/You can ask for a new code in/)).toBeOnTheScreen();

  const now = Date.now();
  learnServerTime(new Date(now + 31_000).toISOString(), now, now);
  await tap('Send a new code');
  await screen.findByText(/You can ask for a new code in/);
  expect(sms.messages.filter(({ to }) => to === phone)).toHaveLength(2);
  await fill('6-digit code', sms.codeFor(phone));
  await screen.findByText('Profile setup');
});

test('a resend that fails says so, in place of the earlier error, and the first code still works', async () => {
  const phone = samples.newPhone();
  await openApp();
  await askForCode(phone);
  const code = sms.codeFor(phone);
  await fill('6-digit code', code === '000000' ? '111111' : '000000');
  await screen.findByText(/That code is wrong/);

  const now = Date.now();
  learnServerTime(new Date(now + 31_000).toISOString(), now, now);
  sms.fault = 'down';
  await tap('Send a new code');
  await screen.findByText(/We could not send the code/).finally(() => (sms.fault = undefined));
  await fill('6-digit code', code);
  await screen.findByText('Profile setup');
});

test('too many codes says how long to wait, and the last one can still be typed', async () => {
  const phone = samples.newPhone();
  for (let count = 0; count < 5; count++) await server.visitor.post('/auth/otp', { phone });
  await openApp();
  await fill('Mobile number', phone);
  await tap('Continue');
  await screen.findByText('Too many tries. Try again in 10 min.');
  await tap('I have a code');
  await fill('6-digit code', sms.codeFor(phone));
  await screen.findByText('Profile setup');
});

test('a sign-out made offline is sent when the network is back, even after a restart', async () => {
  const rider = await server.signIn({ name: 'Asha' });
  await openApp({ rider });
  await openFromMenu('Profile');
  await whileOffline(async () => {
    await tap('Sign out');
    await tap('Yes, sign out');
    await screen.findByLabelText('Mobile number');
    await restartApp();
    await screen.findByLabelText('Mobile number');
  });
  await waitFor(() => expect(rider.get('/me')).rejects.toMatchObject({ status: 401 }));
  await waitFor(() => expect(device.keystore.size).toBe(0));
});

test('an SMS gateway that is down is reported, and the number stays for another try', async () => {
  const phone = samples.newPhone();
  await openApp();
  await fill('Mobile number', phone);
  sms.fault = 'down';
  try {
    await tap('Continue');
    await screen.findByText('We could not send the code. Please try again.');
  } finally {
    sms.fault = undefined;
  }
  await tap('Continue');
  await screen.findByText('Enter your code');
});

test('Profile setup needs a name, and comes back if the app is closed on it', async () => {
  await openApp();
  await signInOnScreen(samples.newPhone());
  await screen.findByText('Profile setup');
  await restartApp();
  await fill('Name', '   ');
  await fill('E-mail (optional)', 'asha@');
  await tap('Continue');
  await screen.findByText('Enter a name.');
  expect(screen.getByText('Enter an e-mail address like name@example.com.')).toBeOnTheScreen();
});

test('the language chosen on Sign-in words refusals too, and is kept', async () => {
  await openApp();
  await tap('हिन्दी', 'radio');
  await screen.findByLabelText('मोबाइल नंबर');
  await restartApp();
  await fill('मोबाइल नंबर', '123');
  await tap(/जारी|आगे/);
  expect(await screen.findByRole('alert')).toHaveTextContent(/मोबाइल नंबर/);
});

test('a 401 returns to Sign-in, which says why', async () => {
  const rider = await server.signIn({ name: 'Asha' });
  await server.signIn({ phone: rider.phone });
  await openApp({ rider });
  await screen.findByText(/signs in on another phone/);
  expect(device.keystore.size).toBe(0);
});

test('a session revoked while the app is in use returns to Sign-in', async () => {
  const rider = await server.signIn({ name: 'Asha' });
  await openApp({ rider });
  await openFromMenu('Profile');
  await fill('Name', 'Unsaved');
  await rider.post('/auth/sign-out');
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  await screen.findByLabelText('Mobile number');
});

test('after a sign-out, the next rider is shown nothing of the first', async () => {
  const first = await server.signIn({ name: 'Firstname', email: 'first@example.com' });
  await first.put('/me/contacts/1', { name: 'Firstcontact', phone: samples.newPhone() });
  await first.put('/me/business', { ...samples.BUSINESS, company: 'Firstcompany' });
  const driver = await server.dispatch.addDriver({ name: 'Firstdriver' });
  await rides.rideAt(server, 'on_trip', { rider: first, driver });
  const second = await server.signIn({ name: 'Second' });
  const traces = new RegExp(`First|first@|${first.phone.slice(3)}`);

  await openApp({ rider: first });
  await screen.findByText('Firstdriver');
  await tap('Back');
  await openFromMenu('Business profile');
  await screen.findByDisplayValue('Firstcompany');
  await tap('Back');
  await waitFor(async () => expect(await savedOnPhone()).toMatch(/Firstcontact/));
  await openFromMenu('Profile');
  await tap('Sign out');
  await screen.findByText(/Your ride will go on/);
  await tap('Yes, sign out');
  await waitFor(() => expect(first.get('/me')).rejects.toMatchObject({ status: 401 }));

  await signInOnScreen(second.phone);
  for (const item of ['Trips', 'Emergency contacts', 'Business profile', 'Profile']) {
    await openFromMenu(item);
    expect(screen.queryAllByText(traces, { includeHiddenElements: true })).toEqual([]);
    expect(screen.queryAllByDisplayValue(traces)).toEqual([]);
    await tap('Back');
  }
  expect(screen.queryByRole('button', { name: 'SOS' })).toBeNull();
  expect(await savedOnPhone()).not.toMatch(traces);
});
