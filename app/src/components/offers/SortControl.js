import { OFFER_SORTS } from '@citycab/core/offerOrder.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/screenRoom';
import { setOfferSort, usePreferencesStore } from '../../store/preferencesStore';
import { formatDuration, formatMoney, formatRating } from '../../utils/format';
import { Segmented } from '../common/Segmented';

/** The four sorts. Each shows the figure that it would put first, so the rider sees the trade-off without a tap. */
export const SortControl = memo(function SortControl({ fare, etaMin, rating }) {
  const { t } = useTranslation();
  const sort = usePreferencesStore((state) => state.offerSort);
  const largeText = useLargeText();
  const leading =
    fare === undefined
      ? {}
      : { fare: formatMoney(fare), eta: formatDuration(etaMin * 60), rating: formatRating(rating) };
  const details = { ...leading, model: t('offers.aToZ') };

  return (
    <Segmented
      label={t('offers.sortBy')}
      options={OFFER_SORTS.map((value) => ({
        value,
        label: t(`offers.sort.${value}`),
        detail: details[value] ?? '–',
        spoken: [t(`offers.sortInFull.${value}`), details[value]].filter(Boolean).join(', '),
      }))}
      value={sort}
      onChange={setOfferSort}
      segmentStyle={largeText ? styles.half : styles.quarter}
    />
  );
});

const styles = StyleSheet.create({
  quarter: { flexBasis: '25%', paddingHorizontal: 0 },
  half: { flexBasis: '50%', paddingHorizontal: 0 },
});
