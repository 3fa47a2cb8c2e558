/** @jest-environment ./test/support/serverEnvironment.js */
import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { useConnectionStore } from '../src/store/connectionStore';
import { openFromMenu } from './support/account';
import { rides, server } from './support/backend';
import { openApp, savedOnPhone, tap } from './support/openApp';
import { claimWhenOpen, openOnRide, scheduleSoon } from './support/tracking';

test('the app starts without notifee’s native module', async () => {
  expect(NativeModules.NotifeeApiModule).toBeUndefined();
  await openApp({ rider: await server.signIn({ name: 'Asha' }) });
  await screen.findByRole('button', { name: 'Menu' });
});

test('a scheduled ride claimed while the rider is elsewhere raises a banner that opens it', async () => {
  const rider = await server.signIn({ name: 'Asha' });
  const booking = await scheduleSoon(rider);
  await openApp({ rider });
  await openFromMenu('Emergency contacts');
  await waitFor(async () => expect(await savedOnPhone()).toContain(booking.id));

  const { driver } = await claimWhenOpen(booking);
  await tap(new RegExp(` · ${driver.name}$`));
  await screen.findByText('Your driver is on the way');
});

test('no banner covers the ride that it is about', async () => {
  const { booking } = await openOnRide('driver_assigned');
  await waitFor(() => expect(useConnectionStore.getState().socketConnected).toBe(true));
  await rides.report(server, booking, 'arriving');
  await screen.findByText('Your driver is arriving');
  expect(screen.queryByText('Driver arriving')).toBeNull();
});
