import { madeUpDriver } from '../fleet/madeUpDriver.js';
import { demoPage } from './demoPage.js';
import { paymentQrOf } from './paymentQr.js';
import { portraitOf } from './portrait.js';

const route = (querystring) => ({ schema: { hide: true, querystring: { type: 'object', ...querystring } } });
const ONE_DRIVER = route({ properties: { driverId: { type: 'string' } } });
const QR_TEXT = route({ required: ['text'], properties: { text: { type: 'string', minLength: 1, maxLength: 500 } } });

const sendSvg = (reply, svg) => reply.type('image/svg+xml').header('cache-control', 'max-age=86400').send(svg);

/** What a rider would find in a real cab or inbox. `getFleet()` is undefined until the fleet has started. */
export function addDemoRoutes(app, { getFleet, mails }) {
  function cabs(driverId) {
    const untagged = getFleet()?.untaggedDriverIds() ?? [];
    const drivers = (driverId ? [driverId] : untagged).map(madeUpDriver).filter(Boolean);
    return drivers.map(({ id, profile }) => ({
      driverId: id,
      plate: profile.plate,
      tagQr: getFleet()?.tagQrOf(id) ?? null,
      paymentQr: paymentQrOf(profile),
      taggable: untagged.includes(id),
    }));
  }

  app.get('/demo', ONE_DRIVER, ({ query }, reply) =>
    reply.type('text/html; charset=utf-8').send(demoPage({ cabs: cabs(query.driverId), mails })),
  );

  app.get('/demo/cabs', ONE_DRIVER, async ({ query }) => cabs(query.driverId));

  app.get('/demo/qr', QR_TEXT, async ({ query }, reply) => {
    const { default: qrcode } = await import('qrcode');
    return sendSvg(reply, await qrcode.toString(query.text, { type: 'svg', width: 240 }));
  });

  app.get('/demo/portraits/:id.svg', route(), ({ params }, reply) => {
    const driver = madeUpDriver(params.id);
    return driver ? sendSvg(reply, portraitOf(driver)) : reply.callNotFound();
  });
}
