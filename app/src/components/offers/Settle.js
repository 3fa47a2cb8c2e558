import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SETTLE_MS, settleStyle } from './settling';

/** A row placed at `top`. It fades in, and glides when its place changes. */
export function Settle({ top, minHeight, children }) {
  const duration = useReducedMotion() ? 0 : SETTLE_MS;
  const [translateY] = useState(() => new Animated.Value(top));
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const to = (value, toValue) =>
      Animated.timing(value, { toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver: true });
    const motion = Animated.parallel([to(translateY, top), to(opacity, 1)]);
    motion.start();
    return () => motion.stop();
  }, [top, duration, translateY, opacity]);

  return (
    <Animated.View style={[settleStyle, { minHeight, opacity, transform: [{ translateY }] }]}>{children}</Animated.View>
  );
}
