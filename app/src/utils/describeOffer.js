import { SEATS } from '@citycab/core/carClasses.js';
import { tradeAgainst } from '@citycab/core/shortlist.js';
import { i18n } from '../i18n';
import { formatDuration, formatMoney } from './format';
import { placeName } from './placeName';

export const describeClass = (carClass) =>
  `${i18n.t(`carClass.${carClass}`)} · ${i18n.t('common.seats', { count: SEATS[carClass] })}`;

/** How a fare stands to its class's estimate: `side` is below, above, at or fixed. To the rupee, as it is for a glance. */
export function compareWithEstimate(fare, { estimate, low, high }) {
  const gap = Math.round(Math.abs(fare - estimate) / 100) * 100;
  const direction = fare < estimate ? 'below' : 'above';
  const side = low === high ? 'fixed' : gap === 0 ? 'at' : direction;
  return { side, text: i18n.t(`offers.estimate.${side}`, { amount: formatMoney(gap) }) };
}

export const formatEta = (etaMin) => (etaMin === 0 ? i18n.t('offers.underAMinute') : formatDuration(etaMin * 60));

/** What an offer `cost`s against the cheapest, and its `gain` for that. With no gain, the cost includes any longer wait. */
export function describeTrade(cheapest, offer) {
  const { extraFare, extraMin, gain } = tradeAgainst(cheapest, offer);
  const cost = extraFare > 0 ? i18n.t('offers.dearer', { amount: formatMoney(extraFare) }) : i18n.t('offers.sameFare');
  if (gain) return { cost, gain: i18n.t(`offers.gain.${gain}`, { minutes: -extraMin }) };
  return { cost: extraMin > 0 ? `${cost} · ${i18n.t('offers.later', { minutes: extraMin })}` : cost, gain: null };
}

export const describeRecord = (record) =>
  record ? i18n.t('offers.record.rates', record) : i18n.t('offers.record.new');

export const describeSearch = ({ tripType, drop, fares }) =>
  tripType === 'rental'
    ? `${i18n.t('tripType.rental')} · ${i18n.t('confirm.includes', fares[0].tariff)}`
    : i18n.t('offers.to', { place: placeName(drop) });
