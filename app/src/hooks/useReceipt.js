import { useChange } from '../store/changes';
import { saveProfile } from '../store/resources/account';
import { mailReceipt } from '../store/resources/payments';
import { useConfig } from '../store/resources/service';
import { useSessionStore } from '../store/sessionStore';

/** A completed trip's receipt. `send.run(email?)` mails it, first saving the address if one is given. */
export function useReceipt(booking) {
  const email = useSessionStore((state) => state.user?.email);
  const save = useChange(saveProfile);
  const mail = useChange(mailReceipt, { subject: booking.id });

  async function run(newEmail) {
    save.reset();
    if (!newEmail || (await save.run({ email: newEmail }))) await mail.run(booking.id);
  }

  const send = {
    run,
    retry: () => run(save.error && save.variables.email),
    busy: save.busy || mail.busy,
    error: save.error ?? mail.error,
    result: mail.result,
  };

  return {
    canMail: useConfig().data?.mail === true,
    needsEmail: (!email && !booking.isBusiness) || send.error?.code === 'EMAIL_MISSING',
    email,
    send,
  };
}
