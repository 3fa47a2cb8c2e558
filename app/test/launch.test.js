import { openApp } from './support/openApp';
import { startScriptedServer, wait } from './support/scriptedServer';

jest.mock('socket.io-client', () => require('./support/scriptedServer').socketClient);

const EVERY_LIST = ['open', 'past', 'unpaid'];

let server;

async function listsAskedAfter(step) {
  await step();
  for (let turn = 0; turn < 5; turn++) await wait(10);
  return server.takeListsAsked();
}

const launch = () => listsAskedAfter(() => openApp({ rider: server.rider }));
const connect = () => listsAskedAfter(() => server.setConnected(true));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  server = startScriptedServer({ holdsSocket: true });
});
afterAll(() => jest.useRealTimers());

test('only open bookings are fetched ahead of the socket, and every list once each time that it connects', async () => {
  expect(await launch()).toEqual(['open']);
  expect(await connect()).toEqual(EVERY_LIST);
  expect(await listsAskedAfter(() => server.setConnected(false))).toEqual([]);
  expect(await connect()).toEqual(EVERY_LIST);
});

test('ended trips are still fetched on a network that blocks sockets, and again if one gets through', async () => {
  await launch();
  expect(await listsAskedAfter(server.refuseSocket)).toEqual(['past', 'unpaid']);
  expect(await listsAskedAfter(server.refuseSocket)).toEqual([]);
  expect(await connect()).toEqual(EVERY_LIST);
});
