import { SEATS } from '@citycab/core/carClasses.js';
import { i18n } from '../i18n';
import { formatMoney, formatRating } from './format';

export const describeClass = (carClass) =>
  `${i18n.t(`carClass.${carClass}`)} · ${i18n.t('common.seats', { count: SEATS[carClass] })}`;

/** How a fare stands to its class's estimate: `side` is below, above, at or fixed. To the rupee, as it is for a glance. */
export function compareWithEstimate(fare, { estimate, low, high }) {
  const gap = Math.round(Math.abs(fare - estimate) / 100) * 100;
  const direction = fare < estimate ? 'below' : 'above';
  const side = low === high ? 'fixed' : gap === 0 ? 'at' : direction;
  return { side, text: i18n.t(`offers.estimate.${side}`, { amount: formatMoney(gap) }) };
}

/** What a screen reader says for a card. It leaves out the time left, which would have it speak every second. */
export const describeOffer = (offer, classFare, marks) =>
  [
    offer.gone && i18n.t(`offers.gone.${offer.gone}`),
    offer.carModel,
    formatMoney(offer.fare),
    compareWithEstimate(offer.fare, classFare).text,
    i18n.t('offers.away', { count: offer.etaMin }),
    i18n.t('common.rated', { rating: formatRating(offer.driverRating) }),
    describeClass(offer.carClass),
    ...marks.map((mark) => i18n.t(`offers.mark.${mark}`)),
  ]
    .filter(Boolean)
    .join(', ');
