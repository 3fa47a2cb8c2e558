import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDeployment } from '../../test-support/deployment.js';
import { HOUR, movableClock } from '../../test-support/movableClock.js';
import { onBothDatabases } from '../../test-support/onBothDatabases.js';
import { loadRelease, RELEASES } from '../../test-support/releasedData.js';
import { accept, driveTo, rideAt } from '../../test-support/rides.js';
import { BUSINESS } from '../../test-support/samples.js';
import { startTestServer } from '../../test-support/testServer.js';
import { has } from './support/checks.js';
import { asTimePasses, chargesTo, reload, whenPayment } from './support/riders.js';

/** The answer without the fields that have been added since it was recorded. */
function asRecorded(answer, recorded) {
  if (!answer || !recorded || typeof recorded !== 'object') return answer;
  if (Array.isArray(answer)) return answer.map((item, index) => asRecorded(item, recorded[index]));
  return Object.fromEntries(Object.keys(recorded).map((name) => [name, asRecorded(answer[name], recorded[name])]));
}

onBothDatabases('the database of each release', (database) => {
  test('one that a later release has migrated is refused, saying so', async (t) => {
    const server = await startTestServer({ database });
    t.after(server.close);
    await server.stop();
    await server.deployment.query("insert into kysely_migration values ('999-later', '2099-01-01') returning name");
    await assert.rejects(server.start(), /newer release/);
  });

  for (const version of RELEASES) {
    test(`${version} opens whole, and what it left unfinished goes on`, async (t) => {
      const deployment = await createDeployment({ database });
      t.after(deployment.close);
      const { now, session, unfinished, answers } = await loadRelease(deployment, version);
      const server = await startTestServer({ deployment, clock: movableClock({ startAt: now }) });
      const rider = server.riderFor(session);

      for (const [path, recorded] of Object.entries(answers)) {
        assert.deepEqual(asRecorded(await rider.get(path), recorded), recorded, path);
      }

      const { keyed, offer, signingIn, sticker, charging, upcoming } = unfinished;
      has(await rider.post('/bookings', keyed.body, keyed), { id: offer.rideRequestId });
      has(await driveTo(server, await accept(rider, offer), 'completed'), { finalFare: offer.fare });
      const newcomer = server.riderFor(await server.visitor.post('/auth/verify', signingIn));
      has(await newcomer.post('/tags', { qr: sticker }), { status: 'on_trip' });

      await asTimePasses(server, () => server.gateways.mail.mails.some(({ to }) => to.includes(BUSINESS.billingEmail)));
      await server.advance(HOUR);
      await whenPayment(rider, { id: charging }, 'paid');
      assert.equal(chargesTo(server, rider).length, 1);
      has(await reload(rider, { id: upcoming }), { status: 'no_driver' });

      const driver = await server.dispatch.addDriver({ id: 'a-new-driver' });
      has((await rideAt(server, 'completed', { rider, driver })).booking, { status: 'completed' });
    });
  }
});
