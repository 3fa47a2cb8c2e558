import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/layout';
import { useTextScale } from '../../hooks/useTextScale';
import { mergeOrders } from '../../utils/mergeOrders';
import { usePressSince } from '../common/useTapGuard';
import { OfferCard } from './OfferCard';
import { Settle } from './Settle';

const USUAL_CARD_HEIGHT = 99;
const GAP = 14;
const CONTROLS_HEIGHT = 168;
const OVERSCAN = 2;

// Fares of ₹1,000 or more, and the gaps between them, take more room to write.
const LONG_FARE_WIDTH = 18;
const hasLongFares = (fares) => fares.some(({ high }) => high >= 100_000);

// The picture of the car gives way to the words, and at last the words stack.
function layoutFor(roomForText) {
  if (roomForText >= 384) return 'wide';
  if (roomForText >= 356) return 'narrow';
  return roomForText >= 300 ? 'plain' : 'stacked';
}

const Row = memo(function Row({ top, minHeight, onPick, ...card }) {
  // A card that slid under a finger was not aimed at. As the card's `revision`, `top` would redraw it at every move.
  const isAimedAt = usePressSince(top);
  const pick = useCallback((offer, event) => isAimedAt(event) && onPick(offer), [isAimedAt, onPick]);
  return (
    <Settle top={top} minHeight={minHeight}>
      <OfferCard onPick={pick} {...card} />
    </Settle>
  );
});

/**
 * Cards of one height, the tallest that any has needed, so that a row's place follows from its index. That lets
 * rows glide to new places, which a FlatList's cannot, and lets only those in view be drawn. The first screenful
 * of each other sort is kept ready out of sight, so that a change of sort builds no card.
 */
export function OfferList({ orders, sort, carClass, marks, fares, grip, header, footer, onPick }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const layout = layoutFor(width / useTextScale() - (hasLongFares(fares) ? LONG_FARE_WIDTH : 0));
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const measures = useRef({ header: 0, scrolled: 0 }).current;
  const [cardHeight, setCardHeight] = useState(USUAL_CARD_HEIGHT);
  const [topRow, setTopRow] = useState(0);
  const pitch = cardHeight + GAP;

  const fitCard = useCallback(({ nativeEvent }) => {
    const needed = Math.round(nativeEvent.layout.height);
    setCardHeight((known) => Math.max(known, needed));
  }, []);

  useEffect(() => {
    if (measures.scrolled > measures.header) scroller.current.scrollTo({ y: 0, animated: false });
  }, [sort, carClass, measures]);

  function onScroll({ nativeEvent: { contentOffset } }) {
    grip.onScroll();
    measures.scrolled = contentOffset.y;
    setTopRow(Math.max(0, Math.ceil((contentOffset.y - measures.header) / pitch)));
  }

  const rows = orders[sort];
  const screenful = Math.ceil((height - (header ? 0 : CONTROLS_HEIGHT)) / pitch);
  const first = Math.max(0, Math.min(topRow, rows.length - 1) - 1 - OVERSCAN);
  const inView = rows.slice(first, topRow + screenful + (topRow > 0 ? OVERSCAN : 0));
  const leading = Object.values(orders).map((order) => order.slice(0, screenful));
  // A moved row is laid out again, so rows are kept in an order that reads rightly under every sort.
  const drawn = mergeOrders([...leading, inView]);

  return (
    <View testID="offer-list" dataSet={{ sort }} style={styles.list} {...grip.handlers}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[styles.content, { paddingBottom: (header ? bottom : 0) + space.lg }]}
      >
        <View onLayout={({ nativeEvent }) => (measures.header = nativeEvent.layout.height)}>{header}</View>
        <View style={[styles.rows, { height: rows.length * pitch }]}>
          {drawn.map((offer) => (
            <Row
              key={offer.driverId}
              top={inView.includes(offer) ? rows.indexOf(offer) * pitch : null}
              minHeight={cardHeight}
              offer={offer}
              layout={layout}
              t={t}
              onPick={onPick}
              onLayout={fitCard}
              {...marks[offer.id]}
            />
          ))}
        </View>
        {footer}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
  rows: { zIndex: 1, marginTop: space.xl, marginHorizontal: space.md },
});
