import { canCancel } from '@citycab/core/bookingStates.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';
import { RefusalNotice } from '../common/RefusalNotice';

/** What became of a cancel, when its sheet has gone and the ride has not. */
export function CancelOutcome({ booking: { status }, cancelling: { cancel, isAsking } }) {
  const { t } = useTranslation();
  if (status === 'on_trip' && cancel.variables) return <Notice tone="warning" text={t('tracking.tooLateToCancel')} />;
  return canCancel(status) && (cancel.unknown || !isAsking) ? <RefusalNotice error={cancel.error} /> : null;
}
