import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { compareWithEstimate, describeClass } from '../../utils/describeOffer';
import { formatMoney, formatRating } from '../../utils/format';
import { AppText } from '../common/AppText';
import { CarThumb } from './CarThumb';
import { OfferCountdown } from './OfferCountdown';

const GAP_COLORS = { below: colors.successText, above: colors.warningText };
const ART_WIDTHS = { wide: 68, narrow: 44 };

const STAR = <Star size={14} color={colors.warning} fill={colors.warning} />;

/** What an offer says. Each figure has the same place on every card, so that the eye can run down a column. */
export const OfferFacts = memo(function OfferFacts({ offer, classFare, layout, t }) {
  const gap = compareWithEstimate(offer.fare, classFare);
  const ink = offer.gone ? colors.textMuted : undefined;
  const rating = formatRating(offer.driverRating);
  const stacked = layout === 'stacked';
  const art = <CarThumb carClass={offer.carClass} width={ART_WIDTHS[layout]} />;
  const line = stacked ? styles.stackedLine : styles.line;

  return (
    <>
      <View style={styles.top}>
        {ART_WIDTHS[layout] && (offer.gone ? <View style={styles.faded}>{art}</View> : art)}
        <View style={styles.words}>
          <View style={line}>
            <AppText variant="strong" color={ink} numberOfLines={stacked ? undefined : 1}>
              {offer.carModel}
            </AppText>
            <AppText variant="amount" color={ink} style={[styles.whole, offer.gone && styles.struck]}>
              {formatMoney(offer.fare)}
            </AppText>
          </View>
          <View style={line}>
            <AppText variant="caption" color={colors.textMuted}>
              {describeClass(offer.carClass)}
            </AppText>
            <AppText
              variant="caption"
              color={ink ?? GAP_COLORS[gap.side] ?? colors.textMuted}
              style={!stacked && styles.right}
            >
              {gap.text}
            </AppText>
          </View>
        </View>
      </View>
      <View style={[styles.bottom, stacked && styles.wrapping]}>
        <AppText variant="strong" color={ink} style={styles.eta}>
          {t('offers.away', { count: offer.etaMin })}
        </AppText>
        <View role="img" aria-label={t('common.rated', { rating })} style={styles.rating}>
          {STAR}
          <AppText variant="strong" color={ink}>
            {rating}
          </AppText>
        </View>
        {offer.gone ? (
          <AppText variant="label" color={colors.dangerText}>
            {t(`offers.gone.${offer.gone}`)}
          </AppText>
        ) : (
          <OfferCountdown offer={offer} t={t} />
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  top: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  stackedLine: { alignItems: 'flex-start' },
  whole: { flexShrink: 0 },
  right: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
  faded: { opacity: 0.35 },
  bottom: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: space.sm,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  wrapping: { flexWrap: 'wrap' },
  eta: { minWidth: 100 },
  rating: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
