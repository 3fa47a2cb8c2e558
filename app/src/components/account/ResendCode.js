import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { useSecondsLeft } from '../../hooks/clock';
import { formatCountdown } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const WAIT_MS = 30_000;

export function ResendCode({ sentAt, busy, onResend }) {
  const { t } = useTranslation();
  const secondsLeft = useSecondsLeft(sentAt + WAIT_MS);

  if (secondsLeft === 0)
    return <Button compact variant="ghost" title={t('code.resend')} busy={busy} onPress={onResend} />;
  return (
    <AppText color={colors.textMuted} center>
      {t('code.resendIn', { time: formatCountdown(secondsLeft) })}
    </AppText>
  );
}
