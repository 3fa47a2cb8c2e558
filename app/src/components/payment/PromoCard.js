import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { useCities } from '../../store/resources/service';
import { formatCityDateTime } from '../../utils/cityTime';
import { formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { DetailTable } from '../common/DetailTable';
import { Section } from '../common/Section';

export function PromoCard({ promo: { code, title, terms, discountPct, maxDiscount, validTo, cityIds, usesPerRider } }) {
  const { t } = useTranslation();
  const allCities = useCities().data ?? [];
  const cities = allCities.filter(({ id }) => cityIds.includes(id));
  const isEverywhere = cities.length > 1 && cities.length === allCities.length;

  return (
    <Section title={title}>
      <AppText selectable variant="heading" color={colors.primaryDark} style={styles.code}>
        {code}
      </AppText>
      {terms ? <AppText color={colors.textMuted}>{terms}</AppText> : null}
      <DetailTable
        rows={[
          {
            label: t('promos.discount'),
            value: t('promos.upTo', { percent: discountPct, amount: formatMoney(maxDiscount) }),
          },
          { label: t('promos.validTo'), value: formatCityDateTime(validTo, cities[0]) },
          usesPerRider && { label: t('payment.promoUses'), value: String(usesPerRider) },
          cities.length > 0 && {
            label: t('promos.cities'),
            value: isEverywhere ? t('promos.everyCity') : cities.map(({ name }) => name).join(', '),
          },
        ]}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    letterSpacing: 1,
  },
});
