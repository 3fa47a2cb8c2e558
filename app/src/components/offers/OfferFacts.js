import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { describeRecord } from '../../utils/describeOffer';
import { formatMoney, formatRating } from '../../utils/format';
import { AppText } from '../common/AppText';
import { CarThumb } from './CarThumb';
import { FLAT } from './flat';
import { OfferCountdown } from './OfferCountdown';
import { OfferTrade } from './OfferTrade';

const ART_WIDTHS = { wide: 60, narrow: 40 };

/** What an offer says. Each figure has the same place on every card, so that the eye can run down a column. */
export const OfferFacts = memo(function OfferFacts({ offer, layout, t }) {
  const ink = offer.gone ? colors.textMuted : undefined;
  const rating = formatRating(offer.driverRating);
  const stacked = layout === 'stacked';
  const line = stacked ? styles.stackedLine : styles.line;

  return (
    <>
      <View {...FLAT} style={styles.top}>
        {ART_WIDTHS[layout] && (
          <CarThumb carClass={offer.carClass} width={ART_WIDTHS[layout]} faded={Boolean(offer.gone)} />
        )}
        <View style={styles.words}>
          <View style={line}>
            <AppText variant="strong" color={ink} numberOfLines={stacked ? undefined : 1}>
              {offer.carModel}
            </AppText>
            <AppText variant="caption" color={colors.textMuted} style={styles.whole}>
              {t(`carClass.${offer.carClass}`)}
            </AppText>
            <AppText variant="amount" color={ink} style={[!stacked && styles.fare, offer.gone && styles.struck]}>
              {formatMoney(offer.fare)}
            </AppText>
          </View>
          <View style={line}>
            <AppText variant="strong" color={ink} style={!stacked && styles.whole}>
              {t('offers.away', { count: offer.etaMin })}
            </AppText>
            <OfferTrade offer={offer} style={!stacked && styles.trade} />
          </View>
        </View>
      </View>
      <View {...FLAT} style={[styles.bottom, stacked && styles.wrapping]}>
        <AppText variant="label" color={ink} role="img" aria-label={t('common.rated', { rating })} style={styles.whole}>
          <Text style={styles.star}>★</Text> {rating}
        </AppText>
        <AppText variant="caption" color={offer.gone ? colors.dangerText : colors.textMuted} style={styles.record}>
          {offer.gone ? t(`offers.gone.${offer.gone}`) : describeRecord(offer.driverRecord)}
        </AppText>
        {!offer.gone && <OfferCountdown offer={offer} t={t} />}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  top: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stackedLine: { alignItems: 'flex-start' },
  whole: { flexShrink: 0 },
  fare: { flexShrink: 0, marginLeft: 'auto' },
  trade: { flex: 1, textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
  bottom: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: 6,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  wrapping: { flexWrap: 'wrap' },
  star: { color: colors.warning },
  record: { flexGrow: 1 },
});
