import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MOMENT_MS } from '../src/components/common/tapLimits';
import { usePingStore } from '../src/store/pingStore';
import { openApp, restartApp } from './support/openApp';
import { startScriptedServer, wait } from './support/scriptedServer';

const mockTextsRendered = [];

jest.mock('socket.io-client', () => require('./support/scriptedServer').socketClient);
// All words are drawn by AppText, so what it is asked to draw shows what has rendered.
jest.mock('../src/components/common/AppText', () => {
  const { AppText } = jest.requireActual('../src/components/common/AppText');
  return {
    AppText(props) {
      mockTextsRendered.push([props.children].flat().join(''));
      return AppText(props);
    },
  };
});

const MODEL = /^Car \w+$/;
const SETTLED_MS = 2500;

const cards = () => screen.queryAllByTestId('offer');
const modelsShown = () => cards().map((card) => within(card).getByText(MODEL).props.children);
const cardOf = (model) => cards().find((card) => within(card).queryByText(model));
const secondsOn = (model) =>
  parseFloat(within(cardOf(model)).getByText(/^\d+ s$/, { includeHiddenElements: true }).props.children);

async function opened() {
  for (let turn = 0; turn < 5; turn++) await wait(10);
  expect(screen.getByText('Pick an offer')).toBeOnTheScreen();
}

async function openOffers(options) {
  const server = startScriptedServer(options);
  await openApp({ rider: server.rider });
  await opened();
  return server;
}

async function pick(model) {
  await act(() => fireEvent.press(cardOf(model)));
  await wait(10);
  await wait(MOMENT_MS);
}

async function textsRenderedBy(step, ms) {
  mockTextsRendered.length = 0;
  await act(async () => step());
  await wait(ms);
  return [...mockTextsRendered];
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterAll(() => jest.useRealTimers());

test.each([
  ['right', 0],
  ['10 minutes fast', -600_000],
  ['10 minutes slow', 600_000],
])(
  'with the phone’s clock %s, an offer greys at 30 s with no word from the server, then leaves',
  async (_, aheadMs) => {
    const server = await openOffers({ aheadMs });
    server.replay([[0, () => server.offer('Car A')]]);
    await wait(10_300);
    expect(secondsOn('Car A')).toBe(20);
    await wait(19_400);
    expect(cardOf('Car A')).toBeEnabled();
    await wait(600);
    expect(cardOf('Car A')).toBeDisabled();
    expect(within(cardOf('Car A')).getByText('Expired')).toBeOnTheScreen();
    await wait(7000);
    expect(cards()).toEqual([]);
  },
);

test('killed 10 s into an offer and reopened, the app has it back with about 20 s left', async () => {
  const server = await openOffers();
  server.replay([[0, () => server.offer('Car A')]]);
  await wait(10_000);
  await restartApp();
  await opened();
  expect(secondsOn('Car A')).toBe(20);
  await pick('Car A');
  expect(screen.getByRole('button', { name: 'Confirm · ₹250' })).toBeEnabled();
});

test('on Confirm the button turns to "Offer expired" at 30 s, and a renewal is only proposed', async () => {
  const server = await openOffers();
  server.replay([
    [0, () => server.offer('Car A')],
    [32_000, () => server.offer('Car A', { fare: 24_000 })],
  ]);
  await wait(29_700 - MOMENT_MS);
  await pick('Car A');
  expect(screen.getByRole('button', { name: 'Confirm · ₹250' })).toBeEnabled();
  await wait(600);
  expect(screen.getByRole('button', { name: 'Offer expired' })).toBeDisabled();
  await wait(3000);
  expect(screen.getByText('₹10 less')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Offer expired' })).toBeDisabled();
});

test('under a finger nothing moves or changes price, and the offer that was touched is the one that opens', async () => {
  const server = await openOffers();
  server.replay([
    [0, () => server.offer('Car A')],
    [3000, () => server.offer('Car B', { fare: 21_000 })],
    [3500, () => server.offer('Car A', { fare: 29_000 })],
  ]);
  await wait(SETTLED_MS);
  fireEvent(screen.getByTestId('offer-list'), 'touchStart');
  await wait(2500);
  expect(modelsShown()).toEqual(['Car A']);

  fireEvent(screen.getByTestId('offer-list'), 'touchEnd');
  await pick('Car A');
  expect(screen.getByText(/The driver has changed this offer/)).toBeOnTheScreen();
  expect(screen.getByText('₹40 more')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Offer expired' })).toBeDisabled();
});

test('nothing holds the list for more than a few seconds: not a touch that never ends, nor a restless hand', async () => {
  const server = await openOffers();
  const list = screen.getByTestId('offer-list');
  fireEvent(list, 'touchStart');
  server.replay(
    [0, 1].map((n) => [n * 100, () => server.offer(`Car ${n}`, { fare: 25_000 - n * 100, etaMin: 5 + n })]),
  );
  await wait(3500);
  expect(modelsShown()).toEqual(['Car 1', 'Car 0']);

  server.offer('Car 2', { fare: 21_000, etaMin: 9 });
  for (let touches = 0; touches < 7; touches++) {
    fireEvent(list, 'touchStart');
    await wait(500);
  }
  expect(modelsShown()).toEqual(['Car 2', 'Car 0', 'Car 1']);
});

test('when the cheapest runs out, it greys where it is, and then the offer that it had folded leads', async () => {
  const server = await openOffers();
  server.replay([
    [0, () => server.offer('Car A', { fare: 21_000 })],
    [10_000, () => server.offer('Car B', { fare: 22_000 })],
  ]);
  await wait(30_500);
  expect(modelsShown()).toEqual(['Car A']);
  expect(cardOf('Car A')).toBeDisabled();
  await wait(2000);
  expect(modelsShown()).toEqual(['Car B', 'Car A']);
});

test('an ETA of 0 reads the same on its card and on its sort', async () => {
  const server = await openOffers();
  server.offer('Car A', { etaMin: 0 });
  await wait(SETTLED_MS);
  expect(within(cardOf('Car A')).getByText('<1 min away')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Lowest ETA, <1 min' })).toBeOnTheScreen();
});

test('"How fares work" stays open when the last offer leaves', async () => {
  const server = await openOffers();
  server.offer('Car A');
  await wait(SETTLED_MS);
  await act(() => fireEvent.press(screen.getByRole('button', { name: 'How fares work' })));
  await wait(40_000);
  expect(screen.queryAllByTestId('offer', { includeHiddenElements: true })).toEqual([]);
  expect(screen.getByText(/^Each driver sets a fare/)).toBeOnTheScreen();
});

test('what was missed while the socket was down is caught up, and a late event changes nothing', async () => {
  const server = await openOffers();
  const first = server.offer('Car A');
  server.replay([
    [0, () => server.offer('Car B', { etaMin: 2 })],
    [1000, () => server.setConnected(false)],
    [2000, () => server.withdraw('Car B')],
    [2000, () => server.offer('Car A', { fare: 22_000 })],
    [3000, () => server.setConnected(true)],
    [3500, () => server.send('offer', first)],
  ]);
  await wait(5000);
  expect(within(cardOf('Car A')).getByText('₹220')).toBeOnTheScreen();
  expect(within(cardOf('Car B')).getByText('Driver taken')).toBeOnTheScreen();
});

test('an older version of a booking, and an older ping, are dropped', async () => {
  const server = await openOffers();
  await act(async () => {
    const older = server.change({ driversAsked: 10 });
    server.change({ driversAsked: 11 });
    server.send('booking:status', older);
    for (const second of [1, 3, 2]) server.ping(second * 1000, { lat: second, lng: 72 });
  });
  await wait(10);
  expect(screen.getByText(/^11 drivers nearby/)).toBeOnTheScreen();
  expect(usePingStore.getState()[server.bookingId].lat).toBe(3);
});

test('the search ends at 120 s even if the server is silent', async () => {
  await openOffers();
  await wait(119_000);
  expect(screen.getByText('Waiting for offers')).toBeOnTheScreen();
  await wait(1500);
  expect(screen.getByRole('button', { name: 'Search again' })).toBeEnabled();
});

test('a screen reader hears of the first offer at once, and of the rest in one summary', async () => {
  const server = await openOffers();
  AccessibilityInfo.announceForAccessibility.mockClear();
  server.replay([0, 1, 2, 3, 4, 5].map((n) => [n * 1000, () => server.offer(`Car ${n}`, { fare: 26_000 - n * 100 })]));
  await wait(25_000);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['1 offer at ₹260'], ['6 offers from ₹255']]);
});

describe('renders, with five offers in the list', () => {
  let server;
  beforeEach(async () => {
    server = await openOffers();
    await act(async () =>
      [1, 2, 3, 4, 5].forEach((n) => server.offer(`Car ${n}`, { fare: 21_000 + n * 1000, etaMin: n })),
    );
    await act(() => fireEvent.press(screen.getByRole('radio', { name: /^Lowest fare/ })));
    await wait(SETTLED_MS);
  });
  const cardsIn = (texts) => texts.filter((text) => MODEL.test(text));

  test('an arriving offer renders one card, though it moves the others and takes their marks', async () => {
    const texts = await textsRenderedBy(() => server.offer('Car New', { fare: 20_000 }), SETTLED_MS);
    expect(modelsShown()).toEqual(['Car New', 'Car 1', 'Car 2', 'Car 3', 'Car 4', 'Car 5']);
    expect(cardsIn(texts)).toEqual(['Car New']);
  });

  test('a withdrawn offer renders one card', async () => {
    expect(cardsIn(await textsRenderedBy(() => server.withdraw('Car 3'), SETTLED_MS))).toEqual(['Car 3']);
  });

  test('a second on the clock renders each countdown once, and nothing else', async () => {
    const texts = await textsRenderedBy(() => {}, 1000);
    expect(texts.sort()).toEqual(['1:57', ...Array(5).fill('27 s')]);
  });

  test('a refetch that brings no news renders no card', async () => {
    expect(cardsIn(await textsRenderedBy(() => {}, 20_000))).toEqual([]);
  });
});
