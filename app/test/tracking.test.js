/** @jest-environment ./test/support/serverEnvironment.js */
import { formatMoney } from '@citycab/core/money.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { usePingStore } from '../src/store/pingStore';
import { formatCityTime } from '../src/utils/cityTime';
import { openFromMenu } from './support/account';
import { rides, samples, server } from './support/backend';
import { device } from './support/device';
import { openApp, tap } from './support/openApp';
import { claimWhenOpen, moveCab, openOnRide, scheduleSoon } from './support/tracking';

const { PLACES } = samples;

const heading = (name) => screen.findByRole('heading', { name });

/** Makes a change through a server on another port while the app's own is down, so that no event reaches the app. */
async function whileUnheard(change) {
  await server.kill();
  await screen.findByText('Reconnecting');
  const elsewhere = await server.startAnother();
  await change(elsewhere);
  await elsewhere.stop();
  await server.start();
}

afterEach(() => jest.restoreAllMocks());

test('the status line follows the ride, which ends at Payment', async () => {
  const { booking } = await openOnRide('driver_assigned');
  await heading('Your driver is on the way');
  expect(screen.getByText('At your pickup in about 5 min')).toBeOnTheScreen();
  expect(screen.getByText(booking.pickupNote)).toBeOnTheScreen();
  expect(screen.getByText(formatMoney(booking.amountDue))).toBeOnTheScreen();

  await rides.report(server, booking, 'arriving');
  await heading('Your driver is arriving');
  await rides.report(server, booking, 'on_trip');
  await heading('On trip');
  expect(screen.queryByRole('button', { name: 'Cancel ride' })).toBeNull();
  await rides.report(server, booking, 'completed');
  await screen.findByRole('button', { name: /^Pay .* in cash/ });
});

test('Call driver dials the masked number, and Share gives the driver, the plate and a link to the cab', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const ride = await openOnRide('arriving');
  await tap('Call driver');
  expect(device.openURL).toHaveBeenCalledWith(`tel:${ride.driver.phoneMasked}`);

  await moveCab(ride, PLACES.andheri);
  await tap('Share');
  await waitFor(() => expect(share).toHaveBeenCalled());
  const [{ message }] = share.mock.lastCall;
  expect(message).toContain(ride.driver.name);
  expect(message.replaceAll(' ', '')).toContain(ride.driver.plate);
  expect(message).toContain('https://maps.google.com/?q=19.13640,72.82960');
});

test('Cancel asks first, then returns Home', async () => {
  const { rider, booking } = await openOnRide('driver_assigned');
  await tap('Cancel ride');
  await tap('Keep my ride');
  expect((await rider.get(`/bookings/${booking.id}`)).status).toBe('driver_assigned');

  await tap('Cancel ride');
  await tap('Yes, cancel it');
  await screen.findByRole('button', { name: 'Menu' });
  expect(await rider.get(`/bookings/${booking.id}`)).toMatchObject({ status: 'cancelled', cancelledBy: 'rider' });
});

test('the question about cancelling goes when the trip starts', async () => {
  const { booking } = await openOnRide('arriving');
  await tap('Cancel ride');
  await screen.findByText('Cancel this ride?');
  await rides.report(server, booking, 'on_trip');
  await waitFor(() => expect(screen.queryByText('Cancel this ride?')).toBeNull());
  await heading('On trip');
});

test('after a driver’s cancel, one tap makes the same search again', async () => {
  const { rider, booking } = await openOnRide('arriving');
  await rides.report(server, booking, 'cancelled');
  await heading('Your driver cancelled');
  expect(screen.getByRole('button', { name: 'Book later' })).toBeEnabled();

  await tap('Search again');
  const { pickup, drop, carClasses } = booking;
  await waitFor(async () =>
    expect(await rider.get('/bookings', { scope: 'open' })).toMatchObject([
      { status: 'searching', pickup, drop, carClasses },
    ]),
  );
});

test('a scheduled ride whose driver drops out stays booked, and is tracked again once claimed', async () => {
  const rider = await server.signIn({ name: 'Asha' });
  const claimed = await claimWhenOpen(await scheduleSoon(rider));
  await openApp({ rider });
  await heading('Your driver is on the way');
  expect(screen.getByText(`Pickup at ${formatCityTime(claimed.scheduledAt)}`)).toBeOnTheScreen();
  await moveCab({ driver: claimed.driver, booking: claimed }, PLACES.andheri);
  expect(screen.queryByText(/At your pickup/)).toBeNull();

  await rides.report(server, claimed, 'cancelled');
  await screen.findByText(/Your booking stands/);
  const { driver } = await claimWhenOpen(claimed);
  await screen.findByText(driver.name);
  expect(usePingStore.getState()[claimed.id]).toBeUndefined();
});

test('the socket drops, the trip starts, the socket returns: Reconnecting, then on trip, and pings resume', async () => {
  const ride = await openOnRide('arriving');
  await moveCab(ride, PLACES.mumbaiAirport);
  await waitFor(() => expect(screen.queryByText('Reconnecting')).toBeNull());

  await whileUnheard((elsewhere) => rides.report(elsewhere, ride.booking, 'on_trip'));
  await waitFor(() => expect(screen.queryByText('Reconnecting')).toBeNull());
  expect(screen.getByRole('heading', { name: 'On trip' })).toBeOnTheScreen();
  await moveCab(ride, PLACES.bandra);
});

test('after Tracking, Trips and Home, the live trip and SOS are each one tap away', async () => {
  const { driver } = await openOnRide('on_trip');
  await tap('Back');
  await openFromMenu('Trips');
  await tap('Back');

  await tap('SOS');
  await screen.findByRole('button', { name: /^Call police/ });
  await tap('Close');
  await tap(/On trip/);
  await screen.findByRole('button', { name: 'Call driver' });
  expect(screen.getByText(driver.name)).toBeOnTheScreen();
});

test('with location denied, Tracking still shows the status and the cab', async () => {
  device.location = 'denied';
  const ride = await openOnRide('arriving');
  await heading('Your driver is arriving');
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout: { width: 390, height: 340 } } });
  await moveCab(ride, PLACES.andheri);
  await screen.findByTestId('cab');
});

describe('a trip tagged by its plate', () => {
  async function openOnTaggedTrip() {
    const rider = await server.signIn({ name: 'Asha' });
    const { driver, booking } = await rides.walkUpTrip(server);
    await rider.post('/tags', { plate: driver.plate });
    await openApp({ rider });
    await screen.findByText(/Ask the driver to confirm/);
    return (confirmed, through = server) =>
      through.dispatch.post(`/dispatch/bookings/${booking.id}/tag`, { confirmed });
  }

  test('explains its hidden places until the driver confirms', async () => {
    const answer = await openOnTaggedTrip();
    expect(screen.queryByText(/Bandra/)).toBeNull();
    await answer(true);
    await screen.findByText('Drop: Bandra West');
    expect(screen.queryByText(/Ask the driver to confirm/)).toBeNull();
  });

  test('says so on reconnecting, if the tag was undone meanwhile', async () => {
    const answer = await openOnTaggedTrip();
    await whileUnheard((elsewhere) => answer(false, elsewhere));
    await heading('This trip is no longer yours');
  });

  test('says so when the driver undoes the tag', async () => {
    const answer = await openOnTaggedTrip();
    await answer(false);
    await heading('This trip is no longer yours');
    await tap('Back to Home');
    await screen.findByRole('button', { name: 'Menu' });
    expect(screen.queryByRole('button', { name: 'SOS' })).toBeNull();
  });
});
