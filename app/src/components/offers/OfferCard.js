import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { MARKS } from '../../utils/arrangeOffers';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { OfferFacts } from './OfferFacts';

const MARK_COLORS = {
  cheapest: { fill: colors.successText, ink: colors.onPrimary },
  fastest: { fill: colors.primary, ink: colors.onPrimary },
  bestRated: { fill: colors.warning, ink: colors.text },
};

/**
 * One driver's offer. It takes each mark that it holds as a prop: `cheapest`, `fastest`, `bestRated`.
 * `t` is handed down, because mounting useTranslation in every card is slow.
 */
export const OfferCard = memo(function OfferCard({ offer, layout, t, onPick, onLayout, ...held }) {
  const marks = MARKS.filter((mark) => held[mark]);

  return (
    <Touchable
      testID="offer"
      revision={offer.id}
      disabled={Boolean(offer.gone)}
      onPress={(event) => onPick(offer, event)}
      onLayout={onLayout}
      style={[styles.card, marks.length > 0 && { borderColor: MARK_COLORS[marks[0]].fill }, offer.gone && styles.gone]}
    >
      {marks.length > 0 && (
        <View style={layout === 'stacked' ? styles.marksInside : styles.marksOnEdge}>
          {marks.map((mark) => (
            <Tag key={mark} text={t(`offers.mark.${mark}`)} {...MARK_COLORS[mark]} />
          ))}
        </View>
      )}
      <OfferFacts offer={offer} layout={layout} t={t} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingTop: 10,
    paddingBottom: 6,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  gone: { backgroundColor: colors.fill },
  // On the edge, a mark that moves to another card changes no card's height.
  marksOnEdge: { position: 'absolute', top: -10, left: space.md, flexDirection: 'row', gap: space.xs },
  marksInside: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
