import { useChange } from '../store/changes';
import { saveProfile, useBusinessProfile } from '../store/resources/account';
import { mailReceipt } from '../store/resources/payments';
import { useConfig } from '../store/resources/service';
import { useSessionStore } from '../store/sessionStore';

/** A paid trip's receipt, and the `email` that it goes to. `send.run(email?)` mails it, first saving the address if given. */
export function useReceipt(booking) {
  const ownEmail = useSessionStore((state) => state.user?.email);
  const { data: business } = useBusinessProfile();
  const save = useChange(saveProfile);
  const mail = useChange(mailReceipt, { subject: booking.id });
  const isKnown = !booking.isBusiness || business !== undefined;
  const email = isKnown ? (booking.isBusiness && business?.billingEmail) || ownEmail : null;

  async function run(newEmail) {
    save.reset();
    if (!newEmail || (await save.run({ email: newEmail }))) await mail.run(booking.id);
  }

  // What the mail server said of an address is no longer so once that has been corrected.
  const isRefusal = mail.error?.code === 'INVALID_EMAIL';
  const refused = isRefusal && mail.error.sentTo === email ? mail.error : null;
  const send = {
    run,
    retry: () => run(save.error && save.variables.email),
    busy: save.busy || mail.busy,
    error: save.error ?? (isRefusal ? null : mail.error),
    result: mail.result,
  };

  return {
    canMail: useConfig().data?.mail === true,
    needsEmail: (isKnown && !email) || send.error?.code === 'EMAIL_MISSING',
    email,
    refused,
    send,
  };
}
