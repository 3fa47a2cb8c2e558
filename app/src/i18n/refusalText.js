import { formatDuration } from '../utils/format';
import { i18n } from '.';

/** A refusal in the rider's language. A code newer than this app is shown in the server's own words. */
export function refusalText({ code, message, retryAfterS }) {
  if (!code) return i18n.t('refusal.INTERNAL');
  if (code === 'RATE_LIMITED' && retryAfterS) {
    return i18n.t('form.tryAgainIn', { wait: formatDuration(Math.ceil(retryAfterS / 60) * 60) });
  }
  return i18n.exists(`refusal.${code}`) ? i18n.t(`refusal.${code}`) : message;
}
