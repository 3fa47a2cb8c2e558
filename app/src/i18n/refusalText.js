import { i18n } from '.';

/** A refusal in the rider's language. A code newer than this app is shown in the server's own words. */
export function refusalText({ code, message }) {
  if (!code) return i18n.t('refusal.INTERNAL');
  return i18n.exists(`refusal.${code}`) ? i18n.t(`refusal.${code}`) : message;
}
