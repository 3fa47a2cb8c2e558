import { i18n } from '../i18n';
import { cabOf } from './tripMessages';

function wordsFor({ status, driver, cancelledBy, source, mode }) {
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
      if (cancelledBy !== 'driver' || source !== 'app') return null;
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
