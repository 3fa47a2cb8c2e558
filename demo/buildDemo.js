import { buildServer } from '../server/buildServer.js';
import { loadOperator } from '../server/operator/loadOperator.js';
import { startFleet } from './fleet/startFleet.js';
import { startMailServer, startPaymentGateway, startSmsGateway } from './gateways/index.js';
import { markAsDemo } from './markAsDemo.js';
import { overhearPins } from './overhearPins.js';
import { SAMPLE_EMPLOYER_GSTIN, withSampleSupplier } from './sampleCompanies.js';
import { withSamplePromos } from './samplePromos.js';
import { approvalPage } from './web/approvalPage.js';
import { addDemoRoutes } from './web/demoRoutes.js';

/** The real server with stand-in gateways. Once `app` listens, call `startFleet` with its address. */
export async function buildDemo({ settings, webRoot, tickMs }) {
  const operator = await loadOperator(settings.operatorFile);
  const gateways = await Promise.all([
    startSmsGateway({ keep: 1000 }),
    startPaymentGateway({ keep: 1000, asksRider: true, companiesOf: () => [SAMPLE_EMPLOYER_GSTIN] }),
    startMailServer({ keep: 50 }),
  ]);
  const [sms, payments, mail] = gateways;
  let fleet;

  const demoSettings = {
    ...settings,
    smsUrl: sms.url,
    paymentUrl: payments.url,
    smtpUrl: mail.url,
    mailFrom: 'City Cab demo <receipts@example.com>',
  };
  const app = await buildServer({
    settings: demoSettings,
    operator: { ...operator, company: withSampleSupplier(operator.company), promos: withSamplePromos(operator) },
    webRoot,
  });
  markAsDemo(app, { sms, payments });
  app.register(approvalPage, { approvals: payments.approvals });
  const askForPin = overhearPins(app);
  addDemoRoutes(app, { getFleet: () => fleet, mails: mail.mails });

  return {
    app,
    async startFleet(url) {
      // Shared links need an address, and a server that listens on every one cannot tell which others reach it by.
      if (url.includes(settings.host)) demoSettings.publicUrl ??= url;
      const onError = (error) => app.log.warn({ err: error }, 'a call of the demo fleet failed');
      fleet = await startFleet({ url, key: settings.dispatchKey, cities: operator.cities, askForPin, onError, tickMs });
    },
    async close() {
      await fleet?.close();
      await app.close();
      await Promise.all(gateways.map((gateway) => gateway.close()));
    },
  };
}
