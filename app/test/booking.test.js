/** @jest-environment ./test/support/serverEnvironment.js */
import { formatMoney } from '@citycab/core/money.js';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { rides, samples, server } from './support/backend';
import { openApp, restartApp, tap } from './support/openApp';

const CARS = [
  { carModel: 'Maruti Swift', carClass: 'hatchback', etaMin: 9 },
  { carModel: 'Honda Amaze', carClass: 'sedan', etaMin: 6 },
  { carModel: 'Toyota Innova', carClass: 'suv', etaMin: 2 },
];

const modelsShown = () =>
  screen.queryAllByTestId('offer').map((card) => within(card).getByText(/^(Maruti|Honda|Toyota) /).props.children);

async function openSearch(trip) {
  const rider = await server.signIn({ name: 'Asha' });
  const booking = await rides.search(rider, { trip });
  await openApp({ rider });
  await screen.findByText('Waiting for offers');
  return { rider, booking, now: () => rider.get(`/bookings/${booking.id}`) };
}

async function offerFrom(booking, { etaMin, ...car }) {
  return rides.bid(server, booking, await server.dispatch.addDriver(car), { etaMin });
}

test('offers of three classes arrive, are sorted, and the one picked is booked at its fare', async () => {
  const { booking, now } = await openSearch();
  const offers = await Promise.all(CARS.map((car) => offerFrom(booking, car)));
  await tap(/^Lowest fare/, 'radio');
  await waitFor(() => expect(modelsShown()).toEqual(['Maruti Swift', 'Honda Amaze', 'Toyota Innova']));
  await tap(/^Lowest ETA/, 'radio');
  await waitFor(() => expect(modelsShown()).toEqual(['Toyota Innova', 'Honda Amaze', 'Maruti Swift']));

  await tap(/Toyota Innova/);
  const confirm = await screen.findByRole('button', {
    name: `Confirm · ${formatMoney(offers[2].fare)}`,
    disabled: false,
  });
  for (let taps = 0; taps < 5; taps++) fireEvent.press(confirm);
  await screen.findByText('Your driver is on the way');
  expect(await now()).toMatchObject({ offerId: offers[2].id, carClass: 'suv', amountDue: offers[2].fare });

  await restartApp();
  await screen.findByText('Your driver is on the way');
});

test.each([
  ['rental', () => rides.rentalTrip(server), /^4 h and \d+ km$/],
  ['outstation', () => samples.OUTSTATION_TRIP, 'One way'],
])('Confirm gives the terms of a %s trip, and books it', async (tripType, makeTrip, terms) => {
  const { booking, now } = await openSearch(await makeTrip());
  const offer = await offerFrom(booking, CARS[1]);
  await tap(/Honda Amaze/);
  await screen.findByText(terms);
  await tap(`Confirm · ${formatMoney(offer.fare)}`);
  await screen.findByText('Your driver is on the way');
  expect(await now()).toMatchObject({ tripType, quotedFare: offer.fare });
});

// Android's button and iOS's swipe reach the navigator by these two routes.
const SYSTEM_BACK = {
  android: () => DeviceEventEmitter.emit('hardwareBackPress', {}),
  ios() {
    const card = screen.UNSAFE_root.findAll(({ props }) => props.onClose && props.gestureEnabled).at(-1);
    card.props.onClose();
  },
};

test('the system’s way back asks first, and leaves no search behind', async () => {
  const { now } = await openSearch();
  SYSTEM_BACK[Platform.OS]();
  await screen.findByText('Stop searching?');
  expect((await now()).status).toBe('searching');
  await tap('Stop searching');
  await screen.findByRole('button', { name: 'Book now' });
  expect((await now()).status).toBe('cancelled');
});
