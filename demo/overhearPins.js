const KEPT = 1000;

/**
 * A real rider reads their start PIN out to the driver. Here the driver hears it once the rider's app has been sent it;
 * dispatch itself is never told. Gives `bookingId => pin`.
 */
export function overhearPins(app) {
  const pins = new Map();

  app.addHook('onSend', (request, reply, payload, done) => {
    if (typeof payload === 'string' && payload.includes('"startPin":"')) {
      for (const { id, startPin } of [JSON.parse(payload)].flat()) if (startPin) pins.set(id, startPin);
      while (pins.size > KEPT) pins.delete(pins.keys().next().value);
    }
    done(null, payload);
  });

  return (bookingId) => pins.get(bookingId);
}
