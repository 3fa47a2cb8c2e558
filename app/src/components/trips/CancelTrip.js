import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChange } from '../../store/changes';
import { useOnline } from '../../store/connectionStore';
import { cancelBooking } from '../../store/resources/bookings';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Cancels an upcoming trip, after asking. The question outlives the button, so that it can close in its own time. */
export function CancelTrip({ booking, when }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [isAsking, setAsking] = useState(false);
  const cancel = useChange(cancelBooking, { subject: booking.id, onSuccess: () => setAsking(false) });

  return (
    <>
      {booking.status === 'confirmed' && (
        <Button variant="secondary" title={t('tripDetail.cancel')} disabled={!online} onPress={() => setAsking(true)} />
      )}
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t('tripDetail.cancelTitle')}
        text={t('tripDetail.cancelText', { when })}
        confirmTitle={t('tripDetail.cancel')}
        cancelTitle={t('tripDetail.keep')}
        busy={cancel.busy}
        error={cancel.error}
        onConfirm={() => cancel.run(booking.id)}
        onCancel={() => setAsking(false)}
        onClosed={cancel.reset}
      />
    </>
  );
}
