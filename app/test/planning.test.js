/** @jest-environment ./test/support/serverEnvironment.js */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { samples, server } from './support/backend';
import { device } from './support/device';
import { fill, openApp, restartApp, tap } from './support/openApp';

async function openHome() {
  const rider = await server.signIn({ name: 'Asha' });
  await openApp({ rider });
  return rider;
}

async function choosePlace(field, text) {
  await fill(field, text);
  fireEvent.press((await screen.findAllByRole('button', { name: new RegExp(`^${text}`) }))[0]);
}

async function bookingOf(rider) {
  await waitFor(async () => expect(await rider.get('/bookings')).toHaveLength(1));
  return (await rider.get('/bookings'))[0];
}

test('a search starts from the phone’s location, for the classes left ticked', async () => {
  const rider = await openHome();
  await screen.findByRole('button', { name: /^Pickup: .*Airport/ });
  await tap('Where to?');
  await choosePlace('Drop', 'Colaba');
  await tap(/^Sedan,/, 'checkbox');
  await tap('See offers');

  const { lat, lng } = samples.PLACES.mumbaiAirport;
  expect(await bookingOf(rider)).toMatchObject({
    pickup: { lat, lng },
    drop: { label: 'Colaba' },
    carClasses: ['hatchback', 'suv'],
  });
});

test('while the location call hangs, the rider can still type both places', async () => {
  device.location = 'hangs';
  const rider = await openHome();
  await screen.findByText('Finding your location…');
  await tap('Book now');
  await choosePlace('Drop', 'Saket');
  await screen.findByText('Choose your pickup');
  await choosePlace('Pickup', 'Connaught Place');
  await tap('See offers');
  expect(await bookingOf(rider)).toMatchObject({ cityId: 'delhi', pickup: { label: 'Connaught Place' } });
});

test('the position saved on the phone is never taken as the pickup', async () => {
  await openHome();
  await screen.findByRole('button', { name: /^Pickup: .*Airport/ });
  device.location = 'denied';
  await restartApp();
  await screen.findByText('Location is off');
  expect(screen.getByText('Enter your pickup')).toBeTruthy();
});

test('the pin takes the place that the phone’s map settles on, and cannot be set while it moves', async () => {
  const rider = await openHome();
  await screen.findByRole('button', { name: /^Pickup: .*Airport/ });
  await tap('Where to?');
  await tap('Pick on map');
  await screen.findByRole('button', { name: 'Set drop here', disabled: false });
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });

  const map = await screen.findByTestId('map');
  fireEvent(map, 'regionChangeStart');
  await screen.findByRole('button', { name: 'Set drop here', disabled: true });
  fireEvent(map, 'regionChangeComplete', {
    latitude: 19.05,
    longitude: 72.83,
    latitudeDelta: 0.01,
    longitudeDelta: 0.01,
  });
  await fill('Name for this pin (optional)', 'Office');
  await tap('Set drop here');
  await tap('See offers');
  expect((await bookingOf(rider)).drop).toMatchObject({ label: 'Office', lat: 19.05, lng: 72.83 });
});
