import { waitFor } from '../../../../test-support/waitFor.js';

/** The socket that `opening` gives, closed when test `t` ends. */
export async function keptFor(t, opening) {
  const socket = await opening;
  t.after(socket.close);
  return socket;
}

export const untilDisconnected = ({ socket }) => waitFor(() => socket.disconnected, 'the socket to be closed');

export const untilStatus = (rider, { id }, status) =>
  waitFor(async () => (await rider.get(`/bookings/${id}`)).status === status, `the booking to be ${status}`);

/** The booking, once no payment of it is pending. */
export async function settled(rider, { id }) {
  const read = () => rider.get(`/bookings/${id}`);
  await waitFor(async () => (await read()).paymentStatus !== 'pending', `the payment for ${id} to settle`, 60_000);
  return read();
}

/** Makes a gateway hold its next call. `arrived` settles once it has one; `release(fault)` lets that go on. */
export function holdNextCall(gateway) {
  let release;
  let held = false;
  const released = new Promise((resolve) => (release = resolve));
  gateway.fault = () => {
    gateway.fault = undefined;
    held = true;
    return released;
  };
  return { release, arrived: () => waitFor(() => held, 'the gateway to be called') };
}
