import { canCancel } from '@citycab/core/bookingStates.js';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { RefusalNotice } from '../common/RefusalNotice';

/** It follows the ride: it is up only while the ride is known to be one that can be cancelled or kept. */
export function CancelSheet({ booking, cancelling: { cancel, isAsking, stopAsking }, ...words }) {
  return (
    <ConfirmDialog
      danger
      visible={isAsking && canCancel(booking.status) && !cancel.unknown}
      busy={cancel.busy}
      error={cancel.error}
      onConfirm={() => cancel.run(booking.id)}
      onCancel={stopAsking}
      {...words}
    />
  );
}

/** What became of a cancel, when its sheet has gone and the ride has not. */
export function CancelOutcome({ booking: { status }, cancelling: { cancel, isAsking } }) {
  const { t } = useTranslation();
  if (status === 'on_trip' && cancel.variables) return <Notice tone="warning" text={t('tracking.tooLateToCancel')} />;
  return canCancel(status) && (cancel.unknown || !isAsking) ? <RefusalNotice error={cancel.error} /> : null;
}
