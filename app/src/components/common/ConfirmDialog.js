import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { AppText } from './AppText';
import { Button } from './Button';
import { RefusalNotice } from './RefusalNotice';
import { Sheet } from './Sheet';

/** A question with two answers. It stands in for Alert, which does nothing on the web. */
export function ConfirmDialog({
  text,
  confirmTitle,
  cancelTitle,
  onConfirm,
  onCancel,
  busy,
  error,
  danger,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onCancel} {...sheet}>
      {text ? <AppText color={colors.textMuted}>{text}</AppText> : null}
      <RefusalNotice error={error} />
      <Button title={confirmTitle} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={() => onConfirm()} />
      <Button
        title={cancelTitle ?? t('common.cancel')}
        variant="secondary"
        disabled={busy}
        onPress={() => onCancel()}
      />
      {children}
    </Sheet>
  );
}
