import { apiClient } from './apiClient.js';
import { recordingSocket } from './recordingSocket.js';
import { newDriver, newPhone } from './samples.js';

/** The callers of one server: the public, riders and dispatch. `now` is that server's clock. */
export function clientsOf(url, { gateways, dispatchKey, now = Date.now }) {
  const visitor = apiClient(url);
  const dispatch = {
    ...apiClient(url, dispatchKey),
    connect: () => recordingSocket(`${url}/dispatch`, { key: dispatchKey }),
    /** Registers a driver, and gives the server's record with its `tagQr`. */
    addDriver(fields) {
      const { id, ...driver } = newDriver(fields);
      return dispatch.put(`/dispatch/drivers/${encodeURIComponent(id)}`, driver);
    },
    /** One ping, timed now unless `at` is given. */
    locate: (driver, { lat, lng }, { heading = 0, at = new Date(now()).toISOString() } = {}) =>
      dispatch.post('/dispatch/locations', { pings: [{ driverId: driver.id, lat, lng, heading, at }] }),
  };

  /** A rider who is already signed in, here or on another server of the deployment. */
  function riderFor({ token, user }) {
    const connect = () => recordingSocket(url, { token });
    return {
      ...apiClient(url, token),
      token,
      user,
      phone: user.phone,
      connect,
      /** A socket that has joined the booking. */
      async follow(booking) {
        const socket = await connect();
        const answer = await socket.join(booking.id);
        if (!answer.ok) throw new Error(`join was refused with ${answer.code}`);
        return socket;
      },
    };
  }

  /** Signs in with the code that the SMS gateway got. Any further fields are saved to the profile. */
  async function signIn({ phone = newPhone(), ...profile } = {}) {
    await visitor.post('/auth/otp', { phone });
    const session = await visitor.post('/auth/verify', { phone, code: gateways.sms.codeFor(phone) });
    if (Object.keys(profile).length > 0) session.user = await apiClient(url, session.token).put('/me', profile);
    return riderFor(session);
  }

  return { url, gateways, visitor, dispatch, riderFor, signIn };
}
