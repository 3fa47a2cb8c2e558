import { formatMoney } from '@citycab/core/money.js';
import { i18n } from '../i18n';

export { formatMoney };

export const formatFareRange = (low, high) =>
  low === high ? formatMoney(low) : `${formatMoney(low)} – ${formatMoney(high)}`;

export function formatDistance(metres) {
  if (metres < 950) return i18n.t('units.metres', { value: Math.round(metres / 10) * 10 });
  return i18n.t('units.km', { value: Math.round(metres / 100) / 10 });
}

export function formatDuration(seconds) {
  const allMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(allMinutes / 60);
  const minutes = allMinutes % 60;
  return [hours && i18n.t('units.hours', { value: hours }), minutes && i18n.t('units.minutes', { value: minutes })]
    .filter(Boolean)
    .join(' ');
}

export const formatCountdown = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const formatRating = (rating) => rating.toFixed(1);
