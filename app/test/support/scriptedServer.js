import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

const BOOKING_ID = 'booking-1';
const OFFER_LIFE_MS = 30_000;
const SEARCH_LIFE_MS = 120_000;
const STEP_MS = 250;

const place = (label, lat, lng) => ({ label, address: 'Mumbai', lat, lng });
const fareOf = (carClass, estimate) => ({ carClass, estimate, low: estimate * 0.8, high: estimate * 1.2, tariff: {} });
const iso = (ms) => new Date(ms).toISOString();

let socket = null;
let connectsAtOnce = true;

/** For `jest.mock('socket.io-client')`: an emitter in this process. */
export const socketClient = {
  io() {
    const heard = new EventEmitter();
    socket = {
      connected: false,
      active: true,
      hear: (name, payload) => heard.emit(name, payload),
      on: (name, handler) => heard.on(name, handler),
      emit: (name, payload, acknowledge) => acknowledge?.({ ok: true }),
      timeout: () => ({ emit: (name, acknowledge) => acknowledge(null) }),
      off: () => heard.removeAllListeners() && socket,
      disconnect() {},
    };
    if (connectsAtOnce) setTimeout(setConnected, 0, true);
    return socket;
  },
};

function setConnected(connected) {
  socket.connected = connected;
  socket.hear(connected ? 'connect' : 'disconnect');
}

/** Moves the fake clock, in steps, because React draws only when an `act` ends. */
export async function wait(ms) {
  for (let left = ms; left > 0; left -= STEP_MS)
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, STEP_MS)));
}

/**
 * A stand-in for the server with one open search, for cases that turn on exact timing. It replays scripted
 * offers and pings on fake timers. Its clock is `aheadMs` ahead of the phone's. With `holdsSocket`, the socket
 * waits for `setConnected` or `refuseSocket`.
 */
export function startScriptedServer({ aheadMs = 0, holdsSocket = false } = {}) {
  connectsAtOnce = !holdsSocket;
  const listsAsked = [];
  const now = () => Date.now() + aheadMs;
  const user = { id: 'rider-1', phone: '+919870000001', name: 'Asha', defaultPayment: 'cash', defaultWalletId: null };
  const offers = new Map();
  let serial = 0;
  let booking = {
    id: BOOKING_ID,
    version: 1,
    status: 'searching',
    tripType: 'local',
    cityId: 'mumbai',
    pickup: place('Airport', 19.0974, 72.8745),
    drop: place('Bandra', 19.0596, 72.8295),
    stops: [],
    carClasses: ['hatchback', 'sedan', 'suv'],
    fares: [fareOf('hatchback', 20_000), fareOf('sedan', 25_000), fareOf('suv', 35_000)],
    driversAsked: 9,
    driverId: null,
    createdAt: iso(now()),
    searchExpiresAt: iso(now() + SEARCH_LIFE_MS),
  };

  const liveOffers = () => [...offers.values()].filter(({ expiresAt }) => Date.parse(expiresAt) > now());
  const answers = {
    '/config': () => ({ paymentMethods: ['cash'], mail: false, map: { credits: [] } }),
    '/me': () => user,
    '/cities': () => [],
    '/wallets': () => [],
    '/me/contacts': () => [],
    '/bookings': ({ scope }) => {
      listsAsked.push(scope);
      return scope === 'open' ? [booking] : [];
    },
    [`/bookings/${BOOKING_ID}`]: () => ({ ...booking, offers: liveOffers(), payments: [] }),
  };
  axios.defaults.adapter = async (config) => {
    const answer = answers[config.url];
    if (answer) return { status: 200, data: answer(config.params), headers: { 'server-time': iso(now()) }, config };
    throw new AxiosError('Not scripted', null, config, null, { status: 404, data: { code: 'NOT_FOUND' } });
  };

  const send = (name, payload) => socket?.connected && socket.hear(name, payload);

  return {
    rider: { token: 'token', user },
    bookingId: BOOKING_ID,
    send,
    setConnected,
    refuseSocket: () => socket.hear('connect_error', new Error('websocket error')),
    /** The scopes of the lists of bookings asked for since the last call. */
    takeListsAsked: () => listsAsked.splice(0).sort(),
    /** A sedan's offer from the driver of `carModel`, replacing that driver's last. */
    offer(carModel, fields) {
      const offer = {
        id: `offer-${String(++serial).padStart(4, '0')}`,
        rideRequestId: BOOKING_ID,
        driverId: carModel,
        driverName: `Driver of ${carModel}`,
        photoUrl: null,
        plate: 'MH01ZZ1001',
        carModel,
        carClass: 'sedan',
        driverRating: 4.5,
        fare: 25_000,
        etaMin: 5,
        createdAt: iso(now()),
        expiresAt: iso(now() + OFFER_LIFE_MS),
        ...fields,
      };
      offers.set(carModel, offer);
      send('offer', offer);
      return offer;
    },
    withdraw(carModel) {
      const { id, rideRequestId, driverId } = offers.get(carModel);
      offers.delete(carModel);
      send('offer:expired', { id, rideRequestId, driverId, reason: 'withdrawn' });
    },
    change(fields) {
      booking = { ...booking, ...fields, version: booking.version + 1 };
      send('booking:status', booking);
      return booking;
    },
    ping: (atMs, fields) => send('ping', { bookingId: BOOKING_ID, heading: 0, at: iso(atMs), ...fields }),
    /** Plays `[afterMs, step]` pairs as the fake clock is moved. */
    replay: (script) => script.forEach(([afterMs, step]) => setTimeout(step, afterMs)),
  };
}
