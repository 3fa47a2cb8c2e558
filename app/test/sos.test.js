/** @jest-environment ./test/support/serverEnvironment.js */
import { formatPlate } from '@citycab/core/plate.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { serverNow } from '../src/services/serverClock';
import { usePingStore } from '../src/store/pingStore';
import { signOut } from '../src/store/sessionStore';
import { openFromMenu, signInOnScreen, whileOffline } from './support/account';
import { rides, samples, server } from './support/backend';
import { device } from './support/device';
import { openApp, restartApp, savedOnPhone, tap } from './support/openApp';
import { claimWhenOpen, moveCab, openOnRide, scheduleSoon } from './support/tracking';

const RAVI = { name: 'Ravi', phone: '+919876500001' };
const MEERA = { name: 'Meera', phone: '+919876500002' };
const BOTH = [RAVI.phone, MEERA.phone];
const AIRPORT_LINK = 'https://maps.google.com/?q=19.09740,72.87450';

async function saveContacts(rider) {
  await rider.put('/me/contacts/1', RAVI);
  await rider.put('/me/contacts/2', MEERA);
}

const openOnTrip = () => openOnRide('on_trip', { prepare: saveContacts });

async function sendAlert() {
  await tap('SOS');
  await tap('Send alert');
  return device.sendSMSAsync.mock.lastCall;
}

async function storedEvents({ user }) {
  return (await server.dispatch.get('/dispatch/sos')).filter(({ userId }) => userId === user.id).reverse();
}

const expectStored = (rider, events) => waitFor(async () => expect(await storedEvents(rider)).toMatchObject(events));

afterEach(() => jest.restoreAllMocks());

test('acceptance check 7: Send alert opens the composer with both numbers and a location link, and an SosEvent is stored', async () => {
  const { rider, driver, booking } = await openOnTrip();
  const [numbers, text] = await sendAlert();

  expect(numbers).toEqual(BOTH);
  expect(text).toContain('This is Asha');
  expect(text).toMatch(/My location \(.+ [ap]m\): /);
  expect(text).toContain(AIRPORT_LINK);
  expect(text.replaceAll(' ', '')).toContain(driver.plate);
  await expectStored(rider, [{ bookingId: booking.id, lat: 19.0974, lng: 72.8745, sentTo: BOTH }]);
});

test('acceptance check 8: with no contacts, SOS prompts to add them and Call police dials the city hotline', async () => {
  await openOnRide('on_trip');
  await tap('SOS');
  await screen.findByText(/You have no emergency contacts yet/);
  expect(screen.queryByRole('button', { name: 'Send alert' })).toBeNull();

  await tap(/^Call police/);
  expect(device.openURL).toHaveBeenCalledWith('tel:112');
  await tap('Add contacts');
  await screen.findByText('Add contact 1');
});

test('with no contacts the control room can be alerted, once for two taps, and the rider sees it taken up', async () => {
  const { rider, booking } = await openOnRide('on_trip');
  await tap('SOS');
  await tap('Alert the control room');
  await tap('Alert the control room');
  await screen.findByText(/Nobody has taken it up yet/);
  const events = await storedEvents(rider);
  expect(events).toMatchObject([{ bookingId: booking.id, lat: 19.0974, sentTo: [] }]);
  expect(device.sendSMSAsync).not.toHaveBeenCalled();

  await restartApp();
  await screen.findByRole('button', { name: 'Call driver' });
  await server.dispatch.post(`/dispatch/sos/${events[0].id}/acknowledge`);
  await screen.findByText('The control room has taken up your alert.');
  await tap('SOS');
  await screen.findByText(/The control room took up your alert at/);
});

test('an open sheet follows a change of driver and of contacts', async () => {
  const rider = await server.signIn({ name: 'Asha' });
  await saveContacts(rider);
  const booking = await scheduleSoon(rider);
  const first = await claimWhenOpen(booking);
  await server.dispatch.locate(first.driver, samples.PLACES.colaba);
  device.location = 'denied';
  await openApp({ rider });
  await tap('SOS');
  await screen.findByText('Meera');
  await waitFor(() => expect(usePingStore.getState()[booking.id]).toBeDefined());

  await rider.delete('/me/contacts/2');
  await rides.report(server, first, 'cancelled');
  const { driver } = await claimWhenOpen(booking);
  await waitFor(() => expect(screen.queryByText('Meera')).toBeNull());
  await screen.findByText(formatPlate(driver.plate), { includeHiddenElements: true });
  await tap('Send alert');
  const [numbers, text] = device.sendSMSAsync.mock.lastCall;
  expect(numbers).toEqual([RAVI.phone]);
  expect(text).toContain(formatPlate(driver.plate));
  expect(text).not.toContain('Cab last seen');
});

test('with a hung location call and no position at all, the composer opens on the tap with the pickup and drop', async () => {
  device.location = 'hangs';
  const { rider } = await openOnTrip();
  const [, text] = await sendAlert();

  expect(text).toContain('My location is unknown.');
  expect(text).toMatch(/Pickup \(.+\): https:\S+\nDrop \(.+\): https:/);
  await expectStored(rider, [{ lat: null, lng: null, sentTo: BOTH }]);
});

test('an old fix gives way to the cab’s last ping, with its time, even when the app is reopened offline', async () => {
  const inDelhi = { lat: 28.61, lng: 77.2, at: '2026-03-02T04:35:00.000Z' };
  await AsyncStorage.setItem('rider.location', JSON.stringify({ state: { position: inDelhi }, version: 1 }));
  device.location = 'denied';
  const { rider, ...ride } = await openOnTrip();
  const positionAt = await moveCab(ride, samples.PLACES.bandra);
  await waitFor(async () => expect(await savedOnPhone()).toMatch(/^(?=.*Meera)(?=.*on_trip)/));

  await whileOffline(async () => {
    await restartApp();
    const [, text] = await sendAlert();
    expect(text).toMatch(/Cab last seen \(.+\): https:\S+19\.05960,72\.82950/);
    expect(text).not.toContain('28.61');
    await screen.findByText(/has not reached our control room yet/);
  });
  await expectStored(rider, [{ lat: 19.0596, lng: 72.8295, positionAt }]);
});

test('with no fix, the alert carries the last known position and its time in the city', async () => {
  const { now } = Date;
  await openOnTrip();
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.parse('2026-03-02T04:35:00Z')).mockImplementation(now);
  device.moveTo(samples.PLACES.mumbaiAirport);
  await waitFor(async () => expect(await savedOnPhone()).toMatch(/2026-03-02T04:35/));
  device.location = 'hangs';
  await restartApp();
  const [, text] = await sendAlert();

  expect(text).toMatch(/My last known location \(Mon, 2 Mar.* 10:05 am\): /);
  expect(text).toContain(AIRPORT_LINK);
});

test('a composer that answers unknown claims no delivery, and each contact can be texted alone', async () => {
  const { rider } = await openOnTrip();
  await sendAlert();
  await screen.findByText(/We cannot see whether it went/);

  await tap('Text Meera alone');
  expect(device.sendSMSAsync).toHaveBeenLastCalledWith([MEERA.phone], expect.stringContaining(AIRPORT_LINK));
  await tap('Text Ravi alone');
  expect(device.sendSMSAsync).toHaveBeenLastCalledWith([RAVI.phone], expect.stringContaining(AIRPORT_LINK));
  await expectStored(rider, [{ sentTo: BOTH }]);
});

test.each([
  ['never answers', () => new Promise(() => {}), /We cannot see whether it went/],
  ['is cancelled', async () => ({ result: 'cancelled' }), /The alert was not sent/],
  ['cannot open', () => Promise.reject(new Error('No messaging application')), /could not open a text message/],
])(
  'when the composer %s, the rider is told, can call a contact, and the event is stored',
  async (_, composer, told) => {
    const { rider } = await openOnTrip();
    device.sendSMSAsync.mockImplementation(composer);
    await sendAlert();
    await screen.findByText(told);

    await tap('Call Ravi');
    expect(device.openURL).toHaveBeenCalledWith(`tel:${RAVI.phone}`);
    await expectStored(rider, [{ sentTo: BOTH }]);
  },
);

test('a device with no dialer shows the number to dial', async () => {
  await openOnTrip();
  device.openURL.mockRejectedValue(new Error('No activity found'));
  await tap('SOS');
  await tap(/^Call police/);
  await screen.findByText(/Dial 112 from a phone/);
});

test('offline, even after a restart, the composer and the dialer open; the event is stored once back online', async () => {
  const { rider, booking } = await openOnTrip();
  await waitFor(async () => expect(await savedOnPhone()).toMatch(/^(?=.*Meera)(?=.*policeHotline)(?=.*on_trip)/));
  let alertedBy;

  await whileOffline(async () => {
    await restartApp();
    const [numbers, text] = await sendAlert();
    alertedBy = serverNow();
    expect(numbers).toEqual(BOTH);
    expect(text).toContain(AIRPORT_LINK);
    await tap(/^Call police/);
    expect(device.openURL).toHaveBeenCalledWith('tel:112');
    await waitFor(async () => expect(await savedOnPhone()).toMatch(/sentTo/));
    await restartApp();
    await screen.findByRole('button', { name: 'SOS' });
  });

  await expectStored(rider, [{ bookingId: booking.id, sentTo: BOTH }]);
  await waitFor(async () => expect(await AsyncStorage.getItem('device.sosOutbox')).not.toMatch(/sentTo/));
  const events = await storedEvents(rider);
  expect(events).toHaveLength(1);
  expect(Date.parse(events[0].at)).toBeLessThanOrEqual(alertedBy);
});

test('an alert made offline outlasts a sign-out, and is stored for its own rider alone', async () => {
  const { rider, booking } = await openOnTrip();
  const other = await server.signIn({ name: 'Other' });
  await waitFor(async () => expect(await savedOnPhone()).toMatch(/Meera/));
  await whileOffline(async () => {
    await sendAlert();
    await act(signOut);
  });

  await signInOnScreen(other.phone);
  await openFromMenu('Trips');
  await act(signOut);
  await signInOnScreen(rider.phone);

  await expectStored(rider, [{ bookingId: booking.id, sentTo: BOTH }]);
  expect(await storedEvents(other)).toEqual([]);
});

test('the sheet stays open when the trip ends under it', async () => {
  const { rider, booking } = await openOnTrip();
  await tap('SOS');
  await rides.report(server, booking, 'completed');
  await screen.findByText(/^Pay .* in cash/, { includeHiddenElements: true });

  await tap('Send alert');
  await expectStored(rider, [{ bookingId: booking.id, sentTo: BOTH }]);
});

test('an alert is stored even after the driver has undone the rider’s tag', async () => {
  const rider = await server.signIn({ name: 'Asha' });
  await saveContacts(rider);
  const { driver, booking } = await rides.walkUpTrip(server);
  await rider.post('/tags', { plate: driver.plate });
  await openApp({ rider });
  await screen.findByRole('button', { name: 'Call driver' });
  await tap('SOS');
  await server.dispatch.post(`/dispatch/bookings/${booking.id}/tag`, { confirmed: false });

  await tap('Send alert');
  await expectStored(rider, [{ bookingId: null, sentTo: BOTH }]);
});
