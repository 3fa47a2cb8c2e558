import { formatPlate } from '../../core/plate.js';
import { waitForAllowances } from '../db/allowances.js';
import { timeInText } from '../texts/templates.js';
import { queueText } from '../texts/textJob.js';

export const REMIND_EVERY_MS = 3 * 60_000;
// Every alert is listed and logged, but one rider's many alerts must not bury another's on the control room's phone.
const TEXTS_PER_RIDER = { max: 3, minutes: 2 };

const HALF_A_DAY_MS = 12 * 60 * 60_000;

/** The fresher of the rider's and the cab's position, as "cab 19.0500,72.8300 10:05 pm". */
function positionInText({ lat, lng, positionAt, lastPing }, now) {
  const known = [
    { whose: 'rider', lat, lng, at: positionAt },
    { whose: 'cab', ...lastPing },
  ].filter((position) => position.lat != null && position.lng != null);
  const [freshest] = known.sort((a, b) => (b.at ?? '').localeCompare(a.at ?? ''));
  if (!freshest) return 'not known';
  const point = `${freshest.whose} ${freshest.lat.toFixed(4)},${freshest.lng.toFixed(4)}`;
  if (!freshest.at) return point;
  const [day, time] = timeInText(freshest.at).split(', ');
  return `${point} ${now - Date.parse(freshest.at) < HALF_A_DAY_MS ? time : day}`;
}

/** Logs an alert that nobody has acknowledged, and texts it to the control room. */
export async function raiseAlarm(services, tx, event) {
  const { operator, clock, log } = services;
  const { id, userId, bookingId, rider } = event;
  tx.afterCommit(() => log.error({ id, bookingId }, 'an SOS is waiting to be acknowledged'));
  const to = operator.company.sosPhone;
  if (!to || (await waitForAllowances(tx, [{ key: `sos ${userId}`, ...TEXTS_PER_RIDER }], clock.now())) > 0) return;
  const values = {
    rider: rider.name ?? 'a rider',
    phone: rider.phone,
    time: timeInText(event.at),
    plate: event.cab ? formatPlate(event.cab.plate) : 'none',
    position: positionInText(event, clock.now()),
  };
  queueText(services, tx, { userId, topic: id, template: 'sos_alert', to, values });
}
