import { requireWallet } from './paymentChoice.js';
import { changeUser, lockRider, requireEmail } from './users.js';
import { withWallets } from './meansToPay.js';

export const saveProfile = (_, { rider, body, write }) =>
  write(async (tx) => {
    const user = await lockRider(tx, rider);
    const changes = { ...body };
    if ('email' in body) changes.email = body.email?.trim() ? requireEmail(body.email, 'email') : null;
    if (body.defaultWalletId || (body.defaultPayment ?? user.defaultPayment) === 'wallet') {
      changes.defaultWalletId = requireWallet(await withWallets(tx, user), body.defaultWalletId).id;
    }
    return changeUser(tx, user, changes);
  });
