import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../test-support/apiClient.js';
import { createDeployment, DISPATCH_KEY } from '../../test-support/deployment.js';
import { onBothDatabases } from '../../test-support/onBothDatabases.js';
import { rideAt } from '../../test-support/rides.js';
import { startServerProcess } from '../../test-support/serverProcess.js';
import { refuses } from './support/checks.js';
import { pay, riderWithWallet, whenPayment } from './support/riders.js';

onBothDatabases('the log of a real server', (database) => {
  test('holds no token, key, code, phone, e-mail or search, at its fullest and with every gateway failing', async (t) => {
    const deployment = await createDeployment({ database, env: { LOG_LEVEL: 'debug' } });
    t.after(deployment.close);
    const { sms, payment, mail } = deployment.gateways;
    const withPassword = ({ url }) => url.replace('//', '//operator:gateway-password@');
    const env = { SMS_URL: `${withPassword(sms)}/?key=gateway-password`, PAYMENT_URL: withPassword(payment) };
    const server = await startServerProcess(deployment, { env });

    const { rider, choices } = await riderWithWallet(server, { email: 'asha@example.com' });
    const { phone, token } = rider;
    const { booking } = await rideAt(server, 'completed', { rider, choices });
    await whenPayment(rider, booking, 'paid');
    await rider.follow(booking);
    await rider.post('/sos', { sentTo: ['+919876543210'] });
    await rider.get('/places', { q: 'Lilavati' });
    await refuses(server.visitor.get(`/no-such-page/${phone}`, { token }), 'NOT_FOUND');
    await refuses(apiClient(server.url, token).get('/dispatch/requests'), 'UNAUTHORIZED');
    await server.visitor.request('POST', '/auth/verify', { text: `{"phone":"${phone}","code":${sms.codeFor(phone)}x` });

    sms.fault = 'drop';
    payment.fault = 'drop';
    mail.fault = ({ to }) => {
      throw Object.assign(new Error(`<${to}>: mailbox is busy`), { responseCode: 450 });
    };
    await refuses(server.visitor.post('/auth/otp', { phone }), 'SMS_UNAVAILABLE');
    await refuses(rider.post(`/bookings/${booking.id}/receipt`), 'MAIL_UNAVAILABLE');
    await rider.get('/wallets');
    await pay(rider, (await rideAt(server, 'completed', { rider })).booking, 'pay_later');
    assert.deepEqual(await server.stop(), { code: 0, signal: null });

    const log = server.output();
    const entries = log.match(/^{.*$/gm).map((line) => JSON.parse(line));
    assert.ok(entries.some(({ code }) => code === 'SMS_UNAVAILABLE'));
    const secrets = [token, DISPATCH_KEY, 'gateway-password', phone.slice(3), '9876543210', 'asha@', 'Lilavati'];
    for (const secret of secrets)
      assert.equal(
        log.split('\n').find((line) => line.includes(secret)),
        undefined,
      );
    const texts = JSON.stringify(entries, (_, value) => (typeof value === 'number' ? undefined : value));
    for (const { text } of sms.messages) assert.doesNotMatch(texts, new RegExp(`\\b${text.match(/\d{6}/)}\\b`));
  });
});
