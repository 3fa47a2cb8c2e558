import { setUser, useSessionStore } from '../store/sessionStore';
import { useAction } from './useAction';
import { useConfig } from './useConfig';

/** A completed trip's receipt. `send.run(email?)` mails it, first saving the address if one is given. */
export function useReceipt(booking) {
  const email = useSessionStore((state) => state.user?.email);
  const send = useAction(async (server, newEmail) => {
    if (newEmail) setUser(await server.put('/me', { email: newEmail }));
    return server.post(`/bookings/${booking.id}/receipt`);
  });

  return {
    canMail: useConfig().data?.mail === true,
    needsEmail: (!email && !booking.isBusiness) || send.error?.code === 'EMAIL_MISSING',
    email,
    send,
  };
}
