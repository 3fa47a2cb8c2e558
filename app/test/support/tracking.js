import { screen, waitFor } from '@testing-library/react-native';
import { usePingStore } from '../../src/store/pingStore';
import { rides, server } from './backend';
import { openApp } from './openApp';

/** Opens the app on a ride that has reached `status`. `prepare(rider)` runs first. */
export async function openOnRide(status, { prepare, ...options } = {}) {
  const rider = await server.signIn({ name: 'Asha' });
  await prepare?.(rider);
  const ride = await rides.rideAt(server, status, { rider, ...options });
  await openApp({ rider });
  await screen.findByRole('button', { name: 'Call driver' });
  return ride;
}

/** Books a ride for the earliest time allowed, give or take the seconds that a slow machine needs. */
export const scheduleSoon = (rider) =>
  rides.schedule(server, rider, { scheduledAt: new Date(Date.now() + 30 * 60_000 + 5000).toISOString() });

/** A new driver claims the scheduled ride as soon as claims open. */
export async function claimWhenOpen(booking) {
  const driver = await server.dispatch.addDriver();
  return waitFor(() => rides.claim(server, booking, driver), { interval: 250 });
}

/** Sends one ping and gives its time once the app has it: as an event, or else from the fetch that follows its join. */
export async function moveCab({ driver, booking }, { lat, lng }) {
  const at = new Date().toISOString();
  await server.dispatch.locate(driver, { lat, lng }, { at });
  await waitFor(() => expect(usePingStore.getState()[booking.id]).toMatchObject({ lat, lng, at }));
  return at;
}
