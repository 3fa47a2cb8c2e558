/** @jest-environment ./test/support/serverEnvironment.js */
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { rides, server } from './support/backend';
import { openApp, tap } from './support/openApp';

const requests = jest.spyOn(axios, 'request');
const tagsAsked = () => requests.mock.calls.filter(([{ url }]) => url === '/tags').map(([{ data }]) => data);

async function openTagRide() {
  requests.mockClear();
  await openApp({ rider: await server.signIn({ name: 'Asha Rao' }) });
  await tap('Menu');
  await tap('Tag ride');
}

/** Opens the scanner, and gives a way to report a code as the camera would. */
async function openScanner() {
  await tap('Scan the sticker');
  const { onBarcodeScanned } = (await waitFor(() => screen.UNSAFE_getByType('CameraView'))).props;
  return (data, times = 1) => Array.from({ length: times }, () => onBarcodeScanned({ type: 'qr', data }));
}

const scannerHasClosed = () => waitFor(() => expect(screen.queryByText(/^Point the camera/)).toBeNull());

test('one code reported 30 times is one request, and scanning works again after a refusal', async () => {
  const { driver } = await rides.walkUpTrip(server);
  await openTagRide();

  (await openScanner())('citycab:another-cab', 30);
  await screen.findByText('That cab is not on a trip that can be tagged.');
  expect(tagsAsked()).toEqual([{ qr: 'citycab:another-cab' }]);

  (await openScanner())(driver.tagQr, 30);
  await screen.findByText('Ride tagged');
  expect(tagsAsked()).toEqual([{ qr: 'citycab:another-cab' }, { qr: driver.tagQr }]);
});

test('a code reported after the scanner was closed is never used', async () => {
  await openTagRide();
  const report = await openScanner();
  await tap('Close');
  await scannerHasClosed();
  report('too late');

  await openScanner();
  await tap('Close');
  await scannerHasClosed();
  expect(tagsAsked()).toEqual([]);
});

test('a camera that is turned off leads to Settings, and scans once allowed', async () => {
  const { driver } = await rides.walkUpTrip(server);
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await openTagRide();

  await tap('Scan the sticker');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await tap('Try again');
  (await waitFor(() => screen.UNSAFE_getByType('CameraView'))).props.onBarcodeScanned({ data: driver.tagQr });
  await screen.findByText('Ride tagged');
});
