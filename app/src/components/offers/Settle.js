import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { PLACED, SETTLE_MS } from './settling';

/** A row placed at `top`, or kept out of sight for a null one. It fades in, and glides when its place changes. */
export function Settle({ top, minHeight, children }) {
  const [translateY] = useState(() => new Animated.Value(top ?? 0));
  const [opacity] = useState(() => new Animated.Value(0));
  const lastTop = useRef(null);

  useLayoutEffect(() => {
    const from = lastTop.current;
    lastTop.current = top;
    if (top === null) {
      opacity.setValue(0);
      return undefined;
    }
    if (from === null) translateY.setValue(top);
    const duration = useReducedMotion.getState() ? 0 : SETTLE_MS;
    const to = (value, toValue) =>
      Animated.timing(value, { toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver: true });
    const motion = Animated.parallel([to(translateY, top), to(opacity, 1)]);
    motion.start();
    return () => motion.stop();
  }, [top, translateY, opacity]);

  return (
    <Animated.View style={[PLACED, top === null && styles.spare, { minHeight, opacity, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ spare: { display: 'none' } });
