import { i18n } from '../i18n';
import { cabOf } from './tripMessages';

function wordsFor({ status, driver, cancelledBy, closeReason, detached, mode }) {
  const cab = () => i18n.t('notifications.cab', cabOf(driver));
  switch (status) {
    case 'driver_assigned':
    case 'arriving':
      return [i18n.t(`bookingStatus.${status}`), cab()];
    case 'completed':
      return [i18n.t('notifications.completed'), i18n.t('notifications.completedText')];
    case 'confirmed':
      return [i18n.t('tracking.driverCancelled'), i18n.t('tracking.offeredAgain')];
    case 'cancelled':
      if (detached)
        return detached === 'given_up' ? null : [i18n.t('notMyRide.gone'), i18n.t(`notMyRide.why.${detached}`)];
      if (closeReason)
        return [i18n.t('tracking.cancelled'), i18n.t('tripDetail.closed.cancelled', { reason: closeReason })];
      if (cancelledBy !== 'driver') return null;
      return [i18n.t('tracking.driverCancelled'), i18n.t('tracking.driverCancelledText')];
    case 'no_driver':
      return mode === 'later' ? [i18n.t('bookingStatus.no_driver'), i18n.t('tracking.unclaimed')] : null;
    default:
      return null;
  }
}

/** `[title, body]` for a change of status that the rider should hear of, or null. A booking seen first is no news. */
export const rideNotification = (booking, previous) =>
  previous && previous.status !== booking.status ? wordsFor(booking) : null;
