import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/layout';
import { useTextScale } from '../../hooks/useTextScale';
import { OfferCard } from './OfferCard';
import { Settle } from './Settle';

const USUAL_CARD_HEIGHT = 103;
const GAP = 14;
const ROWS_ABOVE = 2;

// The picture of the car gives way to the words, and at last the words stack.
function layoutFor(roomForText) {
  if (roomForText >= 384) return 'wide';
  if (roomForText >= 356) return 'narrow';
  return roomForText >= 300 ? 'plain' : 'stacked';
}

/**
 * Cards of one height, the tallest that any has needed, so that a row's place follows from its index. That lets
 * rows glide to new places, which a FlatList's cannot, and lets only those in view be drawn.
 */
export function OfferList({ rows, fares, grip, order, header, footer, onPick }) {
  const { width, height } = useWindowDimensions();
  const layout = layoutFor(width / useTextScale());
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const headerHeight = useRef(0);
  const [cardHeight, setCardHeight] = useState(USUAL_CARD_HEIGHT);
  const [topRow, setTopRow] = useState(0);
  const pitch = cardHeight + GAP;

  const fitCard = useCallback(({ nativeEvent }) => {
    const needed = Math.round(nativeEvent.layout.height);
    setCardHeight((known) => Math.max(known, needed));
  }, []);

  const hasHeader = Boolean(header);
  useEffect(() => {
    if (!hasHeader) scroller.current.scrollTo({ y: 0, animated: false });
  }, [order, hasHeader]);

  function onScroll({ nativeEvent }) {
    grip.onScroll();
    setTopRow(Math.max(0, Math.floor((nativeEvent.contentOffset.y - headerHeight.current) / pitch)));
  }

  const first = Math.max(0, Math.min(topRow, rows.length - 1) - ROWS_ABOVE);
  const inView = rows.slice(first, topRow + Math.ceil(height / pitch));

  return (
    <View testID="offer-list" dataSet={{ order }} style={styles.list} {...grip.handlers}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
      >
        <View onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}>{header}</View>
        <View style={[styles.rows, { height: rows.length * pitch }]}>
          {inView.map(({ offer, marks }, index) => (
            <Settle key={offer.driverId} top={(first + index) * pitch} minHeight={cardHeight}>
              <OfferCard
                offer={offer}
                classFare={fares.find(({ carClass }) => carClass === offer.carClass)}
                layout={layout}
                onPick={onPick}
                onLayout={fitCard}
                {...marks}
              />
            </Settle>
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
