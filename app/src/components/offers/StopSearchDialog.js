import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function StopSearchDialog({ guard, mayBook }) {
  const { t } = useTranslation();
  const { busy, unknown, error } = guard.cancel;
  const wayOut = mayBook ? 'leaveBooking' : unknown ? 'leaveUnknown' : 'leave';

  return (
    <ConfirmDialog
      danger
      visible={guard.asking}
      title={t('offers.stop.title')}
      text={t('offers.stop.text')}
      confirmTitle={t('offers.stop.confirm')}
      cancelTitle={t('offers.stop.stay')}
      busy={busy}
      error={error}
      onConfirm={guard.stopSearch}
      onCancel={guard.stay}
      onClosed={guard.onClosed}
    >
      {/* With no network the rider is not held here: Home shows the search until it runs out. */}
      {error && <Button variant="ghost" title={t(`offers.stop.${wayOut}`)} onPress={guard.leave} />}
    </ConfirmDialog>
  );
}
