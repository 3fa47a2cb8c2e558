import { useTranslation } from 'react-i18next';
import { useCancelling } from '../../hooks/useCancelling';
import { useOnline } from '../../store/connectionStore';
import { Button } from '../common/Button';
import { CancelOutcome } from './CancelOutcome';
import { CancelSheet } from './CancelSheet';

/** Cancels an upcoming trip, after asking. The question outlives the button, so that it can close in its own time. */
export function CancelTrip({ booking, when }) {
  const { t } = useTranslation();
  const online = useOnline();
  const cancelling = useCancelling(booking.id);

  return (
    <>
      <CancelOutcome booking={booking} cancelling={cancelling} />
      {booking.status === 'confirmed' && (
        <Button
          compact
          variant="secondary"
          title={t('tripDetail.cancel')}
          busy={cancelling.cancel.unknown}
          disabled={!online}
          onPress={cancelling.ask}
        />
      )}
      <CancelSheet
        booking={booking}
        cancelling={cancelling}
        title={t('tripDetail.cancelTitle')}
        text={t('tripDetail.cancelText', { when })}
        confirmTitle={t('tripDetail.cancel')}
        cancelTitle={t('tripDetail.keep')}
      />
    </>
  );
}
