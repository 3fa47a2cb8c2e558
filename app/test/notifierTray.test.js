/** @jest-environment ./test/support/serverEnvironment.js */
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../src/store/sessionStore';
import { openFromMenu } from './support/account';
import { rides, server } from './support/backend';
import { openApp, savedOnPhone, tap } from './support/openApp';
import { claimWhenOpen, openOnRide, scheduleSoon } from './support/tracking';

jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {};
  const mock = require('@notifee/react-native/jest-mock');
  mock.default.getInitialNotification.mockResolvedValue(null);
  return mock;
});

const shown = () => notifee.displayNotification.mock.calls.map(([notification]) => notification);
const pressNewest = (listen) =>
  listen.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification: shown().at(-1) } });

beforeEach(() => {
  notifee.displayNotification.mockClear();
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
});

test('driver assigned, arriving and completed are each raised once, and a tap opens the ride', async () => {
  const rider = await server.signIn({ name: 'Asha' });
  const scheduled = await scheduleSoon(rider);
  await openApp({ rider });
  await waitFor(async () => expect(await savedOnPhone()).toContain(scheduled.id));

  const booking = await claimWhenOpen(scheduled);
  await waitFor(() => expect(shown()).toHaveLength(1));
  await pressNewest(notifee.onForegroundEvent);
  await screen.findByText('Your driver is on the way');

  await tap('Back');
  await openFromMenu('Profile');
  await rides.driveTo(server, booking, 'completed');
  await waitFor(() => expect(shown()).toHaveLength(3));
  expect(shown().map(({ title }) => title)).toEqual(['Driver assigned', 'Driver arriving', 'Trip completed']);
  expect(shown()[1].body).toContain(booking.driver.name);

  await pressNewest(notifee.onBackgroundEvent);
  await screen.findByRole('button', { name: /^Pay .* in cash/ });
});

test('a tap that launches the app opens that ride once there is a screen', async () => {
  const rider = await server.signIn({ name: 'Asha' });
  const { booking } = await rides.rideAt(server, 'completed', { rider });
  const notification = { data: { bookingId: booking.id } };
  await notifee.onBackgroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });
  await openApp({ rider });
  await screen.findByRole('button', { name: /^Pay .* in cash/ });
});

test('with notifications refused, the app shows a banner', async () => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
  const { booking } = await openOnRide('on_trip');
  await tap('Back');
  await rides.report(server, booking, 'completed');
  await screen.findByText('Trip completed');
  expect(shown()).toEqual([]);
});

test('signing out clears the tray', async () => {
  const { rider } = await openOnRide('arriving');
  notifee.cancelAllNotifications.mockClear();
  await signOut();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  await waitFor(() => expect(rider.get('/me')).rejects.toMatchObject({ status: 401 }));
});
