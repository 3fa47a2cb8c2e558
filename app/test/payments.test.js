/** @jest-environment ./test/support/serverEnvironment.js */
import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Linking } from 'react-native';
import { serverUrl } from '../src/lib/serverUrl';
import { openFromMenu } from './support/account';
import { rides, server } from './support/backend';
import { openApp, restartApp, tap } from './support/openApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

async function completedRide() {
  const rider = await server.signIn({ name: 'Asha' });
  return rides.rideAt(server, 'completed', { rider });
}

test('a phone with no UPI app says so, and a relaunch comes back to the payment', async () => {
  const { rider, booking } = await completedRide();
  server.gateways.payment.asksRider = true;
  const scanned = { bookingId: booking.id, method: 'bharat_qr', qr: 'upi://pay?pa=testcab@example' };
  const { openUrl } = await rider.post('/payments', scanned);
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  await openApp({ rider });
  await tap(/payment/i);
  await tap('Open UPI app');
  await screen.findByText('No app on this phone can open it.');
  expect(openURL).toHaveBeenCalledWith(serverUrl(openUrl));

  await restartApp();
  await screen.findByRole('button', { name: 'Open UPI app' });
  server.gateways.payment.approvals.get(openUrl).decide(true);
  await screen.findByText(/paid by Bharat QR/);
});

test('a paid trip’s bill goes to the system’s print dialog, and closing that is no error', async () => {
  const { rider, booking } = await completedRide();
  await rider.post('/payments', { bookingId: booking.id, method: 'cash' });
  printAsync.mockRejectedValue(Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));
  await openApp({ rider });
  await openFromMenu('Trips');
  await tap(/Bandra West/);
  await tap('Print or save the bill');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining(booking.id) }));
  await screen.findByRole('button', { name: 'Print or save the bill', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
});
