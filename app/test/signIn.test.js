/** @jest-environment ./test/support/serverEnvironment.js */
import { screen } from '@testing-library/react-native';
import { samples, server } from './support/backend';
import { fill, openApp, tap } from './support/openApp';

test('a new rider signs in', async () => {
  const phone = samples.newPhone();
  await openApp();
  await fill('Mobile number', phone);
  await tap('Continue');
  await screen.findByText('Enter your code');
  await fill('6-digit code', server.gateways.sms.codeFor(phone));
  await screen.findByText('Profile setup');
});
