import { payableOn } from '@citycab/core/fares.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, selectedStyle, space } from '../../constants/layout';
import { useLargeText } from '../../hooks/screenRoom';
import { formatMoney, formatRating } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

const DIFFERENCES = {
  [-1]: { key: 'less', color: colors.successText },
  0: { key: 'same', color: colors.successText },
  1: { key: 'more', color: colors.warningText },
};

/** An offer put forward for one that was lost. Taking it only puts it on the screen: booking it is another tap. */
export function Proposal({ offer, lostOffer, promo, onTake }) {
  const { t } = useTranslation();
  const payable = payableOn(offer.fare, promo);
  const gap = payable - payableOn(lostOffer.fare, promo);
  const { key, color } = DIFFERENCES[Math.sign(gap)];
  const largeText = useLargeText();

  return (
    <View testID="proposal" style={styles.proposal}>
      <Row wrap gap={space.xs}>
        <View style={[styles.who, largeText && styles.wholeRow]}>
          <AppText variant="strong">
            {t(offer.driverId === lostOffer.driverId ? 'confirm.renewed' : 'confirm.nearest', offer)}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {offer.carModel} · {t(`carClass.${offer.carClass}`)}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {t('offers.away', { count: offer.etaMin })} · ★ {formatRating(offer.driverRating)}
          </AppText>
        </View>
        <View style={styles.price}>
          <AppText variant="amount">{formatMoney(payable)}</AppText>
          <AppText variant="label" color={color}>
            {t(`confirm.difference.${key}`, { amount: formatMoney(Math.abs(gap)) })}
          </AppText>
        </View>
      </Row>
      <Button
        compact
        title={t('confirm.take')}
        meaning={`${offer.driverId} ${payable} ${offer.etaMin}`}
        onPress={() => onTake(offer)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  proposal: { ...selectedStyle, gap: space.sm, padding: space.md, borderRadius: radius.lg },
  who: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  wholeRow: { flexBasis: '100%' },
  price: { flexGrow: 1, alignItems: 'flex-end' },
});
