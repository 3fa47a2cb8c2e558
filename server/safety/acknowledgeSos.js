import { refuse } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { dropTextsAbout } from '../texts/textJob.js';
import { lockSos, sosEvents } from './queries.js';
import { dispatchViewOfSos, withLastPing } from './views.js';

/** A second acknowledgement keeps the first one's time, and may add its note. */
export const acknowledgeSos = (services, { params, body, write }) =>
  write(async (tx) => {
    const before = (await lockSos(tx, params)) ?? refuse('NOT_FOUND');
    const event = {
      ...withLastPing(services, before),
      remindAt: null,
      acknowledgedAt: before.acknowledgedAt ?? isoTime(services.clock.now()),
      note: body.note?.trim() || before.note,
    };
    sosEvents.update(tx, before, event);
    dropTextsAbout(tx, { userId: event.userId, topic: event.id });
    const view = dispatchViewOfSos(services, event);
    tx.publish('sosAcknowledged', view);
    return view;
  });
