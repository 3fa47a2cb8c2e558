import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { rowStyles, SETTLE_MS } from './settling';

const TIMING = { duration: SETTLE_MS, easing: 'ease-out' };

// The browser's own animations run off the main thread, where Animated would render on every frame.
export function Settle({ top, minHeight, children }) {
  const row = useRef(null);
  const lastTop = useRef(undefined);

  useLayoutEffect(() => {
    const from = lastTop.current;
    lastTop.current = top;
    // A spare row comes into view with a change of sort, which should be seen at once.
    if (top === null || from === null || useReducedMotion.getState()) return;
    const frames = from === undefined ? { opacity: [0.5, 1] } : { transform: [`translateY(${from - top}px)`, 'none'] };
    row.current.animate(frames, TIMING);
  }, [top]);

  return (
    <View ref={row} style={[rowStyles.placed, { top: top ?? 0, minHeight }, top === null && styles.spare]}>
      {children}
    </View>
  );
}

// Unlike `display: none`, this keeps a row's layout, which is most of the cost of showing it.
const styles = StyleSheet.create({ spare: { visibility: 'hidden' } });
