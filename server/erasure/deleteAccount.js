import { setTimeout as wait } from 'node:timers/promises';
import { PAY_LATER } from '../../core/kinds.js';
import { endSessionsOf } from '../accounts/sessions.js';
import { deleteCodes } from '../accounts/signInCodes.js';
import { changeUser, lockRider } from '../accounts/users.js';
import { listWallets } from '../accounts/walletLinks.js';
import { askGateway } from '../payments/gateway.js';
import { refuse } from '../Refusal.js';
import { endUnserved } from '../requests/endUnserved.js';
import { isoTime, newId } from '../stamps.js';
import { lockUnsettledOf } from './queries.js';

// A history too long to erase in this time is finished after the answer.
const LONGEST_WAIT_MS = 5000;

const BLANK_ACCOUNT = { phone: null, name: null, email: null, defaultPayment: 'cash', defaultWalletId: null };

async function closeAccount({ clock, jobs }, tx, rider) {
  const user = await lockRider(tx, rider);
  const [userId, now] = [user.id, clock.now()];
  const bookings = await lockUnsettledOf(tx, { userId });
  const inUse = bookings.find(({ status }) => status !== 'confirmed');
  if (inUse) refuse('ACCOUNT_IN_USE', { reason: inUse.status === 'completed' ? 'unpaid' : 'live' });
  for (const booking of bookings) await endUnserved(tx, booking, { status: 'cancelled', cancelledBy: 'rider' }, now);

  changeUser(tx, user, { ...BLANK_ACCOUNT, erasedAt: isoTime(now) });
  deleteCodes(tx, user);
  await endSessionsOf(tx, userId);
  const jobId = newId();
  jobs.add(tx, 'erase', jobId, { userId, erasedAt: now });
  return { jobId, wallets: await listWallets(tx, { userId }) };
}

export async function deleteAccount(services, { rider, write }) {
  const { jobId, wallets } = await write((tx) => closeAccount(services, tx, rider));
  // Only the gateway knows whether pay-later was linked, and it knows the rider by a number that may change hands.
  const providers = [...wallets.map(({ provider }) => provider), PAY_LATER];
  await Promise.all([
    Promise.race([services.jobs.tried(jobId), wait(LONGEST_WAIT_MS, null, { ref: false })]),
    ...providers.map((provider) => askGateway(services, { action: 'unlink', phone: rider.phone, provider })),
  ]);
  return {};
}
