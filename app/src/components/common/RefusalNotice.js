import { useTranslation } from 'react-i18next';
import { refusalText } from '../../i18n/refusalText';
import { Notice } from './Notice';

/** Why a call failed, with a retry where one can help. */
export function RefusalNotice({ error, onRetry, action, style }) {
  const { t } = useTranslation();
  if (!error) return null;
  const retry = onRetry && error.retryable ? { title: t('common.retry'), onPress: () => onRetry() } : undefined;
  return <Notice tone="danger" text={refusalText(error)} action={action ?? retry} style={style} />;
}
