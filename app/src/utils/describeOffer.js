import { SEATS } from '@citycab/core/carClasses.js';
import { i18n } from '../i18n';
import { formatMoney } from './format';

export const describeClass = (carClass) =>
  `${i18n.t(`carClass.${carClass}`)} · ${i18n.t('common.seats', { count: SEATS[carClass] })}`;

/** How a fare stands to its class's estimate: `side` is below, above, at or fixed. To the rupee, as it is for a glance. */
export function compareWithEstimate(fare, { estimate, low, high }) {
  const gap = Math.round(Math.abs(fare - estimate) / 100) * 100;
  const direction = fare < estimate ? 'below' : 'above';
  const side = low === high ? 'fixed' : gap === 0 ? 'at' : direction;
  return { side, text: i18n.t(`offers.estimate.${side}`, { amount: formatMoney(gap) }) };
}
