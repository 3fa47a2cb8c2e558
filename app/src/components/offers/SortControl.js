import { OFFER_SORTS } from '@citycab/core/offerOrder.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/screenRoom';
import { sortOfSearch, usePreferencesStore } from '../../store/preferencesStore';
import { formatEta } from '../../utils/describeOffer';
import { formatMoney, formatRating } from '../../utils/format';
import { Segmented } from '../common/Segmented';
import { QuickTouchable } from './QuickTouchable';

// Apart from the labels, so that a tap does not word them all again.
function ChosenSort({ bookingId, ...control }) {
  const value = usePreferencesStore((preferences) => sortOfSearch(preferences, bookingId));
  return <Segmented value={value} Target={QuickTouchable} {...control} />;
}

/** The shortlist and the four sorts. Each shows what it would put first, so the rider sees the trade without a tap. */
export const SortControl = memo(function SortControl({
  bookingId,
  onChange,
  shortlisted,
  count,
  fare,
  etaMin,
  rating,
}) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const leading = count > 0 && {
    shortlist: t('offers.someOf', { some: shortlisted, all: count }),
    fare: formatMoney(fare),
    eta: formatEta(etaMin),
    rating: formatRating(rating),
  };
  const details = { ...leading, model: t('offers.aToZ') };

  return (
    <ChosenSort
      bookingId={bookingId}
      label={t('offers.sortBy')}
      options={['shortlist', ...OFFER_SORTS].map((sort) => ({
        value: sort,
        label: t(`offers.sort.${sort}`),
        detail: details[sort] ?? '–',
        spoken: [t(`offers.sortInFull.${sort}`), details[sort]].filter(Boolean).join(', '),
        style:
          sort === 'shortlist'
            ? largeText
              ? styles.largeFirst
              : styles.first
            : largeText
              ? styles.largeNext
              : styles.next,
      }))}
      onChange={onChange}
    />
  );
});

// Fixed shares, so that a segment stays put as its figure changes.
const share = (flexBasis) => ({ flexBasis, paddingHorizontal: 0 });
const styles = StyleSheet.create({
  first: share('25%'),
  next: share('18%'),
  largeFirst: share('45%'),
  largeNext: share('27%'),
});
