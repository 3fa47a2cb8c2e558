import { isCalledOff } from '@citycab/core/bookingStates.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

function wordsFor({ status, cancelledBy, closeReason, leftAt, reservedDriver }, t) {
  if (closeReason) return t(`tripDetail.closed.${status}`, { reason: closeReason });
  if (isCalledOff(status)) return t(`tripDetail.why.${cancelledBy ?? 'no_driver'}`);
  if (status === 'on_trip' && leftAt) return t('tripOver.said');
  if (status !== 'confirmed') return null;
  return reservedDriver ? t('trips.promised', { name: reservedDriver.name }) : t('trips.notPromised');
}

/** What a trip's status alone does not say: why it ended as it did, or whether a driver has promised it. */
export function TripNotice({ booking }) {
  const text = wordsFor(booking, useTranslation().t);
  return text && <Notice text={text} />;
}
