import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

/**
 * A view that passes evenly through `frames` of `{opacity, scale}` over and over, or stays at the first for a rider who
 * asks for less motion.
 */
export function Looping({ frames, duration, style }) {
  const [progress] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();

  useEffect(() => {
    if (still) return undefined;
    const loop = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [progress, duration, still]);

  const inputRange = frames.map((_, at) => at / (frames.length - 1));
  const [opacity, scale] = ['opacity', 'scale'].map((name) =>
    progress.interpolate({ inputRange, outputRange: frames.map((frame) => frame[name]) }),
  );
  return <Animated.View aria-hidden style={[style, { opacity, transform: [{ scale }] }]} />;
}
