import { OFFER_SORTS } from '@citycab/core/offerOrder.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { setOfferSort } from '../../store/preferencesStore';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Segmented } from '../common/Segmented';

export const SortControl = memo(function SortControl({ sort }) {
  const { t } = useTranslation();
  const options = OFFER_SORTS.map((value) => ({
    value,
    label: t(`offers.sort.${value}`),
    spoken: t(`offers.sortInFull.${value}`),
  }));

  return (
    <Row wrap>
      <AppText variant="caption" color={colors.textMuted} aria-hidden>
        {t('offers.sortBy')}
      </AppText>
      <Segmented
        label={t('offers.sortBy')}
        options={options}
        value={sort}
        onChange={setOfferSort}
        style={styles.sorts}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ sorts: { flexGrow: 1, flexShrink: 1 } });
