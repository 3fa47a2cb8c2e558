import { estimateLines } from '@citycab/core/fares.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { formatFareRange, formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { DetailTable } from '../common/DetailTable';
import { CarArt } from '../ride/CarArt';
import { FareLines } from '../ride/FareLines';

function PackageTerms({ tariff }) {
  const { t } = useTranslation();
  return (
    <>
      <DetailTable
        rows={[
          { label: t('rental.included'), value: t('rental.allowance', { hours: tariff.hours, km: tariff.includedKm }) },
          { label: t('rental.extraKm'), value: formatMoney(tariff.extraKm) },
          { label: t('rental.extraHour'), value: formatMoney(tariff.extraHour) },
          { label: t('fareLine.package'), value: formatMoney(tariff.price), strong: true },
        ]}
      />
      <AppText color={colors.textMuted}>{t('rental.samePrice')}</AppText>
    </>
  );
}

function EstimateAndBand({ fare, quote, mode }) {
  const { t } = useTranslation();
  return (
    <>
      <FareLines
        lines={estimateLines(fare.tariff, quote)}
        totals={[{ label: t('plan.estimate'), value: formatMoney(fare.estimate), strong: true }]}
      />
      <View style={styles.band}>
        <AppText variant="label" color={colors.primaryDark}>
          {t(mode === 'now' ? 'plan.offerRange' : 'plan.laterRange')}
        </AppText>
        <AppText variant="amount">{formatFareRange(fare.low, fare.high)}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {t(`plan.band.${mode}`)}
        </AppText>
      </View>
    </>
  );
}

/** How one class's fare is made up. */
export function FareDetails({ fare, quote, draft }) {
  return (
    <>
      <View style={styles.car}>
        <CarArt carClass={fare.carClass} width={200} />
      </View>
      {draft.tripType === 'rental' ? (
        <PackageTerms tariff={fare.tariff} />
      ) : (
        <EstimateAndBand fare={fare} quote={quote} mode={draft.mode} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  car: { alignItems: 'center' },
  band: { gap: space.xs, padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.primaryTint },
});
